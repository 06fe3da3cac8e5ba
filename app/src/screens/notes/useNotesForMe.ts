import { maxPageSize } from '@deskhand/core';
import { usePagedRead, type Read } from '../../hooks';
import { useLoadAllPages } from '../../hooks/useLoadAllPages';

/** Brings all of my unread mentions and open follow-ups into the store, and holds them there. */
export function useNotesForMe(): Read<unknown> {
  const read = usePagedRead('listNotesForMe', {
    query: { limit: maxPageSize },
  });
  useLoadAllPages(read);
  return read;
}
