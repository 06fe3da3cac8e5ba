import type { SavedSearch } from '@deskhand/core';
import { createSelector } from '@reduxjs/toolkit';
import { useCallback } from 'react';
import { useSyncEngine } from '../../context/SyncEngineContext';
import { useAppSelector, useRead } from '../../hooks';
import { selectRecords } from '../../redux/selectors';
import { recentSearchesChanged } from '../../redux/slice/cacheSlice';
import type { RootState } from '../../redux/store';

type RecentSearches = {
  recent: string[];
  forgetAll(): void;
};

const MAX_RECENT_SEARCHES = 8;

/** The queries last acted on, kept on this device until the session ends. */
export function useRecentSearches(): RecentSearches {
  const { dispatch } = useSyncEngine().store;
  const recent = useAppSelector(state => state.cache.recentSearches);
  return { recent, forgetAll: () => dispatch(recentSearchesChanged([])) };
}

/** Does not subscribe to the list, so that opening a result does not render the results again. */
export function useAddRecentSearch(): (queryText: string) => void {
  const { store } = useSyncEngine();
  return useCallback(
    queryText => {
      const { recentSearches } = store.getState().cache;
      const queries = new Set([queryText.trim(), ...recentSearches]);
      store.dispatch(
        recentSearchesChanged([...queries].slice(0, MAX_RECENT_SEARCHES)),
      );
    },
    [store],
  );
}

const selectSavedSearches = createSelector(
  [(state: RootState) => selectRecords(state).savedSearch],
  saved => Object.values(saved).sort((a, b) => a.name.localeCompare(b.name)),
);

export function useSavedSearches(): SavedSearch[] {
  useRead('listSavedSearches', {});
  return useAppSelector(selectSavedSearches);
}
