import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { AppointmentPreset } from '@/calendar/form/values';
import { i18n } from '@/i18n';
import type { AreaRoutes } from '@/navigation';
import { AppointmentDetailScreen } from './AppointmentDetailScreen';
import { AppointmentFormScreen } from './AppointmentFormScreen';
import { CalendarScreen } from './CalendarScreen';
import { GoogleCalendarScreen } from './GoogleCalendarScreen';

export type CalendarParamList = {
  AppointmentDetail: { appointmentId: string };
  AppointmentForm: ({ appointmentId?: string } & AppointmentPreset) | undefined;
  GoogleCalendar: undefined;
};

export const calendarRoutes: AreaRoutes = {
  tab: {
    name: 'Calendar',
    component: CalendarScreen,
    icon: CalendarDays,
    getLabel: () => i18n.t('calendar:title'),
  },
  screens: {
    AppointmentDetail: { component: AppointmentDetailScreen, path: 'appointments/:appointmentId' },
    AppointmentForm: { component: AppointmentFormScreen },
    GoogleCalendar: { component: GoogleCalendarScreen, path: 'google-calendar' },
  },
};
