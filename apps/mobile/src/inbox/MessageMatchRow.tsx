import { StyleSheet } from 'react-native';
import type { MessageMatch } from '@/api/generated';
import { getConversationTitle, removeMarkup, useOpenConversation } from '@/conversations';
import { Avatar, Column, Row, SCREEN_MARGIN, spacing, Text, Touchable } from '@/design';
import { formatListTime, useTimeZone } from '@/format';
import { splitByMatches } from './highlight';

interface MessageMatchRowProps {
  match: MessageMatch;
  query: string;
}

export function MessageMatchRow({ match, query }: MessageMatchRowProps) {
  const timeZone = useTimeZone();
  const openConversation = useOpenConversation();
  const { conversation } = match;
  const excerpt = removeMarkup(match.excerpt, conversation.channelKind).replace(/\s+/g, ' ');
  const excerptSegments = splitByMatches(excerpt, query);
  // An email also matches by its subject.
  const segments =
    conversation.subject && !excerptSegments.some(segment => segment.isMatch)
      ? splitByMatches(conversation.subject, query)
      : excerptSegments;

  return (
    <Touchable onPress={() => openConversation(conversation, match.messageId)} style={styles.row}>
      <Avatar name={conversation.contactName} channel={conversation.channelKind} size={44} />
      <Column fill gap="none">
        <Row>
          <Text variant="rowTitle" numberOfLines={1} style={styles.title}>
            {getConversationTitle(conversation)}
          </Text>
          <Text variant="caption" color="textMuted">
            {formatListTime(match.createdAt, timeZone)}
          </Text>
        </Row>
        <Text color="textMuted" numberOfLines={2}>
          {segments.map(({ text, isMatch }, index) =>
            isMatch ? (
              <Text key={index} weight="bold" color="accent">
                {text}
              </Text>
            ) : (
              text
            ),
          )}
        </Text>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 10,
  },
  title: { flex: 1 },
});
