import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Inbox from 'lucide-react-native/icons/inbox';
import MessageSquareDot from 'lucide-react-native/icons/message-square-dot';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import User from 'lucide-react-native/icons/user';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';

import type { Conversation } from '@/api/generated';
import { useMarkUnread, useUpdateConversation } from '@/conversations';
import { ActionSheet, useToast } from '@/design';
import { useAppNavigation } from '@/navigation';

const STATUS_ICONS = { open: Inbox, pending: Hourglass, closed: CircleCheck };
const STATUSES = ['open', 'pending', 'closed'] as const;

interface ConversationMenuProps {
  conversation: Conversation;
  isOpen: boolean;
  onClose: () => void;
  onAssign: () => void;
}

export function ConversationMenu({ conversation, onAssign, ...sheetProps }: ConversationMenuProps) {
  const { t } = useTranslation('chat');
  const navigation = useAppNavigation();
  const showToast = useToast();
  const updateConversation = useUpdateConversation();
  const markUnread = useMarkUnread();
  const { id, contactId, status: currentStatus } = conversation;

  function changeStatus(status: Conversation['status']) {
    updateConversation.mutate({ id, status });
    showToast({
      message: t(`menu.statusChanged.${status}`),
      onUndo: () => updateConversation.mutate({ id, status: currentStatus }),
    });
  }

  function leaveAsUnread() {
    navigation.goBack();
    markUnread.mutate({ id });
  }

  return (
    <ActionSheet
      {...sheetProps}
      actions={[
        {
          icon: User,
          label: t('menu.contact'),
          onPress: () => navigation.navigate('ContactDetail', { contactId }),
        },
        {
          icon: SquareKanban,
          label: t('menu.createDeal'),
          onPress: () => navigation.push('DealForm', { contactId }),
        },
        {
          icon: CalendarPlus,
          label: t('menu.bookAppointment'),
          onPress: () => navigation.push('AppointmentForm', { contactId }),
        },
        { icon: UserPlus, label: t('menu.assign'), onPress: onAssign },
        { icon: MessageSquareDot, label: t('menu.markUnread'), onPress: leaveAsUnread },
        ...STATUSES.filter(status => status !== currentStatus).map(status => ({
          icon: STATUS_ICONS[status],
          label: t(`menu.setStatus.${status}`),
          onPress: () => changeStatus(status),
        })),
      ]}
    />
  );
}
