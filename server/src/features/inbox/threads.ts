import { distinct, type BodyOf } from '@deskhand/core';
import type { AgencyDb } from '../../db/agencyDb';
import type { Rows } from '../../db/tables';
import type { NewRow, WriteTx } from '../../db/writeTx';
import { notFound } from '../../errors';
import { saveListings } from './listings';
import { listPeople, listSoleHolders } from './people';

export type ThreadRow = Rows['threads'];

/** The part of a thread that does not follow from its messages. */
type Marks = Pick<ThreadRow, 'unreadBy' | 'archived' | 'alertedAt'>;

const unmarked: Marks = { unreadBy: [], archived: false, alertedAt: null };
const gone = 'This email is no longer available.';

export async function getThread(db: AgencyDb, id: string): Promise<ThreadRow> {
  const thread = await db.find('threads', id);
  if (!thread) {
    throw notFound(gone);
  }
  return thread;
}

export async function getEmail(
  db: AgencyDb,
  id: string,
): Promise<Rows['emails']> {
  const email = await db.find('emails', id);
  if (!email) {
    throw notFound(gone);
  }
  return email;
}

export async function listEmails(
  db: AgencyDb,
  threadId: string,
): Promise<Rows['emails'][]> {
  const emails = await db.list('emails', { threadId });
  return emails.sort((a, b) => a.position - b.position);
}

async function otherParty(
  db: AgencyDb,
  { direction, from, fromName, to: [recipient = ''] }: Rows['emails'],
): Promise<Pick<ThreadRow, 'from' | 'fromName'>> {
  if (direction === 'in') {
    return { from, fromName };
  }
  const [person] = await listSoleHolders(db, recipient);
  return { from: recipient, fromName: person?.name ?? '' };
}

async function summarise(
  db: AgencyDb,
  threadId: string,
): Promise<Omit<NewRow<'threads'>, keyof Marks> | undefined> {
  const emails = await listEmails(db, threadId);
  const [first] = emails;
  if (!first) {
    return undefined;
  }
  const face =
    emails.findLast(email => email.direction === 'in' && !email.automatic) ??
    first;
  return {
    ...(await otherParty(db, face)),
    subject: first.subject,
    lastAt: (emails.at(-1) ?? first).createdAt,
    messageCount: emails.length,
    hasResume: emails.some(email => email.hasResume),
    automatic: emails.every(email => email.automatic),
    links: await listPeople(db, await db.list('emailLinks', { threadId })),
    authorIds: distinct(emails.map(email => email.authorId ?? '').reverse()),
  };
}

async function removeThread(tx: WriteTx, threadId: string): Promise<void> {
  for (const table of ['threadListings', 'threadKeys'] as const) {
    for (const { id } of await tx.list(table, { threadId })) {
      await tx.remove(table, id);
    }
  }
  await tx.remove('threads', threadId);
}

/** Brings a thread in line with its messages and their links. It comes with the first message and goes with the last. */
export async function refreshThread(
  tx: WriteTx,
  id: string,
  marks: Partial<Marks> = {},
): Promise<void> {
  const summary = await summarise(tx, id);
  if (!summary) {
    return removeThread(tx, id);
  }
  const before = await tx.find('threads', id);
  const thread = await (before
    ? tx.update('threads', before, { ...summary, ...marks })
    : tx.insert('threads', { id, ...summary, ...unmarked, ...marks }));
  await saveListings(tx, thread);
}

export async function refreshThreadsOf(
  tx: WriteTx,
  rows: { threadId: string }[],
): Promise<void> {
  for (const id of new Set(rows.map(row => row.threadId))) {
    await refreshThread(tx, id);
  }
}

/** The marks of a thread with news: out of the archive, and unread for the whole team. */
export async function alerted(tx: WriteTx): Promise<Marks> {
  const team = await tx.list('members', { status: 'active' });
  return {
    unreadBy: team.map(member => member.id),
    archived: false,
    alertedAt: tx.now,
  };
}

export async function markThread(
  tx: WriteTx,
  id: string,
  memberId: string,
  { unread, archived }: BodyOf<'updateThread'>,
): Promise<ThreadRow> {
  const thread = await getThread(tx, id);
  // What was read or archived offline did not include the mail that has come since.
  if (thread.alertedAt && tx.edit.at < thread.alertedAt) {
    return thread;
  }
  const others = thread.unreadBy.filter(other => other !== memberId);
  const isUnread = unread ?? thread.unreadBy.includes(memberId);
  const marked = await tx.update('threads', thread, {
    archived: archived ?? thread.archived,
    unreadBy: isUnread ? [...others, memberId] : others,
  });
  await saveListings(tx, marked);
  return marked;
}
