import { api } from './client';
import type { Conversation, ConversationCreate, ConversationUpdate } from './generated';
import { zConversation, zConversationCounts, zConversationPage } from './generated/zod.gen';

export interface ConversationFilter {
  status?: Conversation['status'];
  channelKind?: Conversation['channelKind'];
  assignee?: 'mine' | 'unassigned';
  aiEnabled?: boolean;
  starred?: true;
  contactId?: string;
}

export const conversationsApi = {
  list: (filter: ConversationFilter, cursor?: string, signal?: AbortSignal) =>
    api.get('/conversations', zConversationPage, { params: { ...filter, cursor }, signal }),
  search: (q: string, cursor?: string, signal?: AbortSignal) =>
    api.get('/conversations', zConversationPage, { params: { q, cursor }, signal }),
  count: (status: Conversation['status']) =>
    api.get('/conversations/counts', zConversationCounts, { params: { status } }),
  get: (id: string) => api.get(`/conversations/${encodeURIComponent(id)}`, zConversation),
  start: (body: ConversationCreate) => api.post('/conversations', body, zConversation),
  update: (id: string, changes: ConversationUpdate) =>
    api.patch(`/conversations/${id}`, changes, zConversation),
  markRead: (id: string) => api.post(`/conversations/${id}/read`, undefined, zConversation),
  markUnread: (id: string) => api.post(`/conversations/${id}/unread`, undefined, zConversation),
};
