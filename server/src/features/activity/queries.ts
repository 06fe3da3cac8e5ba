import type { Tally } from '@deskhand/core';
import type { SelectQueryBuilder } from 'kysely';
import type { AgencyDb } from '../../db/agencyDb';
import type { AgencySchema } from '../../db/tables';
import type { Period } from './period';

/** The marks of the entries behind a count: a placement is a stage move too. */
export function marksOf(tally: Tally): Tally[] {
  return tally === 'stageMoves' ? ['stageMoves', 'placements'] : [tally];
}

export function activitiesIn(
  db: AgencyDb,
  { start, end }: Period,
  memberId: string | undefined,
): SelectQueryBuilder<AgencySchema, 'activities', object> {
  let query = db.selectFrom('activities');
  if (start) {
    query = query.where('position', '>=', start);
  }
  if (end) {
    query = query.where('position', '<', end);
  }
  return memberId ? query.where('memberId', '=', memberId) : query;
}
