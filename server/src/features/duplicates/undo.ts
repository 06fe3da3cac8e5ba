import {
  checkPerson,
  daysToRestore,
  fullName,
  unmergeDetails,
} from '@deskhand/core';
import type { AgencyDb } from '../../db/agencyDb';
import type { Rows } from '../../db/tables';
import type { CandidateRow } from '../../db/tables/records';
import type { WriteTx } from '../../db/writeTx';
import { conflict } from '../../errors';
import type { Result } from '../../http/handlers';
import { logActivity } from '../records/activityLog';
import { candidates } from '../candidates/repository';
import { daysLeftToRestore, restoreCutoff } from '../records/deletions';
import { getRecord } from '../records/lookup';
import { transferOwnedRows, recountNotes, type OwnedRow } from './ownedRows';
import { splitMail } from './mail';
import { restoreDroppedCards } from './sharedJobs';

type Merge = Rows['merges'];

/** Each merge builds on the one before, so they are undone latest first. */
async function findLatestMerge(
  db: AgencyDb,
  survivorId: string,
  now: Date | string,
): Promise<Merge | undefined> {
  return (await db.list('merges', { survivorId }))
    .filter(merge => merge.mergedAt > restoreCutoff(now))
    .sort((a, b) => b.after.version - a.after.version)[0];
}

export async function showLatestMerge(
  db: AgencyDb,
  id: string,
  now: Date,
): Promise<Result<'getLatestMerge'>> {
  const survivor = await getRecord(db, 'candidate', id);
  const merge = await findLatestMerge(db, survivor.id, now);
  return {
    merge: merge
      ? {
          otherId: merge.id,
          otherName: fullName(merge.other),
          mergedBy: merge.mergedBy,
          daysLeft: daysLeftToRestore(merge.mergedAt, now),
        }
      : null,
  };
}

/** Since the merge, an earlier owner may have left and an earlier resume been removed. */
async function referencesLeft(
  db: AgencyDb,
  { ownerId, resumeFileId }: CandidateRow,
  survivor: CandidateRow,
): Promise<Pick<CandidateRow, 'ownerId' | 'resumeFileId'>> {
  const owner = await db.find('members', ownerId);
  const resume = await db.find('files', resumeFileId ?? '');
  return {
    ownerId: owner?.status === 'active' ? ownerId : survivor.ownerId,
    resumeFileId: resume?.candidateId ? resume.id : null,
  };
}

async function reviveOther(
  tx: WriteTx,
  survivor: CandidateRow,
  { other }: Merge,
): Promise<CandidateRow> {
  const retired = await tx.insert('candidates', {
    ...other,
    deletedAt: tx.now,
  });
  return candidates.change(tx, retired, {
    ...(await referencesLeft(tx, other, survivor)),
    deletedAt: null,
  });
}

async function revertSurvivor(
  tx: WriteTx,
  survivor: CandidateRow,
  merge: Merge,
): Promise<CandidateRow> {
  const changes = unmergeDetails(survivor, merge, tx.agency.country);
  const reverted = { ...survivor, ...changes };
  if (Object.keys(checkPerson(reverted)).length > 0) {
    throw conflict(
      'cannot_undo',
      `First give ${fullName(survivor)} a name and an email or phone of their own.`,
    );
  }
  return candidates.change(tx, survivor, {
    ...changes,
    ...(await referencesLeft(tx, reverted, survivor)),
    updatedAt: tx.now,
  });
}

/** What came with the other, and the history that their cards have gathered since. */
function belongsToOther({ belongings }: Merge): (row: OwnedRow) => boolean {
  const ids = new Set(belongings);
  return row =>
    ids.has(row.id) ||
    ('detail' in row && ids.has(row.detail.applicationId ?? ''));
}

async function closeMerge(tx: WriteTx, merge: Merge): Promise<void> {
  await tx.remove('merges', merge.id);
  await tx.remove('redirects', merge.id);
  // The values that were not chosen are another person's again.
  for (const entry of await tx.findMany('activities', [merge.activityId])) {
    await tx.update('activities', entry, { detail: {} });
  }
  for (const recordId of [merge.id, merge.survivorId]) {
    await logActivity(tx, {
      kind: 'merge_undone',
      recordType: 'candidate',
      recordId,
    });
  }
}

export async function undoMerge(
  tx: WriteTx,
  id: string,
  otherId: string,
): Promise<Result<'undoMerge'>> {
  const merged = await getRecord(tx, 'candidate', id);
  await getRecord(tx, 'candidate', otherId);
  const merge = await findLatestMerge(tx, merged.id, tx.now);
  if (merge?.id !== otherId) {
    throw conflict(
      'cannot_undo',
      `Only a candidate's latest merge can be undone, within ${daysToRestore} days.`,
    );
  }
  const other = await reviveOther(tx, merged, merge);
  const survivor = await revertSurvivor(tx, merged, merge);
  await transferOwnedRows(tx, survivor, other, belongsToOther(merge));
  await restoreDroppedCards(tx, merge);
  await splitMail(tx, survivor, other, merge.mail);
  await closeMerge(tx, merge);
  return {
    candidate: await recountNotes(tx, survivor),
    other: await recountNotes(tx, other),
  };
}
