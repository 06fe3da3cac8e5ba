import { gapsFor, jobBoards } from '@deskhand/core';
import type { AgencyDb } from '../../db/agencyDb';
import type { Result } from '../../http/handlers';
import { listJobsIn } from './adverts';
import { getFeedSettings } from './settings';

export async function showOverview(
  db: AgencyDb,
): Promise<Result<'getFeedOverview'>> {
  const onBoards = await listJobsIn(db, 'postToBoards');
  const reads = await db.list('boardReads');
  const webhooks = await db.list('webhooks');
  return {
    settings: await getFeedSettings(db),
    websiteJobCount: (await listJobsIn(db, 'publishToWebsite')).length,
    boardJobCount: onBoards.length,
    boards: jobBoards.map(board => ({
      board,
      lastReadAt: reads.find(({ id }) => id === board)?.at ?? null,
      incomplete: onBoards
        .map(job => ({ ...job, gaps: gapsFor(board, job, db.agency.country) }))
        .filter(({ gaps }) => gaps.length > 0),
    })),
    webhooks: webhooks.sort((a, b) => a.createdAt.localeCompare(b.createdAt)),
  };
}
