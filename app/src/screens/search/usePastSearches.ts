import type { SavedSearch } from '@deskhand/core';
import { createSelector } from '@reduxjs/toolkit';
import { useCallback } from 'react';
import { useAppSelector, useDraft, useRead } from '../../hooks';
import { selectRecords } from '../../redux/selectors';
import type { RootState } from '../../redux/store';

type RecentSearches = {
  recent: string[];
  remember(typed: string): void;
  forgetAll(): void;
};

const MOST_RECENT = 8;

/** The queries last acted on, kept on this device. */
export function useRecentSearches(): RecentSearches {
  const [stored, store] = useDraft<string[]>('recentSearches');
  const remember = useCallback(
    (typed: string) =>
      store(
        [...new Set([typed.trim(), ...(stored ?? [])])].slice(0, MOST_RECENT),
      ),
    [stored, store],
  );
  return { recent: stored ?? [], remember, forgetAll: () => store(undefined) };
}

const selectSavedSearches = createSelector(
  [(state: RootState) => selectRecords(state).savedSearch],
  saved => Object.values(saved).sort((a, b) => a.name.localeCompare(b.name)),
);

export function useSavedSearches(): SavedSearch[] {
  useRead('listSavedSearches', {});
  return useAppSelector(selectSavedSearches);
}
