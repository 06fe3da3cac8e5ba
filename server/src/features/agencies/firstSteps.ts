import type { AnswerOf } from '@deskhand/core';
import type { AgencyDb } from '../../db/agencyDb';

export async function getFirstSteps(
  db: AgencyDb,
): Promise<AnswerOf<'getFirstSteps'>> {
  const hasAny = async (table: 'candidates' | 'jobs'): Promise<boolean> =>
    Boolean(
      await db.selectFrom(table).select('id').limit(1).executeTakeFirst(),
    );
  const received = await db
    .selectFrom('emails')
    .select('id')
    .where('direction', '=', 'in')
    .limit(1)
    .executeTakeFirst();
  return {
    candidate: await hasAny('candidates'),
    job: await hasAny('jobs'),
    mail: Boolean(received),
    teammate: (await db.list('members')).length > 1,
  };
}
