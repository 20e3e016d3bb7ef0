import type { AreaRoutes } from '@/navigation';

export type ChatParamList = {
  Chat: { conversationId: string; messageId?: string };
  QuickReplies: undefined;
};

export const chatRoutes: AreaRoutes = {};
