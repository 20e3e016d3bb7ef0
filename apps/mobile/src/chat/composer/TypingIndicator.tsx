import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar, Row, spacing, Text } from '@/design';
import { getFirstName } from '@/format';
import { useTypingMemberIds } from '@/realtime';
import { useMember } from '@/state';

/** Warns that a teammate is already answering. */
export function TypingIndicator({ conversationId }: { conversationId: string }) {
  const { t } = useTranslation('chat');
  const memberIds = useTypingMemberIds(conversationId);
  const member = useMember(memberIds[0]);
  if (!member) {
    return null;
  }
  return (
    <Row aria-live="polite" style={styles.indicator}>
      <Avatar name={member.displayName} size={20} />
      <Text variant="caption" color="accent">
        {t('header.typing', { count: memberIds.length, name: getFirstName(member.displayName) })}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  indicator: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
