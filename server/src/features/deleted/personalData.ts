import {
  candidateSchema,
  contactSchema,
  type EmailMessage,
  type PersonType,
} from '@deskhand/core';
import type { AgencyDb } from '../../db/agencyDb';
import { asFileName } from '../../files/zipStream';
import type { FileRow } from '../files/service';
import { listMailOf } from '../inbox/queries';
import { addressesOf } from '../records/addresses';
import type { RecordRow } from '../records/lookup';

/** JSON documents by name, in which people, jobs and stages are named rather than given as ids. */
type PersonalData = { documents: Record<string, unknown>; files: FileRow[] };

type Names = (id: string | null) => string | null;

const schemas = { candidate: candidateSchema, contact: contactSchema };

/** The file's path in the export. `id` distinguishes files with the same `name`. */
export function getExportPath({
  id,
  name,
}: Pick<FileRow, 'id' | 'name'>): string {
  return `files/${id.slice(0, 8)}-${asFileName(name)}`;
}

async function readNames(
  db: AgencyDb,
  inJobs: { jobId: string | null }[],
): Promise<Names> {
  const jobIds = new Set(inJobs.flatMap(({ jobId }) => jobId ?? []));
  const named = [
    ...(await db.list('members')),
    ...(await db.list('stages')),
    ...(await db.findMany('jobs', jobIds)).map(({ id, title }) => ({
      id,
      name: title,
    })),
  ];
  const names = new Map(named.map(({ id, name }) => [id, name]));
  return id => names.get(id ?? '') ?? null;
}

/** Their resumes and attachments, but not the resumes of others that came in the same mail. */
async function listOwnFiles(
  db: AgencyDb,
  person: RecordRow<PersonType>,
  emails: Pick<EmailMessage, 'from' | 'to' | 'attachmentIds'>[],
): Promise<FileRow[]> {
  const addresses = addressesOf(db, person);
  const ownMail = emails.filter(({ from, to }) =>
    [from, ...to].some(address => addresses.includes(address)),
  );
  const attachments = await db.findMany(
    'files',
    ownMail.flatMap(email => email.attachmentIds),
  );
  const files = [
    ...(await db.list('files', { candidateId: person.id })),
    ...(await db.findMany(
      'files',
      'resumeFileId' in person && person.resumeFileId
        ? [person.resumeFileId]
        : [],
    )),
    ...attachments.filter(file => !file.candidateId),
  ];
  return [...new Map(files.map(file => [file.id, file])).values()];
}

export async function readPersonalData(
  db: AgencyDb,
  recordType: PersonType,
  person: RecordRow<PersonType>,
): Promise<PersonalData> {
  const about = { recordId: person.id, recordType };
  const cards = await db.list('applications', { candidateId: person.id });
  const candidateFilter = { candidateId: person.id };
  const submissions = await db.list('submissions', candidateFilter);
  const interviews = await db.list('interviews', candidateFilter);
  const notes = await db.list('notes', about);
  const activities = await db.list('activities', about);
  const emails = await listMailOf(db, person.id);
  const nameOf = await readNames(db, [...cards, ...submissions, ...activities]);
  const files = await listOwnFiles(db, person, emails);

  return {
    files,
    documents: {
      profile: {
        ...schemas[recordType].parse(person),
        owner: nameOf(person.ownerId),
      },
      pipelines: cards.map(card => ({
        job: nameOf(card.jobId),
        stage: nameOf(card.stageId),
        reason: card.reason,
        movedAt: card.movedAt,
        movedBy: nameOf(card.movedBy),
        startDate: card.startDate,
        pay: card.pay,
        fee: card.fee,
      })),
      submissions: submissions.map(submission => ({
        at: submission.sentAt,
        by: nameOf(submission.memberId),
        job: nameOf(submission.jobId),
        summary: submission.summary,
        resume: submission.resumeName,
      })),
      interviews: interviews.map(interview => ({
        at: interview.startsAt,
        job: nameOf(interview.jobId),
        location: interview.location,
        message: interview.message,
        cancelledAt: interview.deletedAt,
      })),
      notes: notes
        .sort((a, b) => a.createdAt.localeCompare(b.createdAt))
        .map(note => ({
          at: note.createdAt,
          by: nameOf(note.authorId),
          text: note.body,
          callOutcome: note.outcome,
          followUp: note.dueOn && {
            dueOn: note.dueOn,
            assignee: nameOf(note.assigneeId),
            done: note.done,
          },
        })),
      emails: emails.map(email => ({
        at: email.createdAt,
        from: email.from,
        to: email.to,
        cc: email.cc,
        subject: email.subject,
        text: email.bodyText,
        status: email.status,
        failure: email.failure,
        attachments: files
          .filter(({ id }) => email.attachmentIds.includes(id))
          .map(getExportPath),
      })),
      timeline: activities
        .sort((a, b) => (a.position < b.position ? -1 : 1))
        .map(({ at, memberId, kind, jobId, detail }) => ({
          at,
          by: nameOf(memberId),
          kind,
          job: nameOf(jobId),
          ...detail,
        })),
    },
  };
}
