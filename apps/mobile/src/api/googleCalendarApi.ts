import { api, noContent } from './client';
import { zGoogleAuthorization, zGoogleCalendar } from './generated/zod.gen';

export const googleCalendarApi = {
  get: () => api.get('/google-calendar', zGoogleCalendar),
  startAuthorization: () =>
    api.post('/google-calendar/authorization', undefined, zGoogleAuthorization),
  synchronize: () => api.post('/google-calendar/synchronization', undefined, noContent),
  disconnect: () => api.delete('/google-calendar'),
};
