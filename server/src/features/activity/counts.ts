import type { AnswerOf, QueryOf, Tally } from '@deskhand/core';
import type { AgencyDb } from '../../db/agencyDb';
import { listDays, type Period } from './period';
import { countTallies, type TallyRow } from './queries';

function total(rows: TallyRow[]): Record<Tally, number> {
  const totals = { emailsSent: 0, candidatesAdded: 0, stageMoves: 0, notes: 0 };
  for (const { tally, count } of rows) {
    if (tally) {
      totals[tally] += count;
    }
  }
  return totals;
}

/** Counts go to whoever acted. Someone who has left is listed only where they did something. */
export async function countActivity(
  db: AgencyDb,
  period: Period,
  { from, to, recruiter }: QueryOf<'listActivity'>,
): Promise<Pick<AnswerOf<'listActivity'>, 'counts' | 'days'>> {
  const days = await Promise.all(
    listDays(from, to, db.agency.timeZone).map(async day => ({
      day: day.day,
      rows: await countTallies(db, day, recruiter),
    })),
  );
  const rows =
    days.length > 0
      ? days.flatMap(day => day.rows)
      : await countTallies(db, period, recruiter);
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
