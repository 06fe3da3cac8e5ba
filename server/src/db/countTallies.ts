import type { Tally } from '@deskhand/core';
import type { AgencyDb } from './agencyDb';
import { internals } from './internals';
import { prepared } from './prepared';

export type TallyRow = {
  memberId: string | null;
  tally: Tally | null;
  count: number;
};

const selectCounts = prepared(
  (
    db,
    { agencyId, start, end }: Record<'agencyId' | 'start' | 'end', string>,
  ) =>
    db
      .selectFrom('activities')
      .select(eb => ['memberId', 'tally', eb.fn.countAll<number>().as('count')])
      .where('agencyId', '=', agencyId)
      .where('position', '>=', start)
      .where('position', '<', end)
      .where('tally', 'is not', null)
      .groupBy(['memberId', 'tally']),
);

/** Each member's counted entries from `start` until just before `end`. A chart asks once for each day. */
export function countTallies(
  db: AgencyDb,
  { start = '', end = '9999' }: { start?: string; end?: string },
): Promise<TallyRow[]> {
  return selectCounts(db[internals].executor, {
    agencyId: db.agency.id,
    start,
    end,
  });
}
