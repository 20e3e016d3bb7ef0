import { api } from './client';
import { zChannelPage, zMemberPage } from './generated/zod.gen';

/** The workspace's short lists, which every screen reads whole. */
export const directoryApi = {
  listMembers: async () => (await api.get('/members', zMemberPage)).items,
  listChannels: async () => (await api.get('/channels', zChannelPage)).items,
};
