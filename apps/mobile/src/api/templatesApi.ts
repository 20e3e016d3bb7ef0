import { api } from './client';
import type { TemplateCreate, TemplateMessageCreate } from './generated';
import { zMessage, zTemplate, zTemplatePage } from './generated/zod.gen';

export const templatesApi = {
  list: async () => (await api.get('/templates', zTemplatePage)).items,
  sync: async () => (await api.post('/templates/sync', undefined, zTemplatePage)).items,
  create: (body: TemplateCreate) => api.post('/templates', body, zTemplate),
  delete: (id: string) => api.delete(`/templates/${id}`),
  send: (id: string, body: TemplateMessageCreate) =>
    api.post(`/templates/${id}/messages`, body, zMessage),
};
