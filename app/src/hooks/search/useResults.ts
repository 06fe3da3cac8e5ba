import type { SearchRow } from '@deskhand/core';
import { useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../useAppSelector';
import { usePagedRead, type PagedRead } from '../usePagedRead';
import { useVisibleSelector } from '../useVisibleSelector';
import {
  selectOnline,
  selectRecords,
  selectWaitingIds,
} from '../../redux/selectors';
import type { RootState } from '../../redux/store';
import {
  searchDevice,
  withOwnChanges,
  type Search,
  type SearchableCache,
} from './searchDevice';

export type Results = {
  criteria: Search['criteria'];
  rows: SearchRow[];
  /** The search that `rows` answer: the previous one while a response is pending. */
  rowSearch: Search;
  total: number;
  offline: boolean;
  /** The rows come from this device. */
  usesCache: boolean;
  read: PagedRead<'search'>;
};

const PAGE_SIZE = 30;

function selectSearchableCache(state: RootState): SearchableCache {
  const { candidate, contact, client, job, application, resumes } =
    selectRecords(state);
  return { candidate, contact, client, job, application, resumes };
}

/** Returns the ids changed locally since `response`, so that a row does not flicker between syncing and the next response. */
function useIdsChangedSince(response: unknown): ReadonlySet<string> {
  // Applications and threads are not searchable, so changing one must not render the results.
  const pendingIds = useAppSelector(
    state =>
      [...selectWaitingIds(state)].filter(
        id => !state.cache.application[id] && !state.cache.thread[id],
      ),
    shallowEqual,
  );
  const [tracked, setTracked] = useState(() => ({
    response,
    pendingIds,
    changedIds: new Set(pendingIds),
  }));
  if (tracked.response !== response || tracked.pendingIds !== pendingIds) {
    const earlierIds = tracked.response === response ? tracked.changedIds : [];
    setTracked({
      response,
      pendingIds,
      changedIds: new Set([...earlierIds, ...pendingIds]),
    });
  }
  return tracked.changedIds;
}

export function useResults(search: Search): Results {
  const read = usePagedRead(
    'search',
    { query: { ...search.criteria, limit: PAGE_SIZE } },
    { live: true, keepPrevious: true },
  );
  const offline = !useAppSelector(selectOnline) || read.status === 'offline';
  const view = useVisibleSelector(selectSearchableCache, shallowEqual);
  const changedIds = useIdsChangedSince(read.data);

  // On a slow network, the first response can take up to the 15 s timeout.
  const usesCache = offline || (read.status === 'loading' && !read.data);

  const [rowSearch, setRowSearch] = useState(search);
  if (rowSearch !== search && (usesCache || read.status !== 'loading')) {
    setRowSearch(search);
  }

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
    rowSearch,
    total: rows.length + notLoaded,
    offline,
    usesCache,
    read,
  };
}
