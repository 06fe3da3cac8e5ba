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
  remember(typed: string): void;
  forgetAll(): void;
};

const MOST_RECENT = 8;

/** The queries last acted on, kept on this device until the session ends. */
export function useRecentSearches(): RecentSearches {
  const { dispatch } = useSyncEngine().store;
  const recent = useAppSelector(state => state.cache.recentSearches);
  const remember = useCallback(
    (typed: string) =>
      dispatch(
        recentSearchesChanged(
          [...new Set([typed.trim(), ...recent])].slice(0, MOST_RECENT),
        ),
      ),
    [recent, dispatch],
  );
  return {
    recent,
    remember,
    forgetAll: () => dispatch(recentSearchesChanged([])),
  };
}

const selectSavedSearches = createSelector(
  [(state: RootState) => selectRecords(state).savedSearch],
  saved => Object.values(saved).sort((a, b) => a.name.localeCompare(b.name)),
);

export function useSavedSearches(): SavedSearch[] {
  useRead('listSavedSearches', {});
  return useAppSelector(selectSavedSearches);
}
