import { listUnkept, mergeDetails, type BodyOf } from '@deskhand/core';
import type { CandidateRow } from '../../db/tables/records';
import type { WriteTx } from '../../db/writeTx';
import { conflict, invalid } from '../../errors';
import { logActivity } from '../records/activityLog';
import { candidates } from '../candidates/repository';
import { saveAddresses } from '../records/addresses';
import { getRecord } from '../records/lookup';
import { transferOwnedRows, recountNotes } from './ownedRows';
import { mergeMail } from './mail';
import { dropRivalCards } from './sharedJobs';

export async function getBoth(
  tx: WriteTx,
  id: string,
  otherId: string,
): Promise<[CandidateRow, CandidateRow]> {
  const candidate = await getRecord(tx, 'candidate', id);
  const other = await getRecord(tx, 'candidate', otherId);
  if (id === otherId) {
    throw invalid('otherId', 'Choose two different candidates.');
  }
  if (candidate.id === other.id) {
    throw conflict('record_merged', 'These two have already been merged.');
  }
  return [candidate, other];
}

/** Leaves only a redirect, so that no list, export or purge can come across the duplicate. */
async function retire(
  tx: WriteTx,
  other: CandidateRow,
  survivorId: string,
): Promise<void> {
  const { id } = await candidates.change(tx, other, { deletedAt: tx.now });
  await saveAddresses(tx, 'candidate', { id });
  await tx.remove('candidates', id);
  await tx.insert('redirects', { id, targetId: survivorId, survivorId });
}

export async function mergeCandidates(
  tx: WriteTx,
  id: string,
  { otherId, take }: BodyOf<'mergeCandidates'>,
): Promise<CandidateRow> {
  const [before, other] = await getBoth(tx, id, otherId);
  const survivorId = before.id;
  // While both hold the addresses, saving them links no mail that somebody had unlinked.
  const after = await candidates.change(tx, before, {
    ...mergeDetails(before, other, take, tx.agency.country),
    updatedAt: tx.now,
  });
  const droppedCards = await dropRivalCards(tx, survivorId, other.id);
  const mail = await mergeMail(tx, survivorId, other.id);
  const belongings = await transferOwnedRows(tx, other, after);
  await retire(tx, other, survivorId);

  const activity = await logActivity(tx, {
    kind: 'record_merged',
    recordType: 'candidate',
    recordId: survivorId,
    detail: { changes: listUnkept([before, other], after) },
  });
  await tx.insert('merges', {
    id: other.id,
    survivorId,
    mergedAt: tx.now,
    mergedBy: tx.memberId,
    activityId: activity.id,
    other,
    before,
    after,
    belongings,
    droppedCards,
    mail,
  });
  return recountNotes(tx, after);
}
