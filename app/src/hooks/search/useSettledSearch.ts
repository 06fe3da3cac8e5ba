import {
  EMPTY_QUERY,
  type SearchCriteria,
  type SearchQuery,
} from '@deskhand/core';
import { useEffect, useState } from 'react';
import { useAppSelector } from '../useAppSelector';
import { selectOnline } from '../../redux/selectors';
import type { Search } from './searchDevice';

const TYPING_PAUSE_MS = 120;

/** The search to show results for: the last one that could be read, once typing pauses. */
export function useSettledSearch(
  criteria: SearchCriteria,
  query: SearchQuery | undefined,
): Search {
  const [settled, setSettled] = useState<Search>(
    query
      ? { criteria, query }
      : { criteria: { ...criteria, q: '' }, query: EMPTY_QUERY },
  );
  const online = useAppSelector(selectOnline);
  const isStale = query !== undefined && criteria !== settled.criteria;
  const sparesRequests = online && criteria.q !== settled.criteria.q;

  if (isStale && !sparesRequests) {
    setSettled({ criteria, query });
  }
  useEffect(() => {
    if (!isStale) {
      return undefined;
    }
    const timer = setTimeout(
      () => setSettled({ criteria, query }),
      TYPING_PAUSE_MS,
    );
    return () => clearTimeout(timer);
  }, [isStale, criteria, query]);
  return settled;
}
