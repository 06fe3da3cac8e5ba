import type { RecordType } from '@deskhand/core';
import type { WriteTx } from '../../db/writeTx';
import { purgeActivities } from '../activity/purge';
import { purgeMergedRecords } from '../duplicates/purge';
import { purgeRecordFiles } from '../files/purge';
import { purgeRecordMail } from '../inbox/purge';
import { eraseInterviews } from '../interviews/erasure';
import { purgeNotes } from '../records/recordNotes';
import { purgeCards } from '../pipeline/purge';
import { saveAddresses } from '../records/addresses';
import { removeDeletion } from '../records/deletions';
import { tableOf } from '../records/lookup';
import { eraseSubmissions } from '../outgoing/submissions';
import { purgeFirings } from '../triggers/log';
import { leaveForScrub } from './scrub';

async function purgeRecord(
  tx: WriteTx,
  type: RecordType,
  id: string,
): Promise<void> {
  if (type === 'candidate' || type === 'contact') {
    await purgeRecordMail(tx, id);
    await saveAddresses(tx, type, { id, email: null, phone: null });
  }
  if (type === 'candidate') {
    await purgeMergedRecords(tx, id);
    await purgeRecordFiles(tx, id);
    await purgeFirings(tx, id);
    await eraseSubmissions(tx, id);
    await eraseInterviews(tx, id);
    await purgeCards(tx, { candidateId: id });
  }
  if (type === 'job') {
    await purgeCards(tx, { jobId: id });
  }
  await purgeNotes(tx, id);
  await purgeActivities(tx, type, id);
  await removeDeletion(tx, type, id);
  await tx.remove(tableOf(type), id);
}

/** Permanently deletes soft-deleted records and their dependent rows. `scrubTraces` must run afterwards. */
export async function purgeRecords(
  tx: WriteTx,
  type: RecordType,
  ids: string[],
): Promise<void> {
  for (const id of ids) {
    await purgeRecord(tx, type, id);
  }
  await leaveForScrub(tx);
}
