import {
  membersConcerned,
  recordsConcerned,
  type Thread,
  type ThreadFilter,
} from '@deskhand/core';
import { shallowEqual } from 'react-redux';
import { usePagedRead, useVisibleSelector, type PagedRead } from '../../hooks';
import { selectMe } from '../../redux/selectors';
import { selectThreads } from '../../redux/inboxSelectors';

type Scope = { filter: ThreadFilter } | { recordId: string };

export type Threads = { threads: Thread[]; read: PagedRead<'listThreads'> };

function isInScope(scope: Scope, thread: Thread, memberId: string): boolean {
  if ('recordId' in scope) {
    return recordsConcerned(thread).includes(scope.recordId);
  }
  if (thread.archived) {
    return scope.filter === 'archived';
  }
  return {
    all: true,
    mine: membersConcerned(thread).includes(memberId),
    unread: thread.unread,
    resumes: thread.hasResume,
    archived: false,
  }[scope.filter];
}

/** Threads, latest first: read page by page, and drawn from the device, so they are live and there offline. */
export function useThreads(scope: Scope): Threads {
  const read = usePagedRead('listThreads', { query: scope });
  // An older thread that happens to be on the device waits for its page.
  const oldestLoadedAt = (read.hasMore && read.items.at(-1)?.lastAt) || '';
  const threads = useVisibleSelector(
    state =>
      selectThreads(state).filter(
        thread =>
          thread.lastAt >= oldestLoadedAt &&
          isInScope(scope, thread, selectMe(state).id),
      ),
    shallowEqual,
  );
  return { threads, read };
}
