import { api } from './client';
import type { MessageCreate } from './generated';
import { zMessage, zMessageMatchPage, zMessagePage } from './generated/zod.gen';

/** Where a page of history starts. An empty position is the latest page. */
export interface HistoryPosition {
  cursor?: string;
  newerCursor?: string;
  around?: string;
}

export const messagesApi = {
  list: (conversationId: string, position: HistoryPosition) =>
    api.get('/messages', zMessagePage, { params: { conversationId, ...position } }),
  search: (q: string, cursor?: string, signal?: AbortSignal) =>
    api.get('/messages/search', zMessageMatchPage, { params: { q, cursor }, signal }),
  create: (body: MessageCreate) => api.post('/messages', body, zMessage),
  retry: (id: string) => api.post(`/messages/${id}/retry`, undefined, zMessage),
};
