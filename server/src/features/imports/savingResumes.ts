import {
  blankCandidate,
  candidatePatchSchema,
  maxResumeBytes,
  resumeTooLarge,
  reviewThreshold,
  type ParsedFieldName,
} from '@deskhand/core';
import type { WriteTx } from '../../db/writeTx';
import type { ResumeDetails } from '../../resumes';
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

/** Leaves out what a review would show in amber, since nobody will check it. */
function sureFields(
  resume: ResumeDetails,
): ReturnType<typeof candidatePatchSchema.parse> {
  const sure = Object.entries(resume.fields)
    .filter(([, { confidence }]) => confidence >= reviewThreshold)
    .map(([field]) => [field, resume[field as ParsedFieldName]]);
  return candidatePatchSchema.parse(Object.fromEntries(sure));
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
    ...blankCandidate,
    ...withStoredPhones(tx, sureFields(resume)),
    resumeFileId: file.id,
    noteCount: 0,
  });
  await keepResumeVersion(tx, id, file.id);
  records.push({ type: 'candidate', id, noteIds: [] });
  return 'created';
}
