import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Phone from 'lucide-react-native/icons/phone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Users from 'lucide-react-native/icons/users';
import type { Agenda, Appointment } from '@/api/generated';
import { getContactName } from '@/contacts/labels';
import type { IconComponent, Tone } from '@/design';
import { capitalize, formatTime, formatWithPattern } from '@/format';
import { i18n } from '@/i18n';
import { findHoliday } from './agenda';
import { getEventsOfDay, type TimedEvent } from './dayLayout';
import { getWeekStart, shiftDay, type Day } from './days';

export const APPOINTMENT_TYPES = ['meeting', 'call', 'followup'] as const;

const TYPE_APPEARANCES = {
  meeting: { icon: Users, tone: 'accent' },
  call: { icon: Phone, tone: 'success' },
  followup: { icon: CalendarCheck, tone: 'warning' },
} as const;

export function getAppearance(appointment: Appointment): { icon: IconComponent; tone: Tone } {
  return appointment.isBookedByAssistant
    ? { icon: Sparkles, tone: 'assistant' }
    : TYPE_APPEARANCES[appointment.type];
}

export function getSubject(appointment: Appointment): string {
  return appointment.title || i18n.t(`calendar:types.${appointment.type}`);
}

/** `Degustación · Natalia Bernal` */
export function getAppointmentTitle(appointment: Appointment): string {
  return `${getSubject(appointment)} · ${getContactName(appointment.contact)}`;
}

/** `9:00 a. m. – 10:00 a. m.` */
export function formatTimeRange({ start, end }: TimedEvent, timeZone: string): string {
  return `${formatTime(start, timeZone)} – ${formatTime(end, timeZone)}`;
}

/** `9:00 – 10:00 a. m.`, with the first period only when it differs from the second. */
export function formatCompactTimeRange(event: TimedEvent, timeZone: string): string {
  const getPeriod = (instant: string) => formatWithPattern(instant, 'd a', timeZone);
  return getPeriod(event.start) === getPeriod(event.end)
    ? `${formatWithPattern(event.start, 'h:mm', timeZone)} – ${formatTime(event.end, timeZone)}`
    : formatTimeRange(event, timeZone);
}

/** `9:00 – 10:00`, for the grid, whose hour labels give the period. */
export function formatShortTimeRange({ start, end }: TimedEvent, timeZone: string): string {
  return [start, end].map(instant => formatWithPattern(instant, 'h:mm', timeZone)).join(' – ');
}

/** `Martes 9 de febrero` */
export function formatLongDay(date: string, timeZone: string): string {
  return capitalize(formatWithPattern(date, "EEEE d 'de' MMMM", timeZone));
}

/** `Febrero`, or `Feb 2028` outside the year of `today`. */
export function formatMonth(day: string, today: string, timeZone: string): string {
  const isThisYear = day.slice(0, 4) === today.slice(0, 4);
  return capitalize(formatWithPattern(day, isThisYear ? 'MMMM' : 'MMM yyyy', timeZone));
}

/** `4 – 10 ene`, or `28 dic – 3 ene` across two months. */
export function formatWeekRange(day: Day, timeZone: string): string {
  const monday = getWeekStart(day);
  const sunday = shiftDay(monday, 6);
  const isOneMonth = monday.slice(0, 7) === sunday.slice(0, 7);
  const first = formatWithPattern(monday, isOneMonth ? 'd' : 'd MMM', timeZone);
  return `${first} – ${formatWithPattern(sunday, 'd MMM', timeZone)}`;
}

/** `Lunes 20 de julio, Festivo · Día de la Independencia, 2 citas`, for screen readers. */
export function describeDay(day: Day, agenda: Agenda, timeZone: string): string {
  const holiday = findHoliday(agenda, day);
  const count = getEventsOfDay(agenda.appointments, day, timeZone).length;
  return [
    formatLongDay(day, timeZone),
    holiday && i18n.t('calendar:holiday', { name: holiday.name }),
    i18n.t('calendar:appointmentCount', { count }),
  ]
    .filter(Boolean)
    .join(', ');
}
