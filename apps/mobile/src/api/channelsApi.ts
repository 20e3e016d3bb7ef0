import { api } from './client';
import type { AuthorizationCreate, Channel, TelegramToken, WhatsAppToken } from './generated';
import { zAuthorization, zAuthorizationStart, zChannel, zChannelSetup } from './generated/zod.gen';

export type ChatChannelKind = Exclude<Channel['kind'], 'email' | 'phone'>;

export const channelsApi = {
  getSetup: () => api.get('/channels/setup', zChannelSetup),
  connectWithToken: (kind: ChatChannelKind, body: Partial<TelegramToken & WhatsAppToken>) =>
    api.post(`/channels/${kind}`, body, zChannel),
  disconnect: (id: string) => api.delete(`/channels/${id}/connection`),
  startAuthorization: (id: string, body: AuthorizationCreate) =>
    api.post(`/channels/${id}/authorization`, body, zAuthorizationStart),
  getAuthorization: (id: string) => api.get(`/channels/${id}/authorization`, zAuthorization),
  cancelAuthorization: (id: string) => api.delete(`/channels/${id}/authorization`),
};
