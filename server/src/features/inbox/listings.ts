import {
  membersConcerned,
  recordsConcerned,
  type ThreadFilter,
} from '@deskhand/core';
import type { Rows } from '../../db/tables';
import type { WriteTx } from '../../db/writeTx';

export function filterList(filter: ThreadFilter, memberId: string): string {
  return filter === 'mine' || filter === 'unread'
    ? `${filter} ${memberId}`
    : filter;
}

export function recordList(recordId: string): string {
  return `record ${recordId}`;
}

function listsOf(thread: Rows['threads']): string[] {
  const inInbox = [
    'all',
    ...(thread.hasResume ? ['resumes'] : []),
    ...membersConcerned(thread).map(id => filterList('mine', id)),
    ...thread.unreadBy.map(id => filterList('unread', id)),
  ];
  return [
    ...(thread.archived ? ['archived'] : inInbox),
    ...recordsConcerned(thread).map(recordList),
  ];
}

export async function saveListings(
  tx: WriteTx,
  thread: Rows['threads'],
): Promise<void> {
  const { id: threadId, lastAt } = thread;
  const missing = new Set(listsOf(thread));
  for (const listing of await tx.list('threadListings', { threadId })) {
    if (!missing.delete(listing.list)) {
      await tx.remove('threadListings', listing.id);
    } else if (listing.lastAt !== lastAt) {
      await tx.update('threadListings', listing, { lastAt });
    }
  }
  for (const list of missing) {
    await tx.insert('threadListings', { list, threadId, lastAt });
  }
}
