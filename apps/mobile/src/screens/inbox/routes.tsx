import type { AreaRoutes } from '@/navigation';

export type InboxParamList = {
  InboxSearch: undefined;
  NewConversation: { contactId?: string } | undefined;
};

export const inboxRoutes: AreaRoutes = {};
