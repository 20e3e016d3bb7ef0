import { queryOptions, skipToken, usePrefetchQuery, useQuery } from '@tanstack/react-query';
import {
  appointmentsApi,
  type AgendaQuery,
  type ReminderPreviewQuery,
} from '@/api/appointmentsApi';
import { googleCalendarApi } from '@/api/googleCalendarApi';
import { usePagedList } from '@/api/usePagedList';
import { useTimeZone } from '@/format';
import { getInstant, getWeekStart, shiftDay, type Day } from './days';

const CONTACT_PAGE_SIZE = 5;
/** The form's checks describe this moment, so they are neither reused nor kept offline. */
const FORM_CHECK_OPTIONS = { staleTime: 0, gcTime: 0, meta: { persist: false } };

export const googleCalendarKey = ['googleCalendar'] as const;

export const appointmentKeys = {
  all: ['appointments'] as const,
  detail: (appointmentId: string | undefined) => ['appointments', 'detail', appointmentId] as const,
};

function buildWeekOptions(day: Day, timeZone: string) {
  const weekStart = getWeekStart(day);
  const period = {
    start: getInstant(weekStart, 0, timeZone).toISOString(),
    end: getInstant(shiftDay(weekStart, 7), 0, timeZone).toISOString(),
  };
  return queryOptions({
    queryKey: [...appointmentKeys.all, 'week', period],
    queryFn: () => appointmentsApi.getAgenda(period),
  });
}

/** The whole team's agenda in the week of `day`. The adjacent weeks load ahead of a swipe. */
export function useWeekAgenda(day: Day) {
  const timeZone = useTimeZone();
  usePrefetchQuery(buildWeekOptions(shiftDay(day, -7), timeZone));
  usePrefetchQuery(buildWeekOptions(shiftDay(day, 7), timeZone));
  return useQuery(buildWeekOptions(day, timeZone));
}

export function useOverlappingAgenda(query: AgendaQuery) {
  return useQuery({
    ...FORM_CHECK_OPTIONS,
    queryKey: [...appointmentKeys.all, 'overlap', query],
    queryFn: () => appointmentsApi.getAgenda(query),
  });
}

export function useReminderPreview(query: ReminderPreviewQuery | null) {
  return useQuery({
    ...FORM_CHECK_OPTIONS,
    queryKey: [...appointmentKeys.all, 'reminderPreview', query],
    queryFn: query ? () => appointmentsApi.getReminderPreview(query) : skipToken,
  });
}

export function useAppointment(appointmentId: string | undefined) {
  return useQuery({
    queryKey: appointmentKeys.detail(appointmentId),
    queryFn: appointmentId ? () => appointmentsApi.get(appointmentId) : skipToken,
  });
}

export function useContactAppointments(contactId: string) {
  return usePagedList({
    queryKey: [...appointmentKeys.all, 'contact', contactId],
    fetchPage: (cursor, signal) =>
      appointmentsApi.list({ contactId, cursor, limit: CONTACT_PAGE_SIZE }, signal),
  });
}

export function useGoogleCalendar() {
  // Always stale, so that returning from the browser shows the result.
  return useQuery({ queryKey: googleCalendarKey, queryFn: googleCalendarApi.get, staleTime: 0 });
}
