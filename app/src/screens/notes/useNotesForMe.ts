import { maxPageSize } from '@deskhand/core';
import { useEffect, useRef } from 'react';
import { usePagedRead, type Read } from '../../hooks';

/** Brings all of my unread mentions and open follow-ups into the store, and holds them there. */
export function useNotesForMe(): Read<unknown> {
  const read = usePagedRead('listNotesForMe', {
    query: { limit: maxPageSize },
  });
  const extended = useRef(read.items);
  useEffect(() => {
    if (extended.current !== read.items) {
      extended.current = read.items;
      read.loadMore();
    }
  }, [read]);
  return read;
}
