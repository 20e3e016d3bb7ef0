import CircleCheck from 'lucide-react-native/icons/circle-check';
import MailOpen from 'lucide-react-native/icons/mail-open';
import MessageSquareDot from 'lucide-react-native/icons/message-square-dot';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Conversation } from '@/api/generated';
import { getConversationTitle } from '@/conversations';
import { Avatar, Row, SCREEN_MARGIN, spacing, Touchable } from '@/design';
import { RowSummary } from './RowSummary';
import { SwipeRow } from './SwipeRow';
import type { ConversationActions } from './useConversationActions';

interface ConversationRowProps {
  conversation: Conversation;
  now: number;
  actions: ConversationActions;
  onOpenMenu: (conversation: Conversation) => void;
}

export const ConversationRow = memo(function ConversationRow({
  conversation,
  now,
  actions,
  onOpenMenu,
}: ConversationRowProps) {
  const { t } = useTranslation('inbox');
  const isUnread = conversation.unread > 0;
  const isClosed = conversation.status === 'closed';

  return (
    <SwipeRow
      leadingAction={{
        label: t(isUnread ? 'actions.read' : 'actions.unread'),
        icon: isUnread ? MailOpen : MessageSquareDot,
        color: 'accent',
        onTrigger: () => actions.toggleRead(conversation),
      }}
      trailingAction={{
        label: t(isClosed ? 'actions.reopen' : 'actions.close'),
        icon: isClosed ? RotateCcw : CircleCheck,
        color: 'success',
        onTrigger: () => actions.changeStatus(conversation, isClosed ? 'open' : 'closed'),
      }}
    >
      {isSwiping => (
        <Row gap="none" align="stretch">
          <Touchable
            aria-label={t('row.options')}
            accessibilityHint={getConversationTitle(conversation)}
            disabled={isSwiping}
            onPress={() => onOpenMenu(conversation)}
            style={styles.avatar}
          >
            <Avatar name={conversation.contactName} channel={conversation.channelKind} />
          </Touchable>
          <RowSummary
            conversation={conversation}
            now={now}
            disabled={isSwiping}
            onPress={() => actions.open(conversation)}
            onLongPress={() => onOpenMenu(conversation)}
          />
        </Row>
      )}
    </SwipeRow>
  );
});

const styles = StyleSheet.create({
  avatar: { justifyContent: 'center', paddingLeft: SCREEN_MARGIN, paddingRight: spacing.md },
});
