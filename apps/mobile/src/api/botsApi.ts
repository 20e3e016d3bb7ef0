import { api } from './client';
import type { BotChanges, BotInput } from './generated';
import { zBot, zBotPage } from './generated/zod.gen';

export const botsApi = {
  list: async () => (await api.get('/bots', zBotPage)).items,
  create: (body: BotInput) => api.post('/bots', body, zBot),
  update: (id: string, body: BotChanges) => api.patch(`/bots/${id}`, body, zBot),
  delete: (id: string) => api.delete(`/bots/${id}`),
};
