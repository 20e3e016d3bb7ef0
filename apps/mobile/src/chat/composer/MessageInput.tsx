import Zap from 'lucide-react-native/icons/zap';
import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type TextInput } from 'react-native';

import {
  getTint,
  IconButton,
  Input,
  MAX_FONT_SCALE,
  MIN_TOUCH_SIZE,
  radius,
  Row,
  spacing,
  Text,
  typography,
  useTheme,
} from '@/design';

const MAX_LINE_COUNT = 6;
const MAX_DRAFT_LENGTH = 20_000;

interface MessageInputProps {
  text: string;
  isNote: boolean;
  onChangeText: (text: string) => void;
  onToggleQuickReplies: () => void;
  ref: Ref<TextInput>;
}

export function MessageInput({
  text,
  isNote,
  onChangeText,
  onToggleQuickReplies,
  ref,
}: MessageInputProps) {
  const { t } = useTranslation('chat');
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  // One line is as tall as the buttons beside it, at any text size.
  const lineHeight = typography.message.lineHeight * Math.min(fontScale, MAX_FONT_SCALE);
  const paddingVertical = (MIN_TOUCH_SIZE - lineHeight) / 2;
  const textStyle = [styles.text, { paddingTop: paddingVertical, paddingBottom: paddingVertical }];
  const placeholder = t(isNote ? 'composer.notePlaceholder' : 'composer.placeholder');
  return (
    <Row
      fill
      gap="none"
      align="flex-end"
      style={[
        styles.field,
        { backgroundColor: isNote ? getTint(colors.warning) : colors.surfaceRaised },
      ]}
    >
      <View style={styles.frame}>
        {/* An invisible copy of the text gives the field its height, up to MAX_LINE_COUNT lines. */}
        <Text
          aria-hidden
          variant="message"
          numberOfLines={MAX_LINE_COUNT}
          style={[textStyle, styles.sizer]}
        >
          {`${text}\u200b`}
        </Text>
        <Input
          ref={ref}
          multiline
          aria-label={placeholder}
          placeholder={placeholder}
          value={text}
          maxLength={MAX_DRAFT_LENGTH}
          onChangeText={onChangeText}
          style={[StyleSheet.absoluteFill, textStyle]}
        />
      </View>
      {/* Once there is text, it gets the whole width and "/" opens the replies. */}
      {text === '' && (
        <IconButton
          icon={Zap}
          color="textMuted"
          label={t('quickReplies.title')}
          onPress={onToggleQuickReplies}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { borderRadius: radius.sheet },
  frame: { flex: 1 },
  text: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    lineHeight: typography.message.lineHeight,
    textAlignVertical: 'top',
  },
  sizer: { opacity: 0 },
});
