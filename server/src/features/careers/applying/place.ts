import { fullName, jobReference, takesCandidates } from '@deskhand/core';
import type { Rows } from '../../../db/tables';
import type { WriteTx } from '../../../db/writeTx';
import type { ResumeDetails } from '../../../resumes';
import { logActivity } from '../../records/activityLog';
import { getConfidentFields } from '../../candidates/confidentFields';
import { candidates } from '../../candidates/repository';
import { keepResumeVersion } from '../../candidates/resumes';
import type { FileRow } from '../../files/service';
import { addEmail } from '../../inbox/emails';
import { awaitReview } from '../../inbox/tasks';
import { addNote } from '../../notes/service';
import { addToJob } from '../../pipeline/service';
import {
  addressesOf,
  listHolders,
  withStoredPhones,
} from '../../records/addresses';
import { withTypedDetails } from './details';
import { describeSubmission, type Submission } from './submission';

type Owner = Rows['members'];

async function addToPipeline(
  tx: WriteTx,
  submission: Submission,
  details: ResumeDetails,
  owner: Owner,
): Promise<void> {
  const { job, fileId } = submission;
  const { id } = await candidates.create(tx, {
    ...getConfidentFields(details),
    source: 'Website',
    resumeFileId: fileId,
    ownerId: owner.id,
    noteCount: 0,
  });
  await logActivity(tx, await keepResumeVersion(tx, id, fileId));
  await addToJob(tx, { jobId: job.id, candidateId: id });
  await addNote(tx, null, {
    recordType: 'candidate',
    recordId: id,
    mentions: [owner.id],
    body: describeSubmission(
      `@${owner.name} New application for ${job.title}, from the website.`,
      submission,
    ),
  });
}

/** As a message in the inbox, it is reviewed, answered, exported and erased like any mailed resume. */
async function leaveForReview(
  tx: WriteTx,
  submission: Submission,
  file: FileRow,
  owner: Owner | undefined,
): Promise<void> {
  const { applicant, job } = submission;
  const details = [fullName(applicant), applicant.email, applicant.phone];
  const email = await addEmail(tx, {
    id: file.id,
    direction: 'in',
    status: 'received',
    from: applicant.email.toLowerCase(),
    fromName: fullName(applicant),
    subject: `Website application: ${job.title} (${jobReference(job)})`,
    bodyText: describeSubmission(
      details.filter(Boolean).join('\n'),
      submission,
    ),
    attachmentIds: [file.id],
    to: [],
    cc: [],
    references: [],
    replyTo: null,
    providerId: null,
    automaticKind: null,
    decoded: 'fully',
    failure: null,
    authorId: null,
  });
  await awaitReview(tx, email, file);
  if (owner) {
    // It names nobody, since a job's notes outlast the erasure of a person.
    await addNote(tx, null, {
      recordType: 'job',
      recordId: job.id,
      mentions: [owner.id],
      body: `@${owner.name} An application from the website is waiting in New resumes.`,
    });
  }
}

/** Nobody, if the job stopped taking candidates while the resume was being read. */
async function findOwner(
  tx: WriteTx,
  jobId: string,
): Promise<Owner | undefined> {
  const job = await tx.find('jobs', jobId);
  if (!job || job.deletedAt || !takesCandidates(job.status)) {
    return undefined;
  }
  const [owner] = await tx.list('members', {
    id: job.ownerId,
    status: 'active',
  });
  return owner;
}

/** A stranger with a readable resume gets a card. Anyone else needs a recruiter's eye, as a visitor may change no record. */
export async function placeApplicant(
  tx: WriteTx,
  submission: Submission,
  file: FileRow,
): Promise<void> {
  const placedAlready = file.candidateId || (await tx.find('emails', file.id));
  if (placedAlready) {
    return;
  }
  const reading = await tx.find('fileTexts', file.id);
  const applicant = withStoredPhones(tx, submission.applicant);
  const read = reading && withStoredPhones(tx, reading.resume);
  const resume = withTypedDetails(applicant, read);
  const owner = await findOwner(tx, submission.job.id);
  const matches = await listHolders(tx, [
    ...addressesOf(tx, applicant),
    ...addressesOf(tx, read ?? {}),
  ]);
  if (reading && owner && matches.length === 0) {
    return addToPipeline(tx, submission, resume, owner);
  }
  // The review form starts from the file's reading, so that is where the typed details go.
  await (reading
    ? tx.update('fileTexts', reading, { resume })
    : tx.insert('fileTexts', { id: file.id, text: '', resume }));
  await leaveForReview(tx, submission, file, owner);
}
