import { randomUUID } from 'node:crypto';
import { domainToASCII } from 'node:url';
import { distinct } from '@deskhand/core';
import type { Rows } from '../../db/tables';
import type { MemberRow } from '../../db/tables/accounts';
import type { WriteTx } from '../../db/writeTx';
import { scheduleTask } from '../../tasks/task';
import { addEmail } from '../inbox/emails';
import { addLink } from '../inbox/links';
import type { PersonKey } from '../inbox/people';
import { refreshThread } from '../inbox/threads';
import { sendEmailTask } from './sending';

type EmailRow = Rows['emails'];

type Outgoing = Pick<EmailRow, 'to' | 'subject' | 'bodyText'> &
  Partial<Pick<EmailRow, 'id' | 'cc' | 'attachmentIds'>> &
  Partial<Pick<Rows['deliveries'], 'invitation' | 'jobId'>> & {
    /** It leaves under their name and signature. */
    author: MemberRow;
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
  const { author, about, pausedBecause } = outgoing;
  const to = inLowerCase(outgoing.to);
  const owedTo = inLowerCase([...to, ...(outgoing.cc ?? [])]);
  let email = await addEmail(tx, {
    id: outgoing.id,
    direction: 'out',
    status: 'queued',
    failure: pausedBecause ?? null,
    authorId: author.id,
    from: '',
    fromName: author.name,
    replyTo: null,
    to,
    cc: owedTo.slice(to.length),
    subject: outgoing.subject,
    bodyText: [outgoing.bodyText, author.signature]
      .filter(Boolean)
      .join('\n\n'),
    attachmentIds: outgoing.attachmentIds ?? [],
    decoded: 'fully',
    automaticKind: outgoing.automatic ? 'notice' : null,
    providerId: newMessageId(author),
    references: [],
  });
  if (about && email.linkedRecordId !== about.recordId) {
    email = await addLink(tx, email, about, 'chosen');
    await refreshThread(tx, email.threadId);
  }
  await tx.insert('deliveries', {
    id: email.id,
    owedTo,
    failedAttempts: 0,
    invitation: outgoing.invitation ?? null,
    jobId: outgoing.jobId ?? null,
  });
  if (!pausedBecause) {
    await scheduleSend(tx, email.id, outgoing.holdMs);
  }
  return email;
}

/** Sends a message that was paused or has failed. */
export async function releaseEmail(
  tx: WriteTx,
  email: EmailRow,
): Promise<EmailRow> {
  await scheduleSend(tx, email.id);
  return tx.update('emails', email, { status: 'queued', failure: null });
}

/** Removes a message that has reached nobody and is not on its way. Answers false if it is too late. */
export async function cancelEmail(tx: WriteTx, id: string): Promise<boolean> {
  const email = await tx.find('emails', id);
  if (!email) {
    return true;
  }
  if (email.status !== 'queued' || (await tx.find('tasks', id))?.attempts) {
    return false;
  }
  for (const link of await tx.list('emailLinks', { emailId: id })) {
    await tx.remove('emailLinks', link.id);
  }
  for (const table of ['tasks', 'deliveries', 'emails'] as const) {
    await tx.remove(table, id);
  }
  await refreshThread(tx, email.threadId);
  return true;
}
