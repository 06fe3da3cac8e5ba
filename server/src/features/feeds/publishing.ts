import { isDeepStrictEqual } from 'node:util';
import { hasPublicPage, isListed, type Outlet } from '@deskhand/core';
import type { Rows } from '../../db/tables';
import type { WriteTx } from '../../db/writeTx';
import { newFeedToken } from '../../crypto/randomCode';
import { listJobsIn, publicContentOf } from './adverts';
import { saveFeedSettings } from './settings';
import { announce, type JobEvent } from './webhooks/tasks';

/** Keeps pages, feeds and webhooks in step with a job that was just saved. */
export async function republishJob(
  tx: WriteTx,
  job: Rows['jobs'],
  before: Rows['jobs'] | undefined,
): Promise<void> {
  function changeIn(outlet: Outlet): JobEvent | null {
    const [was, is] = [before, job].map(state =>
      state && isListed(state, outlet) ? publicContentOf(tx, state) : null,
    );
    if (isDeepStrictEqual(was, is)) {
      return null;
    }
    return was ? (is ? 'job.updated' : 'job.withdrawn') : 'job.published';
  }

  const onBoards = changeIn('postToBoards');
  if (!onBoards && !changeIn('publishToWebsite')) {
    return;
  }
  if (hasPublicPage(job) && !(await tx.find('publications', job.id))) {
    await tx.insert('publications', { id: job.id, at: tx.now });
  }
  // The new version of the settings is what voids ready-made pages, in every server process.
  await saveFeedSettings(tx, {});
  if (onBoards) {
    await announce(tx, onBoards, job.id);
  }
}

/** Every job's page moves, which webhooks have to hear. */
export async function replaceFeedToken(tx: WriteTx): Promise<void> {
  await tx.updateAgency({ feedToken: newFeedToken() });
  for (const { id } of await listJobsIn(tx, 'postToBoards')) {
    await announce(tx, 'job.updated', id);
  }
}
