import {
  blankCandidate,
  checkPerson,
  type BodyOf,
  type ParamsOf,
} from '@deskhand/core';
import type { Rows } from '../../db/tables';
import type { WriteTx } from '../../db/writeTx';
import { refuseIfAny } from '../../errors';
import { logActivity } from '../records/activityLog';
import { linkSourceEmail } from '../inbox/linking';
import { withStoredPhones } from '../records/addresses';
import { getRecord } from '../records/lookup';
import type { Edited } from '../records/recordRepository';
import { fireCandidateCreated } from '../triggers/events';
import { refuseDuplicate } from './duplicates';
import { candidates } from './repository';
import { allowForMerges } from './lateEdits';
import { dropResumeVersion, keepResumeVersion } from './resumes';

export async function createCandidate(
  tx: WriteTx,
  { allowDuplicate, sourceEmailId, ...typed }: BodyOf<'createCandidate'>,
): Promise<Rows['candidates']> {
  const fields = { ...blankCandidate, ...withStoredPhones(tx, typed) };
  refuseIfAny(checkPerson(fields));
  if (!allowDuplicate) {
    await refuseDuplicate(tx, fields);
  }
  const candidate = await candidates.create(
    tx,
    { ...fields, noteCount: 0 },
    { tally: 'candidatesAdded' },
  );
  if (fields.resumeFileId) {
    const added = await keepResumeVersion(
      tx,
      candidate.id,
      fields.resumeFileId,
    );
    await logActivity(tx, added);
  }
  await linkSourceEmail(tx, sourceEmailId, 'candidate', candidate.id);
  await fireCandidateCreated(tx, candidate);
  return candidate;
}

export async function updateCandidate(
  tx: WriteTx,
  id: string,
  { allowDuplicate, sourceEmailId, ...typed }: BodyOf<'updateCandidate'>,
): Promise<Edited<'candidate'>> {
  const before = await getRecord(tx, 'candidate', id);
  const patch = await allowForMerges(
    tx,
    before,
    id,
    withStoredPhones(tx, typed),
  );
  if (!allowDuplicate) {
    await refuseDuplicate(tx, patch, before);
  }
  // Kept even if a teammate's later resume stays current, so that this one is not lost.
  const resumeAdded =
    patch.resumeFileId && patch.resumeFileId !== before.resumeFileId
      ? await keepResumeVersion(tx, before.id, patch.resumeFileId)
      : undefined;
  const nothingElse = Object.keys(patch).length === 1;
  const candidate = await candidates.edit(
    tx,
    before,
    patch,
    nothingElse ? resumeAdded : undefined,
  );
  if (resumeAdded && !nothingElse) {
    await logActivity(tx, resumeAdded);
  }
  await linkSourceEmail(tx, sourceEmailId, 'candidate', before.id);
  return candidate;
}

export async function removeResume(
  tx: WriteTx,
  { id, fileId }: ParamsOf<'removeResume'>,
): Promise<Rows['candidates']> {
  const before = await getRecord(tx, 'candidate', id);
  const [current] = await dropResumeVersion(tx, before, fileId);
  return candidates.change(tx, before, { resumeFileId: current?.id ?? null });
}
