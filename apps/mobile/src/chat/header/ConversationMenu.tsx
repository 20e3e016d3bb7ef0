import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import User from 'lucide-react-native/icons/user';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';

import type { Conversation } from '@/api/generated';
import { listStatusActions, useStatusChange } from '@/conversations';
import { ActionSheet, type SheetAction } from '@/design';
import { useAppNavigation } from '@/navigation';

interface ConversationMenuProps {
  conversation: Conversation;
  isOpen: boolean;
  onClose: () => void;
  onAssign: () => void;
  /** The action that the screen's header has no control for. */
  extraAction: SheetAction;
}

/** The menu in the header of a chat or an email. */
export function ConversationMenu({
  conversation,
  onAssign,
  extraAction,
  ...sheetProps
}: ConversationMenuProps) {
  const { t } = useTranslation('chat');
  const navigation = useAppNavigation();
  const changeStatus = useStatusChange();
  const { contactId } = conversation;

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
        extraAction,
        ...listStatusActions(conversation, changeStatus),
      ]}
    />
  );
}
