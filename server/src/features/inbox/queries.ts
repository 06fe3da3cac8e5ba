import type { QueryOf } from '@deskhand/core';
import type { AgencyDb } from '../../db/agencyDb';
import { readPage } from '../../db/paging';
import type { Rows } from '../../db/tables';
import type { MemberRow } from '../../db/tables/accounts';
import { threadShownTo } from '../../db/tables/inbox';
import type { Result } from '../../http/handlers';
import { filterList, recordList } from './listings';
import { listPeopleAt } from './people';
import { getThread, listEmails } from './threads';

export async function listThreads(
  db: AgencyDb,
  viewer: MemberRow,
  { filter, recordId, ...query }: QueryOf<'listThreads'>,
): Promise<Result<'listThreads'>> {
  const list = recordId ? recordList(recordId) : filterList(filter, viewer.id);
  const { items, nextCursor } = await readPage(
    db
      .selectFrom('threadListings')
      .select(['id', 'threadId', 'lastAt'])
      .where('list', '=', list),
    'lastAt',
    'desc',
    query,
  );
  const threads = await db.findMany(
    'threads',
    items.map(listing => listing.threadId),
  );
  return {
    items: threads.map(thread => threadShownTo(thread, viewer)),
    nextCursor,
  };
}

export async function withAttachments(
  db: AgencyDb,
  email: Rows['emails'],
): Promise<Result<'getEmail'>> {
  return {
    ...email,
    attachments: await db.findMany('files', email.attachmentIds),
  };
}

export async function showThread(
  db: AgencyDb,
  viewer: MemberRow,
  id: string,
): Promise<Result<'getThread'>> {
  const thread = await getThread(db, id);
  const emails = await listEmails(db, id);
  return {
    id,
    thread: threadShownTo(thread, viewer),
    messages: await Promise.all(
      emails.map(email => withAttachments(db, email)),
    ),
    senderMatches: await listPeopleAt(db, thread.from),
  };
}

/** Every message linked to a person, oldest first. */
export async function listMailOf(
  db: AgencyDb,
  recordId: string,
): Promise<Result<'getEmail'>[]> {
  const links = await db.list('emailLinks', { recordId });
  const emails = await db.findMany(
    'emails',
    links.map(link => link.emailId),
  );
  emails.sort((a, b) => a.position - b.position);
  return Promise.all(emails.map(email => withAttachments(db, email)));
}
