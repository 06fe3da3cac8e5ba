import { TZDate } from '@date-fns/tz';
import { dayMs, timeAfter } from '../../clock';
import { invalid } from '../../errors';

/** From `start` up to, but not including, `end`. */
export type Period = { start?: string; end?: string };
export type Day = Required<Period> & { day: string };

const maxChartedDays = 92;

const isDay = (value: string): boolean => value.length === 'YYYY-MM-DD'.length;
const dayAfter = (day: string): string => timeAfter(day, dayMs).slice(0, 10);

function startOf(day: string, timeZone: string): string {
  const date = new Date(day);
  const midnight = new TZDate(
    date.getUTCFullYear(),
    date.getUTCMonth(),
    date.getUTCDate(),
    timeZone,
  );
  return new Date(midnight.getTime()).toISOString();
}

/** Both ends count, and a day runs midnight to midnight in the agency's time zone. */
export function readPeriod(
  from: string | undefined,
  to: string | undefined,
  timeZone: string,
): Period {
  const start =
    from && (isDay(from) ? startOf(from, timeZone) : timeAfter(from, 0));
  // Past the year 9999, times no longer sort as text.
  const last = to && to < '9999' ? to : undefined;
  const end =
    last &&
    (isDay(last) ? startOf(dayAfter(last), timeZone) : timeAfter(last, 1));
  if (start && end && end <= start) {
    throw invalid('to', "The end can't be before the start");
  }
  return { start, end };
}

/** Each day of a range that is given in days and is short enough to chart. */
export function listDays(
  from: string | undefined,
  to: string | undefined,
  timeZone: string,
): Day[] {
  if (
    !from ||
    !to ||
    !isDay(from) ||
    !isDay(to) ||
    to >= '9999' ||
    Date.parse(to) - Date.parse(from) >= maxChartedDays * dayMs
  ) {
    return [];
  }
  const days: Day[] = [];
  for (let day = from; day <= to; day = dayAfter(day)) {
    days.push({
      day,
      start: days.at(-1)?.end ?? startOf(day, timeZone),
      end: startOf(dayAfter(day), timeZone),
    });
  }
  return days;
}

/** As many days again, ending on the eve of a range that is given in days. */
export function daysBefore(
  from = '',
  to = '',
): { from: string; to: string } | undefined {
  const lengthMs = Date.parse(to) - Date.parse(from) + dayMs;
  if (!isDay(from) || !isDay(to) || Date.parse(from) < lengthMs) {
    return undefined;
  }
  return {
    from: timeAfter(from, -lengthMs).slice(0, 10),
    to: timeAfter(from, -dayMs).slice(0, 10),
  };
}
