import type { AgencyDb } from '../../db/agencyDb';
import type { Rows } from '../../db/tables';
import type { WriteTx } from '../../db/writeTx';
import { purgeFile } from '../files/purge';
import { listHolders } from '../records/addresses';
import { unflagAddresses } from './bouncedAddresses';
import { removeLink } from './links';
import { refreshThreadsOf } from './threads';

type EmailRow = Rows['emails'];

/** Its fingerprint stays, and so does a nameless Activity. */
export async function eraseEmail(tx: WriteTx, email: EmailRow): Promise<void> {
  for (const table of ['emailLinks', 'newResumes'] as const) {
    for (const { id } of await tx.list(table, { emailId: email.id })) {
      await tx.remove(table, id);
    }
  }
  // A candidate's resume goes with that candidate, and a file that we sent may have gone to others too.
  for (const file of await tx.findMany('files', email.attachmentIds)) {
    if (email.direction === 'in' && !file.candidateId) {
      await purgeFile(tx, file);
    }
  }
  const activity = await tx.find('activities', email.id);
  if (activity) {
    await tx.update('activities', activity, { detail: {} });
  }
  for (const table of ['tasks', 'deliveries', 'emails'] as const) {
    await tx.remove(table, email.id);
  }
}

/** Their own mail stays only for someone who shares the address; anyone else's, for whoever else it is about. */
async function concernsOthers(
  db: AgencyDb,
  { id: emailId, from }: EmailRow,
  recordId: string,
): Promise<boolean> {
  const links = await db.list('emailLinks', { emailId });
  const senders = (await listHolders(db, [from])).map(row => row.recordId);
  return senders.includes(recordId)
    ? links.some(link => senders.includes(link.recordId))
    : links.length + (await db.list('newResumes', { emailId })).length > 0;
}

/** Mail from addresses that are theirs alone, such as what came while they were deleted. */
async function listSentBy(db: AgencyDb, recordId: string): Promise<string[]> {
  const ids: string[][] = [];
  for (const { address } of await db.list('addresses', { recordId })) {
    if ((await listHolders(db, [address])).length === 1) {
      const emails = await db.list('emails', {
        from: address,
        direction: 'in',
      });
      ids.push(emails.map(email => email.id));
    }
  }
  return ids.flat();
}

/** Erases a person's mail. Call it while their addresses and files are still there. */
export async function purgeRecordMail(
  tx: WriteTx,
  recordId: string,
): Promise<void> {
  const links = await tx.list('emailLinks', { recordId });
  for (const link of links) {
    await removeLink(tx, link);
  }
  const emails = await tx.findMany(
    'emails',
    new Set(
      links.map(link => link.emailId).concat(await listSentBy(tx, recordId)),
    ),
  );
  for (const email of emails) {
    if (await concernsOthers(tx, email, recordId)) {
      const files = await tx.findMany('files', email.attachmentIds);
      const kept = files.filter(file => file.candidateId !== recordId);
      await tx.update('emails', email, {
        attachmentIds: kept.map(file => file.id),
      });
    } else {
      await eraseEmail(tx, email);
      await unflagAddresses(tx, email.to);
    }
  }
  const held = await tx.list('addresses', { recordId });
  await unflagAddresses(
    tx,
    held.map(row => row.address),
  );
  await refreshThreadsOf(tx, emails);
}
