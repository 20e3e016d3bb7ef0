import MailOpen from 'lucide-react-native/icons/mail-open';
import MessageSquareDot from 'lucide-react-native/icons/message-square-dot';
import Star from 'lucide-react-native/icons/star';
import StarOff from 'lucide-react-native/icons/star-off';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useTranslation } from 'react-i18next';
import type { Conversation } from '@/api/generated';
import { getConversationTitle, listStatusActions } from '@/conversations';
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
  const { starred } = conversation;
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
        ...listStatusActions(conversation, actions.changeStatus),
      ]}
    />
  );
}
