import { api } from './client';
import type { QuickReplyInput } from './generated';
import { zQuickReply, zQuickReplyPage } from './generated/zod.gen';

export const quickRepliesApi = {
  list: () => api.get('/quick-replies', zQuickReplyPage),
  create: (body: QuickReplyInput) => api.post('/quick-replies', body, zQuickReply),
  replace: (id: string, body: QuickReplyInput) =>
    api.put(`/quick-replies/${id}`, body, zQuickReply),
  delete: (id: string) => api.delete(`/quick-replies/${id}`),
};
