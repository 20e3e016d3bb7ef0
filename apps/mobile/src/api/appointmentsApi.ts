import { api } from './client';
import type {
  AppointmentCreate,
  AppointmentUpdate,
  GetAgendaData,
  GetReminderPreviewData,
  ListAppointmentsData,
} from './generated';
import { zAgenda, zAppointment, zAppointmentPage, zReminderPreview } from './generated/zod.gen';

export type AgendaQuery = GetAgendaData['query'];
export type ReminderPreviewQuery = GetReminderPreviewData['query'];

export const appointmentsApi = {
  list: (params: ListAppointmentsData['query'], signal?: AbortSignal) =>
    api.get('/appointments', zAppointmentPage, { params, signal }),
  getAgenda: (params: AgendaQuery) => api.get('/appointments/agenda', zAgenda, { params }),
  getReminderPreview: (params: ReminderPreviewQuery) =>
    api.get('/appointments/reminder-preview', zReminderPreview, { params }),
  get: (id: string) => api.get(`/appointments/${id}`, zAppointment),
  create: (body: AppointmentCreate) => api.post('/appointments', body, zAppointment),
  update: (id: string, body: AppointmentUpdate) =>
    api.patch(`/appointments/${id}`, body, zAppointment),
  cancel: (id: string) => api.delete(`/appointments/${id}`),
};
