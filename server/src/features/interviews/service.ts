import {
  blankInterview,
  settleEdit,
  type Activity,
  type BodyOf,
} from '@deskhand/core';
import type { Rows } from '../../db/tables';
import type { WriteTx } from '../../db/writeTx';
import { notFound } from '../../errors';
import type { Result } from '../../http/handlers';
import { logActivity } from '../records/activityLog';
import { getClientAddresses } from '../contacts/recipients';
import { getCardInJob } from '../records/cardLookup';
import { getRecord } from '../records/lookup';
import { notifyGuests } from './invitations';
import { listUpcomingInterviews } from './queries';

type InterviewRow = Rows['interviews'];

async function getInterview(tx: WriteTx, id: string): Promise<InterviewRow> {
  const interview = await tx.find('interviews', id);
  if (!interview) {
    throw notFound('This interview no longer exists.');
  }
  return interview;
}

async function logInterviewActivity(
  tx: WriteTx,
  kind: Activity['kind'],
  { candidateId, jobId, startsAt }: InterviewRow,
): Promise<void> {
  await logActivity(tx, {
    kind,
    recordType: 'candidate',
    recordId: candidateId,
    jobId,
    detail: { startsAt },
  });
}

export async function bookInterview(
  tx: WriteTx,
  organizer: Pick<InterviewRow, 'ownerId' | 'organizerAddress'>,
  { applicationId, ...fields }: BodyOf<'bookInterview'>,
): Promise<InterviewRow> {
  const { card, job } = await getCardInJob(tx, applicationId);
  await getClientAddresses(tx, job, fields.contactIds ?? []);
  const interview = await tx.insert('interviews', {
    ...blankInterview,
    ...fields,
    ...organizer,
    jobId: job.id,
    candidateId: card.candidateId,
    sequence: 0,
    emailIdsByGuest: {},
    deletedAt: null,
    stamps: {},
  });
  // Adds the application to the change feed, because clients need it to display the interview.
  await tx.update('applications', card, {});
  await logInterviewActivity(tx, 'interview_booked', interview);
  return notifyGuests(tx, interview);
}

export async function updateInterview(
  tx: WriteTx,
  id: string,
  patch: BodyOf<'updateInterview'>,
): Promise<Result<'updateInterview'>> {
  const before = await getInterview(tx, id);
  if (before.deletedAt) {
    throw notFound('This interview has been cancelled.');
  }
  const { changes, stamps, overwritten } = settleEdit(before, patch, tx.edit);
  await getClientAddresses(
    tx,
    await getRecord(tx, 'job', before.jobId),
    changes.contactIds?.filter(
      contactId => !before.contactIds.includes(contactId),
    ) ?? [],
  );
  const interview = await tx.update('interviews', before, {
    ...changes,
    stamps,
    sequence: before.sequence + 1,
  });
  if (changes.startsAt) {
    await logInterviewActivity(tx, 'interview_moved', interview);
  }
  return { ...(await notifyGuests(tx, interview, before)), overwritten };
}

/** Idempotent: a repeated cancellation sends no email. */
export async function cancelInterview(
  tx: WriteTx,
  id: string,
): Promise<InterviewRow> {
  const before = await getInterview(tx, id);
  if (before.deletedAt) {
    return before;
  }
  const interview = await tx.update('interviews', before, {
    deletedAt: tx.now,
    sequence: before.sequence + 1,
  });
  await logInterviewActivity(tx, 'interview_cancelled', interview);
  return notifyGuests(tx, interview, before);
}

export async function cancelApplicationInterviews(
  tx: WriteTx,
  { jobId, candidateId }: Rows['applications'],
): Promise<void> {
  for (const { id } of await listUpcomingInterviews(
    tx,
    { jobId, candidateId },
    tx.now,
  )) {
    await cancelInterview(tx, id);
  }
}
