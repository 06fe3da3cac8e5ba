import type { RecordType } from '@deskhand/core';
import type { WriteTx } from '../../db/writeTx';
import { forgetActivities } from '../activity/forgetting';
import { forgetDuplicatesOf } from '../duplicates/forgetting';
import { forgetFilesOf } from '../files/forget';
import { forgetMailOf } from '../inbox/forgetting';
import { eraseInterviews } from '../interviews/erasure';
import { forgetNotes } from '../notes/recordNotes';
import { forgetCards } from '../pipeline/forgetting';
import { saveAddresses } from '../records/addresses';
import { removeDeletion } from '../records/deletions';
import { tableOf } from '../records/lookup';
import { eraseSubmissions } from '../shortlists/submissions';
import { forgetFirings } from '../triggers/log';
import { leaveForScrub } from './scrub';

async function forgetRecord(
  tx: WriteTx,
  type: RecordType,
  id: string,
): Promise<void> {
  if (type === 'candidate' || type === 'contact') {
    await forgetMailOf(tx, id);
    await saveAddresses(tx, type, { id, email: null, phone: null });
  }
  if (type === 'candidate') {
    await forgetDuplicatesOf(tx, id);
    await forgetFilesOf(tx, id);
    await forgetFirings(tx, id);
    await eraseSubmissions(tx, id);
    await eraseInterviews(tx, id);
    await forgetCards(tx, { candidateId: id });
  }
  if (type === 'job') {
    await forgetCards(tx, { jobId: id });
  }
  await forgetNotes(tx, id);
  await forgetActivities(tx, type, id);
  await removeDeletion(tx, type, id);
  await tx.remove(tableOf(type), id);
}

/** Removes deleted records for good, with everything that hangs on them. A scrub must follow. */
export async function forgetRecords(
  tx: WriteTx,
  type: RecordType,
  ids: string[],
): Promise<void> {
  for (const id of ids) {
    await forgetRecord(tx, type, id);
  }
  await leaveForScrub(tx);
}
