import { shortenEmail, type PageQuery } from '@deskhand/core';
import type { AgencyDb } from '../../db/agencyDb';
import { readPage } from '../../db/paging';
import type { Rows } from '../../db/tables';
import type { MemberRow } from '../../db/tables/accounts';
import { threadShownTo } from '../../db/tables/inbox';
import type { Result } from '../../http/handlers';
import { listPeopleAt } from '../inbox/people';
import { withAttachments } from '../inbox/queries';
import { getThread } from '../inbox/threads';
import { findBounce } from '../inbox/bouncedAddresses';

export async function showOutgoing(
  db: AgencyDb,
  viewer: MemberRow,
  email: Rows['emails'],
): Promise<Result<'sendEmail'>> {
  const thread = threadShownTo(await getThread(db, email.threadId), viewer);
  return {
    ...(await withAttachments(db, email)),
    kept: { email: shortenEmail(email), thread },
  };
}

export async function listOutbox(
  db: AgencyDb,
  viewer: MemberRow,
  query: PageQuery,
): Promise<Result<'listOutbox'>> {
  const unsent = db
    .selectFrom('emails')
    .select(['id', 'createdAt'])
    .where('status', 'in', ['queued', 'failed']);
  const page = await readPage(unsent, 'createdAt', 'desc', query);
  const emails = await db.findMany(
    'emails',
    page.items.map(({ id }) => id),
  );
  const threads = await db.findMany(
    'threads',
    new Set(emails.map(email => email.threadId)),
  );
  return {
    items: emails.map(shortenEmail),
    nextCursor: page.nextCursor,
    threads: threads.map(thread => threadShownTo(thread, viewer)),
  };
}

export async function lookUpAddress(
  db: AgencyDb,
  address: string,
): Promise<Result<'lookUpAddress'>> {
  const ids = (await listPeopleAt(db, address)).map(({ recordId }) => recordId);
  return {
    candidates: await db.findMany('candidates', ids),
    contacts: await db.findMany('contacts', ids),
    bounce: (await findBounce(db, address)) ?? null,
  };
}
