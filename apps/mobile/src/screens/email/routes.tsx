import type { AreaRoutes } from '@/navigation';

export type EmailParamList = {
  Email: { conversationId: string; messageId?: string };
  EmailCompose: { contactId?: string } | undefined;
  EmailChannel: undefined;
};

export const emailRoutes: AreaRoutes = {};
