import { daysToRestore, type RecordType } from '@deskhand/core';
import { dayMs, timeAfter } from '../../clock';
import type { Rows } from '../../db/tables';
import type { WriteTx } from '../../db/writeTx';

/** What was deleted after this time can be restored; the rest awaits the purge. */
export function restoreCutoff(now: Date | string): string {
  return timeAfter(now, -daysToRestore * dayMs);
}

export function daysLeftToRestore(since: string, now: Date): number {
  return Math.ceil(
    (Date.parse(since) - Date.parse(restoreCutoff(now))) / dayMs,
  );
}

export async function addDeletion(
  tx: WriteTx,
  deletion: Pick<Rows['deletions'], 'recordType' | 'recordId' | 'withClientId'>,
): Promise<void> {
  await tx.insert('deletions', {
    ...deletion,
    deletedAt: tx.now,
    deletedBy: tx.memberId,
  });
}

export async function removeDeletion(
  tx: WriteTx,
  recordType: RecordType,
  recordId: string,
): Promise<void> {
  for (const { id } of await tx.list('deletions', { recordId, recordType })) {
    await tx.remove('deletions', id);
  }
}
