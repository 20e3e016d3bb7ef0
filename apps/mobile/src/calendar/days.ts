import { TZDate } from '@date-fns/tz';
import { addDays, format, parseISO, startOfISOWeek } from 'date-fns';

/** A calendar date as `yyyy-MM-dd`. It has no time zone, so the device's zone cannot shift it. */
export type Day = string;

export const MINUTES_PER_DAY = 24 * 60;

function toDay(date: Date): Day {
  return format(date, 'yyyy-MM-dd');
}

export function getMinuteInZone(instant: number | string, timeZone: string): number {
  const date = new TZDate(new Date(instant), timeZone);
  return date.getHours() * 60 + date.getMinutes();
}

/** Returns the instant at which clocks in `timeZone` show `minute` minutes past midnight of `day`. */
export function getInstant(day: Day, minute: number, timeZone: string): Date {
  const date = parseISO(day);
  const zonedDate = new TZDate(
    date.getFullYear(),
    date.getMonth(),
    date.getDate(),
    0,
    minute,
    timeZone,
  );
  return new Date(zonedDate.getTime());
}

export function shiftDay(day: Day, dayCount: number): Day {
  return toDay(addDays(parseISO(day), dayCount));
}

/** Weeks start on Monday. */
export function getWeekStart(day: Day): Day {
  return toDay(startOfISOWeek(parseISO(day)));
}

export function getWeekDays(day: Day): Day[] {
  const weekStart = getWeekStart(day);
  return Array.from({ length: 7 }, (_, index) => shiftDay(weekStart, index));
}
