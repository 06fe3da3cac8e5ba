import { parseISO, subDays } from 'date-fns';
import type { DayRange } from '../../components';
import { formatDate, toDay } from '../../format';

export const recentSpans = ['1', '7', '30'] as const;

export type ActivityFilter = {
  recruiter?: string;
  period: (typeof recentSpans)[number] | DayRange;
};

/** Days are the agency's, so that managers in any time zone see the same totals. */
export function lastDays(count: number, timeZone: string): DayRange {
  // Swedish dates are written YYYY-MM-DD.
  const to = new Date().toLocaleDateString('sv-SE', { timeZone });
  return { from: toDay(subDays(parseISO(to), count - 1)), to };
}

export function daysOf(
  period: ActivityFilter['period'],
  timeZone: string,
): DayRange {
  return typeof period === 'object'
    ? period
    : lastDays(Number(period), timeZone);
}

export function formatDays({ from, to }: DayRange): string {
  return from === to
    ? formatDate(from)
    : `${formatDate(from)} – ${formatDate(to)}`;
}
