import { distinct, mailLimits, type EmailMessage } from '@deskhand/core';
import { blankDraft, type MailDraft } from './drafts';

/** Without braces, which a careless mail merge leaves behind and which would hold our answer back. */
function prefixed(mark: 'Re' | 'Fwd', subject: string): string {
  const bare = subject.replace(new RegExp(`^${mark}: ?|[{}]`, 'gi'), '');
  return `${mark}: ${bare}`.slice(0, mailLimits.subjectLength);
}

/** Goes to the Reply-To if there is one, and for our own message to its recipients. */
export function replyDraft(email: EmailMessage): MailDraft {
  const { id, direction, status, replyTo, from, threadId } = email;
  return {
    ...blankDraft,
    to: direction === 'in' ? distinct([replyTo ?? from]) : email.to,
    subject: prefixed('Re', email.subject),
    threadId,
    // What never left is not quoted.
    replyToId: status === 'received' || status === 'sent' ? id : undefined,
  };
}

/** Whom "Reply all" adds: everyone else who got the message, but none of our own addresses. */
export function otherRecipients(email: EmailMessage, ours: string[]): string[] {
  const covered = [...ours, ...replyDraft(email).to];
  return distinct([...email.to, ...email.cc]).filter(
    address =>
      !covered.includes(address) &&
      !ours.includes(address.replace(/\+.*@/, '@')),
  );
}

export function forwardDraft({
  id,
  subject,
  attachmentIds,
}: EmailMessage): MailDraft {
  return {
    ...blankDraft,
    subject: prefixed('Fwd', subject),
    attachmentIds,
    forwardId: id,
  };
}

/** A robot is answered only where it names somebody, as a job board's notice does. */
export function takesReplies(email: EmailMessage): boolean {
  const { direction, automatic, replyTo, from } = email;
  return (
    direction === 'out' || Boolean(automatic ? replyTo : (replyTo ?? from))
  );
}

/** What a thread's reply box answers: the last message that a person sent us, or else the last that takes replies. */
export function findReplyTarget(
  emails: EmailMessage[],
): EmailMessage | undefined {
  const answerable = emails.filter(takesReplies);
  const written = answerable.filter(
    email => email.direction === 'in' && !email.automatic,
  );
  return written.at(-1) ?? answerable.at(-1);
}
