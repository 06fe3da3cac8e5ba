import type { SearchRow } from '@deskhand/core';
import { useMemo, useState } from 'react';
import { useAppSelector, usePagedRead, type PagedRead } from '../../hooks';
import {
  selectOnline,
  selectRecords,
  selectWaitingIds,
} from '../../redux/selectors';
import { searchDevice, withOwnChanges, type Search } from './searchDevice';

export type Results = {
  criteria: Search['criteria'];
  rows: SearchRow[];
  total: number;
  /** The rows come from this device. */
  offline: boolean;
  read: PagedRead<'search'>;
};

const PAGE_SIZE = 30;

/** The ids changed here since an answer came, so that a row does not blink between syncing and the next answer. */
function useIdsChangedSince(answer: unknown): ReadonlySet<string> {
  const waiting = useAppSelector(selectWaitingIds);
  const [seen, setSeen] = useState({ answer, waiting, ids: waiting });
  if (seen.answer !== answer || seen.waiting !== waiting) {
    const earlier = seen.answer === answer ? seen.ids : [];
    setSeen({ answer, waiting, ids: new Set([...earlier, ...waiting]) });
  }
  return seen.ids;
}

export function useResults(search: Search): Results {
  const read = usePagedRead(
    'search',
    { query: { ...search.criteria, limit: PAGE_SIZE } },
    { live: true, keepPrevious: true },
  );
  const offline = !useAppSelector(selectOnline) || read.status === 'offline';
  const view = useAppSelector(selectRecords);
  const changedIds = useIdsChangedSince(read.data);

  // On a slow network, the first response can take up to the 15 s timeout.
  const usesCache = offline || (read.status === 'loading' && !read.data);

  const rows = useMemo(
    () =>
      usesCache
        ? searchDevice(view, search)
        : withOwnChanges(read.items, view, search, changedIds),
    [usesCache, view, search, read.items, changedIds],
  );
  const notLoaded = offline ? 0 : (read.data?.total ?? 0) - read.items.length;
  return {
    criteria: search.criteria,
    rows,
    total: rows.length + notLoaded,
    offline,
    read,
  };
}
