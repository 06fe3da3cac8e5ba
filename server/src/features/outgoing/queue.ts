import { randomUUID } from 'node:crypto';
import { domainToASCII } from 'node:url';
import { distinct, withSignature } from '@deskhand/core';
import type { Rows } from '../../db/tables';
import type { MemberRow } from '../../db/tables/accounts';
import type { WriteTx } from '../../db/writeTx';
import { scheduleTask } from '../../tasks/task';
import { addEmail } from '../inbox/emails';
import { eraseEmail } from '../inbox/purge';
import { addLink } from '../inbox/links';
import type { PersonKey } from '../inbox/people';
import { refreshThread } from '../inbox/threads';
import { deleteSubmissions } from './submissions';
import { sendEmailTask } from './sending';

type EmailRow = Rows['emails'];

export type Outgoing = Pick<EmailRow, 'to' | 'subject' | 'bodyText'> &
  Partial<
    Pick<
      EmailRow,
      'id' | 'from' | 'cc' | 'attachmentIds' | 'threadId' | 'references'
    >
  > &
  Partial<Pick<Rows['deliveries'], 'invitation' | 'jobId'>> & {
    /** It leaves under their name and signature. */
    author: MemberRow;
    /** Earlier mail, repeated under the signature. */
    quotation?: string;
    /** Whose record shows it, besides those who alone have a recipient's address. */
    about?: PersonKey;
    /** Nobody typed it: it says so in its headers and counts for no one. */
    automatic?: boolean;
    holdMs?: number;
    /** It waits in the Outbox, showing this sentence, until `releaseEmail`. */
    pausedBecause?: string;
  };

const inLowerCase = (addresses: string[]): string[] =>
  distinct(addresses.map(address => address.toLowerCase()));

function newMessageId({ email }: MemberRow): string {
  const domain = domainToASCII(email.slice(email.lastIndexOf('@') + 1));
  return `<${randomUUID()}@${domain}>`;
}

function scheduleSend(tx: WriteTx, id: string, delayMs = 0): Promise<void> {
  return scheduleTask(tx, sendEmailTask, { emailId: id }, { id, delayMs });
}

/** The one way out for mail: the message and its sending are stored with the write that causes them. */
export async function queueEmail(
  tx: WriteTx,
  outgoing: Outgoing,
): Promise<EmailRow> {
  const {
    id = randomUUID(),
    author,
    about,
    quotation,
    pausedBecause,
  } = outgoing;
  const to = inLowerCase(outgoing.to);
  const owedTo = inLowerCase([...to, ...(outgoing.cc ?? [])]);
  const signed = withSignature(outgoing.bodyText, author.signature);
  let email = await addEmail(tx, {
    id,
    threadId: outgoing.threadId ?? id,
    direction: 'out',
    status: 'queued',
    failure: pausedBecause ?? null,
    authorId: author.id,
    from: outgoing.from ?? '',
    fromName: author.name,
    replyTo: null,
    to,
    cc: owedTo.slice(to.length),
    subject: outgoing.subject,
    bodyText: quotation ? `${signed}\n\n${quotation}`.trimStart() : signed,
    attachmentIds: outgoing.attachmentIds ?? [],
    hasInvitation: Boolean(outgoing.invitation),
    decoded: 'fully',
    automaticKind: outgoing.automatic ? 'notice' : null,
    providerId: newMessageId(author),
    references: outgoing.references ?? [],
  });
  if (about && email.linkedRecordId !== about.recordId) {
    email = await addLink(tx, email, about, 'chosen');
    await refreshThread(tx, email.threadId);
  }
  await tx.insert('deliveries', {
    id,
    owedTo,
    failedAttempts: 0,
    invitation: outgoing.invitation ?? null,
    jobId: outgoing.jobId ?? null,
  });
  if (!pausedBecause) {
    await scheduleSend(tx, id, outgoing.holdMs);
  }
  return email;
}

/** Sends a message that was paused or has failed. */
export async function releaseEmail(
  tx: WriteTx,
  email: EmailRow,
): Promise<EmailRow> {
  const delivery = await tx.find('deliveries', email.id);
  if (!delivery || (await tx.find('tasks', email.id))) {
    return email;
  }
  await tx.update('deliveries', delivery, { failedAttempts: 0 });
  await scheduleSend(tx, email.id);
  return tx.update('emails', email, { status: 'queued', failure: null });
}

export async function isInFlight(tx: WriteTx, id: string): Promise<boolean> {
  const task = await tx.find('tasks', id);
  const delivery = await tx.find('deliveries', id);
  return task !== undefined && task.attempts !== delivery?.failedAttempts;
}

/** Removes a message that has reached nobody and is not on its way. Answers false if it is too late. */
export async function cancelEmail(tx: WriteTx, id: string): Promise<boolean> {
  const email = await tx.find('emails', id);
  if (!email) {
    return true;
  }
  const isUnsent = email.status === 'queued' || email.status === 'failed';
  if (!isUnsent || email.reached || (await isInFlight(tx, id))) {
    return false;
  }
  await eraseEmail(tx, email);
  await deleteSubmissions(tx, id);
  await refreshThread(tx, email.threadId);
  return true;
}
