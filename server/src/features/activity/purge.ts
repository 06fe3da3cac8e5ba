import type { RecordType } from '@deskhand/core';
import type { WriteTx } from '../../db/writeTx';

/** Anonymises the entries that count towards a member's totals, and deletes the rest. */
export async function purgeActivities(
  tx: WriteTx,
  recordType: RecordType,
  recordId: string,
): Promise<void> {
  for (const entry of await tx.list('activities', { recordId, recordType })) {
    const { stageId, stageName } = entry.detail;
    await (entry.tally
      ? tx.update('activities', entry, {
          recordId: null,
          detail: { stageId, stageName },
        })
      : tx.remove('activities', entry.id));
  }
  if (recordType === 'job') {
    for (const entry of await tx.list('activities', { jobId: recordId })) {
      await (entry.tally
        ? tx.update('activities', entry, { jobId: null })
        : tx.remove('activities', entry.id));
    }
  }
}
