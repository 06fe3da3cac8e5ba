import type { WriteTx } from '../../db/writeTx';
import { restoreCutoff } from '../records/deletions';

/** Purges the records merged into a candidate, and the candidate's not-a-duplicate pairs. */
export async function purgeMergedRecords(
  tx: WriteTx,
  candidateId: string,
): Promise<void> {
  for (const side of ['firstId', 'secondId']) {
    for (const mark of await tx.list('differentPeople', {
      [side]: candidateId,
    })) {
      await tx.remove('differentPeople', mark.id);
    }
  }
  for (const { id } of await tx.list('redirects', {
    survivorId: candidateId,
  })) {
    await tx.remove('redirects', id);
    await tx.remove('merges', id);
    await purgeMergedRecords(tx, id);
  }
}

/** Deletes the undo data of expired merges. Merged ids still resolve. */
export async function expireMerges(tx: WriteTx): Promise<void> {
  const expired = await tx
    .selectFrom('merges')
    .select('id')
    .where('mergedAt', '<=', restoreCutoff(tx.now))
    .execute();
  for (const { id } of expired) {
    await tx.remove('merges', id);
  }
}
