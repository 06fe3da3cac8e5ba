import { isDeepStrictEqual } from 'node:util';
import { describePerson, type PersonType } from '@deskhand/core';
import type { WriteTx } from '../../db/writeTx';
import { addressesOf } from '../records/addresses';
import { getRecord } from '../records/lookup';
import { addLink, removeLink } from './links';
import { listSoleHolders, type PersonKey, type PersonRow } from './people';
import {
  getEmail,
  getThread,
  listEmails,
  refreshThread,
  refreshThreadsOf,
  type ThreadRow,
} from './threads';

/** Links the message that a record was made from. */
export async function linkSourceEmail(
  tx: WriteTx,
  emailId: string | null | undefined,
  recordType: PersonType,
  recordId: string,
): Promise<void> {
  if (emailId) {
    const email = await getEmail(tx, emailId);
    await addLink(tx, email, { recordType, recordId }, 'chosen');
    await refreshThread(tx, email.threadId);
  }
}

async function linkEarlierMail(
  tx: WriteTx,
  person: PersonKey,
  address: string,
): Promise<void> {
  const emails = await tx.list('emails', { from: address, direction: 'in' });
  const holders = emails.length > 0 ? await listSoleHolders(tx, address) : [];
  if (holders.some(holder => holder.recordId === person.recordId)) {
    for (const email of emails) {
      await addLink(tx, email, person, 'matched');
    }
    await refreshThreadsOf(tx, emails);
  }
}

/** A resume stops waiting once it is a candidate's, whichever way that came about. */
async function claimNewResume(tx: WriteTx, person: PersonRow): Promise<void> {
  const fileId = 'resumeFileId' in person && person.resumeFileId;
  const waiting = fileId && (await tx.find('newResumes', fileId));
  if (waiting) {
    await tx.remove('newResumes', waiting.id);
    await linkSourceEmail(tx, waiting.emailId, 'candidate', person.id);
  }
}

function emailsOf(tx: WriteTx, person: PersonRow | undefined): string[] {
  return person && !person.deletedAt
    ? addressesOf(tx, { ...person, phone: null, otherPhones: [] })
    : [];
}

function looksTheSame(person: PersonRow, before: PersonRow): boolean {
  return (
    person.deletedAt === before.deletedAt &&
    isDeepStrictEqual(describePerson(person), describePerson(before))
  );
}

/** Keeps the inbox in step with a person who was just saved, with their addresses. A changed address unlinks nothing. */
export async function linkMailOf(
  tx: WriteTx,
  recordType: PersonType,
  person: PersonRow,
  before: PersonRow | undefined,
): Promise<void> {
  const recordId = person.id;
  const known = emailsOf(tx, before);
  for (const address of emailsOf(tx, person)) {
    if (!known.includes(address)) {
      await linkEarlierMail(tx, { recordType, recordId }, address);
    }
  }
  await claimNewResume(tx, person);
  if (before && !looksTheSame(person, before)) {
    await refreshThreadsOf(tx, await tx.list('emailLinks', { recordId }));
  }
}

export async function linkThread(
  tx: WriteTx,
  id: string,
  person: PersonKey,
): Promise<ThreadRow> {
  const { from } = await getThread(tx, id);
  const record = await getRecord(tx, person.recordType, person.recordId);
  for (const email of await listEmails(tx, id)) {
    if (email.from === from || email.to.includes(from)) {
      await addLink(tx, email, { ...person, recordId: record.id }, 'chosen');
    }
  }
  await refreshThread(tx, id);
  return getThread(tx, id);
}

export async function unlinkThread(
  tx: WriteTx,
  threadId: string,
  { recordType, recordId }: PersonKey,
): Promise<ThreadRow> {
  const { id } = await getRecord(tx, recordType, recordId);
  const links = await tx.list('emailLinks', { threadId, recordId: id });
  for (const link of links) {
    await removeLink(tx, link);
  }
  await refreshThreadsOf(tx, links);
  return getThread(tx, threadId);
}
