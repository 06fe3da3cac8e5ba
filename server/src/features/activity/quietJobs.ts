import { daysUntilQuiet, type AnswerOf } from '@deskhand/core';
import { dayMs, timeAfter } from '../../clock';
import type { AgencyDb } from '../../db/agencyDb';

const mostListed = 50;

export async function listQuietJobs(
  db: AgencyDb,
  now: Date,
): Promise<AnswerOf<'listQuietJobs'>> {
  const openJobs = await db
    .selectFrom('jobs')
    .select(eb => [
      'id',
      'title',
      'clientName',
      'ownerId',
      eb.fn
        .coalesce(
          eb
            .selectFrom('activities')
            .select('at')
            .whereRef('jobId', '=', 'jobs.id')
            .orderBy('position', 'desc')
            .limit(1),
          'createdAt',
        )
        .as('lastActivityAt'),
    ])
    .where('deletedAt', 'is', null)
    .where('status', '=', 'open')
    .orderBy('lastActivityAt')
    .execute();
  const cutoff = timeAfter(now, -daysUntilQuiet * dayMs);
  const quiet = openJobs.filter(job => job.lastActivityAt <= cutoff);
  return { items: quiet.slice(0, mostListed), total: quiet.length };
}
