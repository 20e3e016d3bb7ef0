import { tz, tzOffset } from '@date-fns/tz';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { es } from 'date-fns/locale/es';
import { parseISO } from 'date-fns/parseISO';

import { i18n } from '@/i18n';

import { formatMinutes, NBSP } from './numbers';
import { capitalize } from './text';

/** A `Date`, epoch milliseconds, an ISO instant, or a `yyyy-MM-dd` day in the given zone. */
export type DateInput = Date | number | string;

const DAYS_PER_WEEK = 7;
const OFFSET_PATTERN = /(Z|[+-]\d\d:\d\d)$/;

export function toZonedDate(date: DateInput, timeZone: string): Date {
  return typeof date === 'string' ? parseISO(date, { in: tz(timeZone) }) : tz(timeZone)(date);
}

/**
 * `2027-02-18T15:30`. Every chat row needs it, so an instant takes one offset lookup rather than
 * the several of a zoned date.
 */
function formatLocalDateTime(date: DateInput, timeZone: string): string {
  const isLocalText = typeof date === 'string' && !OFFSET_PATTERN.test(date);
  const instant = isLocalText ? toZonedDate(date, timeZone) : new Date(date);
  const localMs = instant.getTime() + tzOffset(timeZone, instant) * 60_000;
  return new Date(localMs).toISOString().slice(0, 16);
}

/** Formats with a date-fns `pattern` and Spanish names. */
export function formatWithPattern(date: DateInput, pattern: string, timeZone: string): string {
  return format(toZonedDate(date, timeZone), pattern, { locale: es });
}

function getDaysAgo(date: DateInput, timeZone: string, now: DateInput): number {
  return differenceInCalendarDays(
    parseISO(formatIsoDate(now, timeZone)),
    parseISO(formatIsoDate(date, timeZone)),
  );
}

/** `2027-02-18` */
export function formatIsoDate(date: DateInput, timeZone: string): string {
  return formatLocalDateTime(date, timeZone).slice(0, 10);
}

/** `3:30 p. m.` for a `clockTime` of `15:30`. */
export function formatClockTime(clockTime: string): string {
  const [hours = '0', minutes = '00'] = clockTime.split(':');
  const period = Number(hours) % 24 < 12 ? 'a.' : 'p.';
  return [`${Number(hours) % 12 || 12}:${minutes}`, period, 'm.'].join(NBSP);
}

/** `3:30 p. m.` */
export function formatTime(date: DateInput, timeZone: string): string {
  return formatClockTime(formatLocalDateTime(date, timeZone).slice(11));
}

/** `18 feb`, with the year when it is not the current one. */
export function formatDate(date: DateInput, timeZone: string, now: DateInput = Date.now()): string {
  const isThisYear = isSameYear(toZonedDate(date, timeZone), toZonedDate(now, timeZone));
  return formatWithPattern(date, isThisYear ? 'd MMM' : 'd MMM yyyy', timeZone).replace(/ /g, NBSP);
}

/** `Hoy`, `Ayer`, `Mañana` or `Jue 18 feb` */
export function formatDay(date: DateInput, timeZone: string, now: DateInput = Date.now()): string {
  switch (getDaysAgo(date, timeZone, now)) {
    case 0:
      return i18n.t('format:today');
    case 1:
      return i18n.t('format:yesterday');
    case -1:
      return i18n.t('format:tomorrow');
    default:
      return `${capitalize(formatWithPattern(date, 'EEE', timeZone))} ${formatDate(date, timeZone, now)}`;
  }
}

/** `Hoy, 9:00 a. m.` or `Jue 18 feb, 9:00 a. m.` */
export function formatDateTime(
  date: DateInput,
  timeZone: string,
  now: DateInput = Date.now(),
): string {
  return `${formatDay(date, timeZone, now)}, ${formatTime(date, timeZone)}`;
}

/** For list rows: `10:18 a. m.` today, then `Ayer`, `Dom` within the week, and `18 feb`. */
export function formatListTime(
  date: DateInput,
  timeZone: string,
  now: DateInput = Date.now(),
): string {
  const daysAgo = getDaysAgo(date, timeZone, now);
  if (daysAgo === 0) {
    return formatTime(date, timeZone);
  }
  if (daysAgo === 1) {
    return i18n.t('format:yesterday');
  }
  return daysAgo > 1 && daysAgo < DAYS_PER_WEEK
    ? capitalize(formatWithPattern(date, 'EEE', timeZone))
    : formatDate(date, timeZone, now);
}

/** `Ahora`, `Hace 2 min` or `Hace 3 h` today; as `formatListTime` on other days. */
export function formatRelativeTime(
  date: DateInput,
  timeZone: string,
  now: DateInput = Date.now(),
): string {
  if (getDaysAgo(date, timeZone, now) !== 0) {
    return formatListTime(date, timeZone, now);
  }
  const minutes = differenceInMinutes(toZonedDate(now, timeZone), toZonedDate(date, timeZone));
  return minutes < 1
    ? i18n.t('format:now')
    : i18n.t('format:ago', { duration: formatCoarseMinutes(minutes) });
}

/** `45 min`, or whole hours from 60 minutes on. */
export function formatCoarseMinutes(minutes: number): string {
  return formatMinutes(minutes < 60 ? minutes : minutes - (minutes % 60));
}
