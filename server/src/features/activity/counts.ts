import {
  tallies,
  type ActivityTotals,
  type FeedFilter,
  type Tally,
} from '@deskhand/core';
import type { AgencyDb } from '../../db/agencyDb';
import { countTallies, type TallyRow } from '../../db/countTallies';
import { listDays, readPeriod, type Period } from './period';
import { marksOf } from './queries';

function total(rows: TallyRow[]): Record<Tally, number> {
  const sumOf = (marks: (Tally | null)[]): number =>
    rows.reduce(
      (sum, row) => (marks.includes(row.tally) ? sum + row.count : sum),
      0,
    );
  return Object.fromEntries(
    tallies.map(tally => [tally, sumOf(marksOf(tally))]),
  ) as Record<Tally, number>;
}

/** Counts go to whoever acted. Someone who has left is listed only where they did something. */
export async function countActivity(
  db: AgencyDb,
  { from, to, recruiter }: FeedFilter,
): Promise<ActivityTotals> {
  const { timeZone } = db.agency;
  const countIn = async (period: Period): Promise<TallyRow[]> =>
    (await countTallies(db, period)).filter(
      ({ memberId }) => !recruiter || memberId === recruiter,
    );
  const days = await Promise.all(
    listDays(from, to, timeZone).map(async day => ({
      day: day.day,
      rows: await countIn(day),
    })),
  );
  const rows =
    days.length > 0
      ? days.flatMap(day => day.rows)
      : await countIn(readPeriod(from, to, timeZone));
  const members = await db.list('members', recruiter ? { id: recruiter } : {});
  return {
    counts: members.flatMap(({ id, status }) => {
      const own = rows.filter(row => row.memberId === id);
      return status === 'active' || own.length > 0
        ? [{ memberId: id, ...total(own) }]
        : [];
    }),
    days: days.map(day => ({ day: day.day, ...total(day.rows) })),
  };
}
