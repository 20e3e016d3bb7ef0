/** Edits and summarises a branch's week. Every function returns a new list. */
import { es } from 'date-fns/locale/es';
import type { OpeningHours } from '@/api/generated';
import { capitalize, formatClockTime } from '@/format';
import { i18n } from '@/i18n';

/** In display order. The API numbers Sunday 0. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0] as const;
export type Weekday = (typeof WEEKDAYS)[number];

export type Interval = Pick<OpeningHours, 'opens' | 'closes'>;

export const ALL_DAY: Interval = { opens: '00:00', closes: '00:00' };
const DEFAULT_INTERVAL: Interval = { opens: '08:00', closes: '18:00' };
const LUNCH_START = '12:00';
const LUNCH_END = '14:00';

export const SUGGESTED_HOURS: OpeningHours[] = WEEKDAYS.filter(weekday => weekday !== 0).map(
  weekday => ({ weekday, ...DEFAULT_INTERVAL }),
);

export function getDayIntervals(hours: OpeningHours[], weekday: Weekday): Interval[] {
  return hours
    .filter(item => item.weekday === weekday)
    .map(({ opens, closes }) => ({ opens, closes }));
}

export function setDayIntervals(
  hours: OpeningHours[],
  weekday: Weekday,
  intervals: Interval[],
): OpeningHours[] {
  const otherDays = hours.filter(item => item.weekday !== weekday);
  const day = intervals.map(interval => ({ weekday, ...interval }));
  return [...otherDays, ...day].sort((first, second) => first.weekday - second.weekday);
}

export function findFirstOpenDay(hours: OpeningHours[]): Weekday | undefined {
  return WEEKDAYS.find(weekday => hours.some(item => item.weekday === weekday));
}

/** The intervals that a closed day takes when it is switched on. */
export function suggestIntervals(hours: OpeningHours[]): Interval[] {
  const weekday = findFirstOpenDay(hours);
  return weekday === undefined ? [DEFAULT_INTERVAL] : getDayIntervals(hours, weekday);
}

export function copyDayToWeek(hours: OpeningHours[], source: Weekday): OpeningHours[] {
  const intervals = getDayIntervals(hours, source);
  return WEEKDAYS.reduce((week, weekday) => setDayIntervals(week, weekday, intervals), hours);
}

export function isAllDay({ opens, closes }: Interval): boolean {
  return opens === closes;
}

export function endsNextDay({ opens, closes }: Interval): boolean {
  return closes < opens;
}

export function includesLunch({ opens, closes }: Interval): boolean {
  return opens < LUNCH_START && (closes > LUNCH_END || closes <= opens);
}

export function addLunchBreak<Item extends Interval>(intervals: Item[]): Item[] {
  return intervals.flatMap(interval =>
    includesLunch(interval)
      ? [
          { ...interval, closes: LUNCH_START },
          { ...interval, opens: LUNCH_END },
        ]
      : interval,
  );
}

/** Joins the interval at `index` to the one before it. */
export function removeBreak(intervals: Interval[], index: number): Interval[] {
  const [before, after] = intervals.slice(index - 1);
  if (!before || !after) {
    return intervals;
  }
  const joined = { opens: before.opens, closes: after.closes };
  return [...intervals.slice(0, index - 1), joined, ...intervals.slice(index + 1)];
}

export function formatWeekday(weekday: Weekday, width: 'wide' | 'abbreviated' = 'wide'): string {
  return es.localize.day(weekday, { width });
}

function formatInterval(interval: Interval): string {
  return isAllDay(interval)
    ? i18n.t('company:hours.allDay')
    : `${formatClockTime(interval.opens)} – ${formatClockTime(interval.closes)}`;
}

function formatDayRange(first: Weekday, last: Weekday): string {
  if (first === last) {
    return formatWeekday(first);
  }
  if (first === WEEKDAYS[0] && last === WEEKDAYS[6]) {
    return i18n.t('company:hours.everyDay');
  }
  const isPair = WEEKDAYS.indexOf(last) === WEEKDAYS.indexOf(first) + 1;
  return i18n.t(isPair ? 'company:hours.dayPair' : 'company:hours.dayRange', {
    first: formatWeekday(first, 'abbreviated'),
    last: formatWeekday(last, 'abbreviated'),
  });
}

/** One line for each run of consecutive days with the same hours. Closed days are left out. */
export function summarizeHours(hours: OpeningHours[]): { days: string; times: string }[] {
  const runs: { first: Weekday; last: Weekday; times: string }[] = [];
  for (const weekday of WEEKDAYS) {
    const times = getDayIntervals(hours, weekday).map(formatInterval).join('\n');
    const currentRun = runs.at(-1);
    if (currentRun?.times === times) {
      currentRun.last = weekday;
    } else {
      runs.push({ first: weekday, last: weekday, times });
    }
  }
  return runs
    .filter(({ times }) => times !== '')
    .map(({ first, last, times }) => ({ days: capitalize(formatDayRange(first, last)), times }));
}
