import {
  maxResumeBytes,
  resumeTooLarge,
  reviewThreshold,
} from '@deskhand/core';
import type { WriteTx } from '../../db/writeTx';
import type { ResumeDetails } from '../../resumes';
import { getConfidentFields } from '../candidates/confidentFields';
import { candidates } from '../candidates/repository';
import { keepResumeVersion } from '../candidates/resumes';
import type { FileRow, StoredFile } from '../files/service';
import { addNewResume } from '../inbox/newResumes';
import {
  addressesOf,
  listHolders,
  withStoredPhones,
} from '../records/addresses';
import type { Batch, Outcome } from './batches';
import { couldBeResume } from './resumeSources';

export function findRejection(file: StoredFile): string | undefined {
  if (couldBeResume(file)) {
    return undefined;
  }
  return file.size > maxResumeBytes
    ? resumeTooLarge
    : "This isn't a PDF or Word file.";
}

function isConfident({ fields }: ResumeDetails): boolean {
  const { firstName, lastName, email, phone } = fields;
  return [firstName, lastName, email ?? phone, phone ?? email].every(
    found => found && found.confidence >= reviewThreshold,
  );
}

async function isKnown(tx: WriteTx, resume: ResumeDetails): Promise<boolean> {
  const holders = await listHolders(tx, addressesOf(tx, resume));
  const known = await tx.findMany(
    'candidates',
    holders.map(holder => holder.recordId),
  );
  return known.some(candidate => !candidate.deletedAt);
}

export async function saveResume(
  { tx, records, waitingFileIds }: Batch,
  file: FileRow,
): Promise<Outcome> {
  if (file.candidateId) {
    return 'skipped';
  }
  const { resume } = (await tx.find('fileTexts', file.id)) ?? {};
  if (
    !resume ||
    !file.isResume ||
    !isConfident(resume) ||
    (await isKnown(tx, resume))
  ) {
    await addNewResume(tx, file, null);
    waitingFileIds.push(file.id);
    return 'waiting';
  }
  const { id } = await candidates.createUnlogged(tx, {
    ...withStoredPhones(tx, getConfidentFields(resume)),
    resumeFileId: file.id,
    noteCount: 0,
  });
  await keepResumeVersion(tx, id, file.id);
  records.push({ type: 'candidate', id, noteIds: [] });
  return 'created';
}
