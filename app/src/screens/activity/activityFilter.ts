import { parseISO, subDays } from 'date-fns';
import type { DayRange } from '../../components';
import { toDay } from '../../format';

export const recentSpans = ['1', '7', '30'] as const;

export type ActivityFilter = {
  recruiter?: string;
  period: (typeof recentSpans)[number] | DayRange;
};

/** Days are the agency's, so that managers in any time zone see the same totals. */
export function daysOf(
  period: ActivityFilter['period'],
  timeZone: string,
): DayRange {
  if (typeof period === 'object') {
    return period;
  }
  // Swedish dates are written YYYY-MM-DD.
  const to = new Date().toLocaleDateString('sv-SE', { timeZone });
  return { from: toDay(subDays(parseISO(to), Number(period) - 1)), to };
}
