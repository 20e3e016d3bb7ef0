import { formatIsoDate } from '@/format';
import { isAppointment, type AgendaEvent } from '../agenda';
import { getMinuteInZone, type Day } from '../days';

const WORKDAY_START_MINUTE = 8 * 60;
const LATEST_FOCUS_MINUTE = 16 * 60;
const MINUTES_SHOWN_BEFORE_NOW = 120;

/** Returns the whole hour for the top of the grid: shortly before now, or the first appointment. */
export function getFocusMinute(
  day: Day,
  events: readonly AgendaEvent[],
  now: number,
  timeZone: string,
): number {
  const startMinutes = events
    .filter(event => isAppointment(event) && formatIsoDate(event.start, timeZone) === day)
    .map(event => getMinuteInZone(event.start, timeZone));
  const firstMinute = startMinutes.length > 0 ? Math.min(...startMinutes) : WORKDAY_START_MINUTE;
  const recentMinute = getMinuteInZone(now, timeZone) - MINUTES_SHOWN_BEFORE_NOW;
  const isToday = day === formatIsoDate(now, timeZone);
  const minute = isToday
    ? Math.max(recentMinute, Math.min(firstMinute, WORKDAY_START_MINUTE))
    : firstMinute;
  return Math.min(minute - (minute % 60), LATEST_FOCUS_MINUTE);
}
