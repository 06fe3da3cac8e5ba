import { blankCandidate, type BodyOf } from '@deskhand/core';
import type { Rows } from '../../db/tables';
import type { WriteTx } from '../../db/writeTx';
import { withStoredPhones } from '../records/addresses';
import { getRecord } from '../records/lookup';
import type { Edited } from '../records/recordKeeper';
import { refuseDuplicate } from './duplicates';
import { candidates } from './keeper';
import { keepResumeVersion } from './resumes';

export async function createCandidate(
  tx: WriteTx,
  { allowDuplicate, sourceEmailId, ...fields }: BodyOf<'createCandidate'>,
): Promise<Rows['candidates']> {
  const candidate = await candidates.create(
    tx,
    { ...blankCandidate, ...withStoredPhones(tx, fields), noteCount: 0 },
    { tally: 'candidatesAdded' },
  );
  if (!allowDuplicate) {
    await refuseDuplicate(tx, candidate, undefined);
  }
  await keepResumeVersion(tx, candidate);
  return candidate;
}

export async function updateCandidate(
  tx: WriteTx,
  id: string,
  { allowDuplicate, sourceEmailId, ...patch }: BodyOf<'updateCandidate'>,
): Promise<Edited<'candidate'>> {
  const before = await getRecord(tx, 'candidate', id);
  const candidate = await candidates.edit(
    tx,
    before,
    withStoredPhones(tx, patch),
  );
  if (!allowDuplicate) {
    await refuseDuplicate(tx, candidate, before);
  }
  await keepResumeVersion(tx, candidate, before);
  return candidate;
}
