import { api } from './client';
import type { ContactImportStart, ContactRequest } from './generated/types.gen';
import {
  zContactDetail,
  zContactImport,
  zContactImportPage,
  zContactPage,
  zContactTagList,
  zSkippedRowPage,
} from './generated/zod.gen';

export interface ContactFilter {
  q?: string;
  tag?: string;
}

export const contactsApi = {
  list: (filter: ContactFilter, cursor?: string, signal?: AbortSignal) =>
    api.get('/contacts', zContactPage, { params: { ...filter, cursor }, signal }),
  listTags: () => api.get('/contacts/tags', zContactTagList),
  get: (contactId: string) => api.get(`/contacts/${contactId}`, zContactDetail),
  create: (body: ContactRequest) => api.post('/contacts', body, zContactDetail),
  update: (contactId: string, body: ContactRequest) =>
    api.patch(`/contacts/${contactId}`, body, zContactDetail),
  merge: (contactId: string, sourceId: string) =>
    api.post(`/contacts/${contactId}/merge`, { sourceId }, zContactDetail),
  delete: (contactId: string) => api.delete(`/contacts/${contactId}`),
};

export const contactImportsApi = {
  list: () => api.get('/contacts/imports', zContactImportPage),
  get: (importId: string) => api.get(`/contacts/imports/${importId}`, zContactImport),
  selectSheet: (importId: string, sheetName: string) =>
    api.patch(`/contacts/imports/${importId}`, { sheetName }, zContactImport),
  start: (importId: string, body: ContactImportStart) =>
    api.post(`/contacts/imports/${importId}/start`, body, zContactImport),
  listSkippedRows: (importId: string, cursor?: string, signal?: AbortSignal) =>
    api.get(`/contacts/imports/${importId}/skipped-rows`, zSkippedRowPage, {
      params: { cursor },
      signal,
    }),
};
