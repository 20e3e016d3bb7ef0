import { api } from './client';
import type { StageCreate, StageUpdate } from './generated/types.gen';
import { zStage, zStagePage } from './generated/zod.gen';

export const stagesApi = {
  list: async () => (await api.get('/stages', zStagePage)).items,
  create: (body: StageCreate) => api.post('/stages', body, zStage),
  update: (id: string, body: StageUpdate) => api.patch(`/stages/${id}`, body, zStage),
  reorder: (stageIds: string[]) => api.put('/stages/order', { stageIds }, zStagePage),
  delete: (id: string, moveDealsTo?: string) =>
    api.delete(`/stages/${id}`, { params: { moveDealsTo } }),
};
