import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { QuotedMessage } from '@/api/generated';
import { removeMarkup } from '@/conversations';
import { spacing, Text, Touchable, useTheme } from '@/design';

import { BubbleInset } from './Bubble';
import { useChatContext } from './ChatContext';
import { useAuthorName } from './useAuthorName';

interface QuoteTextProps {
  title: string;
  text: string;
  lineCount?: number;
}

export function QuoteText({ title, text, lineCount = 2 }: QuoteTextProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.quote, { borderColor: colors.accent }]}>
      <Text variant="caption" weight="bold" color="accent" numberOfLines={1}>
        {title}
      </Text>
      <Text weight="regular" color="textMuted" numberOfLines={lineCount} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

/** The message that a bubble answers. A tap scrolls to it. */
export function QuoteBlock({ quoted }: { quoted: QuotedMessage }) {
  const { t } = useTranslation(['chat', 'inbox']);
  const { channelKind, contactTitle, jumpToMessage } = useChatContext();
  const authorName = useAuthorName(quoted, contactTitle);
  const body = removeMarkup(quoted.body, channelKind);
  return (
    <BubbleInset>
      <Touchable
        accessibilityHint={t('message.goToQuoted')}
        onPress={() => jumpToMessage(quoted.id)}
      >
        <QuoteText title={authorName} text={body || t(`inbox:snippet.kinds.${quoted.kind}`)} />
      </Touchable>
    </BubbleInset>
  );
}

const styles = StyleSheet.create({
  quote: { borderLeftWidth: 3, paddingVertical: 6, paddingHorizontal: spacing.sm },
  text: { fontSize: 13, lineHeight: 18 },
});
