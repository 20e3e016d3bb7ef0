import type { AreaRoutes } from '@/navigation';

export type CalendarParamList = {
  AppointmentDetail: { appointmentId: string };
  AppointmentForm: { appointmentId?: string; contactId?: string; start?: string } | undefined;
  GoogleCalendar: undefined;
};

export const calendarRoutes: AreaRoutes = {};
