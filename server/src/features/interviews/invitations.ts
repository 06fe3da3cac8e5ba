import type { Rows } from '../../db/tables';
import type { MemberRow } from '../../db/tables/accounts';
import type { WriteTx } from '../../db/writeTx';
import { cancelEmail, queueEmail } from '../outgoing/queue';
import { getRecord } from '../records/lookup';
import { logSkip, whyUnreachable } from '../triggers/skips';
import { candidateKey, findGuest, getGuestNotifications } from './guests';
import { isUpcoming } from './queries';
import {
  isWithdrawal,
  buildInvitationEmail,
  type NotificationType,
  type InvitationContext,
} from './invitationEmail';

type InterviewRow = Rows['interviews'];

const subject = 'Calendar invitation';

/** Cancels the unsent emails in `emailIds`, so Retry cannot deliver a stale invitation. Returns the sent ones. */
async function cancelUnsentEmails(
  tx: WriteTx,
  emailIds: string[] = [],
): Promise<Rows['emails'][]> {
  for (const id of emailIds) {
    await cancelEmail(tx, id);
  }
  return tx.findMany('emails', emailIds);
}

/** Queues the guest's notification and returns all of their invitation email ids. */
async function notifyGuest(
  tx: WriteTx,
  author: MemberRow,
  context: InvitationContext,
  guestKey: string,
  type: NotificationType,
): Promise<string[]> {
  const { interview, candidate, job } = context;
  const sentEmails = await cancelUnsentEmails(
    tx,
    interview.emailIdsByGuest[guestKey],
  );
  const sentEmailIds = sentEmails.map(email => email.id);
  if (isWithdrawal(type) && sentEmails.length === 0) {
    return [];
  }
  const reason =
    guestKey === candidateKey && (await whyUnreachable(tx, candidate));
  if (reason) {
    await logSkip(tx, interview, { subject, reason });
    return sentEmailIds;
  }
  const guest = await findGuest(tx, candidate, guestKey);
  if (!guest) {
    return sentEmailIds;
  }
  const { id } = await queueEmail(tx, {
    ...buildInvitationEmail(
      context,
      guest,
      sentEmails.length > 0 ? type : 'booked',
    ),
    author,
    jobId: job.id,
    threadId: sentEmails[0]?.threadId,
    references: sentEmails.flatMap(email => email.providerId ?? []),
    about: guest.isCandidate
      ? { recordType: 'candidate', recordId: candidate.id }
      : undefined,
  });
  return [...sentEmailIds, id];
}

/** Queues a calendar email for each guest affected by the change from `before` to `interview`. */
export async function notifyGuests(
  tx: WriteTx,
  interview: InterviewRow,
  before?: InterviewRow,
): Promise<InterviewRow> {
  const author = await tx.find('members', tx.memberId ?? '');
  const notifications = getGuestNotifications(before, interview);
  if (!author || notifications.size === 0) {
    return interview;
  }
  if (
    !isUpcoming(interview, tx.now) &&
    !(before && isUpcoming(before, tx.now))
  ) {
    await logSkip(tx, interview, { subject, reason: 'The time had passed' });
    return interview;
  }
  const context = {
    interview,
    candidate: await getRecord(tx, 'candidate', interview.candidateId),
    job: await getRecord(tx, 'job', interview.jobId),
    organizer: { name: tx.agency.name, email: interview.organizerAddress },
    timeZone: tx.agency.timeZone,
  };
  const emailIdsByGuest = { ...interview.emailIdsByGuest };
  for (const [guestKey, type] of notifications) {
    emailIdsByGuest[guestKey] = await notifyGuest(
      tx,
      author,
      context,
      guestKey,
      type,
    );
  }
  return tx.update('interviews', interview, { emailIdsByGuest });
}
