import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import MailOpen from 'lucide-react-native/icons/mail-open';
import MessageSquareDot from 'lucide-react-native/icons/message-square-dot';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Star from 'lucide-react-native/icons/star';
import StarOff from 'lucide-react-native/icons/star-off';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useTranslation } from 'react-i18next';
import type { Conversation } from '@/api/generated';
import { getConversationTitle } from '@/conversations';
import { ActionSheet } from '@/design';
import { useSession } from '@/state';
import type { ConversationActions } from './useConversationActions';

interface ConversationMenuProps {
  conversation: Conversation;
  actions: ConversationActions;
  isOpen: boolean;
  onClose: () => void;
}

export function ConversationMenu({ conversation, actions, ...sheetProps }: ConversationMenuProps) {
  const { t } = useTranslation('inbox');
  const { member } = useSession();
  const { status, starred } = conversation;
  const isUnread = conversation.unread > 0;

  return (
    <ActionSheet
      {...sheetProps}
      title={getConversationTitle(conversation)}
      actions={[
        {
          label: t(isUnread ? 'actions.markRead' : 'actions.markUnread'),
          icon: isUnread ? MailOpen : MessageSquareDot,
          onPress: () => actions.toggleRead(conversation),
        },
        conversation.assigneeId !== member.id && {
          label: t('actions.assignToMe'),
          icon: UserCheck,
          onPress: () => actions.assignToSelf(conversation),
        },
        {
          label: t(starred ? 'actions.unstar' : 'actions.star'),
          icon: starred ? StarOff : Star,
          onPress: () => actions.toggleStar(conversation),
        },
        status !== 'open' && {
          label: t('actions.reopenChat'),
          icon: RotateCcw,
          onPress: () => actions.setStatus(conversation, 'open'),
        },
        status === 'open' && {
          label: t('actions.markPending'),
          icon: Clock,
          onPress: () => actions.setStatus(conversation, 'pending'),
        },
        status !== 'closed' && {
          label: t('actions.closeChat'),
          icon: CircleCheck,
          onPress: () => actions.setStatus(conversation, 'closed'),
        },
      ]}
    />
  );
}
