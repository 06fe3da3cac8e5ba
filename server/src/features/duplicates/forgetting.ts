import type { WriteTx } from '../../db/writeTx';
import { restoreCutoff } from '../records/deletions';

/** Forgets every record that was merged into a candidate, and whom they were told apart from. */
export async function forgetDuplicatesOf(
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
    await forgetDuplicatesOf(tx, id);
  }
}

/** Drops what Undo needed, once it is too late for it. Old links go on working. */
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
