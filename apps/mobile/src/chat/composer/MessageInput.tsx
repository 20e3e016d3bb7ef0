import Zap from 'lucide-react-native/icons/zap';
import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';

import {
  getTint,
  IconButton,
  Input,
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
const VERTICAL_PADDING = (MIN_TOUCH_SIZE - typography.message.lineHeight) / 2;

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
          style={[styles.text, styles.sizer]}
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
          style={[StyleSheet.absoluteFill, styles.text]}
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
    paddingTop: VERTICAL_PADDING,
    paddingBottom: VERTICAL_PADDING,
    lineHeight: typography.message.lineHeight,
    textAlignVertical: 'top',
  },
  sizer: { opacity: 0 },
});
