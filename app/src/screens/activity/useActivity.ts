import type { FeedFilter } from '@deskhand/core';
import { useEffect } from 'react';
import { useSyncEngine } from '../../context/SyncEngineContext';
import { useAppSelector, usePagedRead, type PagedRead } from '../../hooks';
import { selectAgency } from '../../redux/selectors';
import { activityLoaded } from '../../redux/slice/cacheSlice';
import { daysOf, type ActivityFilter } from './activityFilter';

type ActivityRead = PagedRead<'listActivity'> & {
  query: FeedFilter;
  loadedAt: number | undefined;
};

/** The feed and its counts. Until the server answers, the last load stands in if it had the same filter. */
export function useActivity(filter: ActivityFilter): ActivityRead {
  const { store } = useSyncEngine();
  const { timeZone } = useAppSelector(selectAgency);
  const query = {
    recruiter: filter.recruiter,
    ...daysOf(filter.period, timeZone),
  };
  const read = usePagedRead(
    'listActivity',
    { query },
    { live: true, keepPrevious: true },
  );
  const filterKey = JSON.stringify(filter);
  const last = useAppSelector(({ cache: { lastActivity } }) =>
    lastActivity?.filterKey === filterKey ? lastActivity : undefined,
  );
  const page = read.status === 'ready' ? read.data : undefined;

  useEffect(() => {
    if (page) {
      store.dispatch(activityLoaded({ filterKey, page, at: Date.now() }));
    }
  }, [store, filterKey, page]);

  return {
    ...read,
    ...(!read.data && last && { data: last.page, items: last.page.items }),
    query,
    loadedAt: last?.at,
  };
}
