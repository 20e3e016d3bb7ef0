import Inbox from 'lucide-react-native/icons/inbox';
import { i18n } from '@/i18n';
import { useUnreadConversationCount } from '@/inbox';
import type { AreaRoutes } from '@/navigation';
import { NotificationCenter } from '@/notifications';
import { InboxScreen } from './InboxScreen';
import { InboxSearchScreen } from './InboxSearchScreen';
import { NewConversationScreen } from './NewConversationScreen';

export type InboxParamList = {
  InboxSearch: undefined;
  NewConversation: { contactId?: string } | undefined;
};

export const inboxRoutes: AreaRoutes = {
  tab: {
    name: 'Inbox',
    component: InboxScreen,
    icon: Inbox,
    getLabel: () => i18n.t('inbox:title'),
    useBadgeCount: useUnreadConversationCount,
  },
  screens: {
    InboxSearch: { component: InboxSearchScreen, path: 'search' },
    NewConversation: { component: NewConversationScreen, path: 'new-chat' },
  },
  services: [NotificationCenter],
};
