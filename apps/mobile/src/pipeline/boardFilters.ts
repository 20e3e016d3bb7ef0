import {
  addMonths,
  endOfISOWeek,
  endOfMonth,
  endOfQuarter,
  startOfISOWeek,
  startOfMonth,
  startOfQuarter,
  subDays,
} from 'date-fns';
import type { ForecastQuery } from '@/api/dealsApi';
import { formatIsoDate, toZonedDate } from '@/format';

export const CLOSE_PERIODS = [
  'any',
  'past',
  'thisWeek',
  'thisMonth',
  'nextMonth',
  'thisQuarter',
] as const;

export type ClosePeriod = (typeof CLOSE_PERIODS)[number];

export interface BoardFilters {
  ownerId: string | null;
  closePeriod: ClosePeriod;
}

export const NO_FILTERS: BoardFilters = { ownerId: null, closePeriod: 'any' };

const PERIOD_RANGES: Record<ClosePeriod, (today: Date) => [from?: Date, to?: Date]> = {
  any: () => [],
  past: today => [undefined, subDays(today, 1)],
  thisWeek: today => [startOfISOWeek(today), endOfISOWeek(today)],
  thisMonth: today => [startOfMonth(today), endOfMonth(today)],
  nextMonth: today => [startOfMonth(addMonths(today, 1)), endOfMonth(addMonths(today, 1))],
  thisQuarter: today => [startOfQuarter(today), endOfQuarter(today)],
};

export function hasFilters(filters: BoardFilters): boolean {
  return filters.ownerId !== null || filters.closePeriod !== 'any';
}

export function buildFilterQuery(
  { ownerId, closePeriod }: BoardFilters,
  today: string,
  timeZone: string,
): ForecastQuery {
  const [from, to] = PERIOD_RANGES[closePeriod](toZonedDate(today, timeZone));
  return {
    ownerId: ownerId ?? undefined,
    closeFrom: from && formatIsoDate(from, timeZone),
    closeTo: to && formatIsoDate(to, timeZone),
  };
}
