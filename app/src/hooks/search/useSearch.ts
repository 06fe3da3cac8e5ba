import {
  parseQuery,
  type ParsedQuery,
  type SearchCriteria,
} from '@deskhand/core';
import { useMemo } from 'react';
import type { Search } from './searchDevice';
import { useResults, type Results } from './useResults';
import { useSettledSearch } from './useSettledSearch';

type LiveSearch = Results & {
  /** What is typed now, or the sentence that says why it cannot be read. */
  parsed: ParsedQuery;
  /** What the rows are the results of. */
  search: Search;
};

/** Results as you type: from the server, or from this device when offline, with unsent records included. */
export function useSearch({
  q,
  type,
  ownerId,
  tag,
  jobId,
}: SearchCriteria): LiveSearch {
  const criteria = useMemo(
    () => ({ q, type, ownerId, tag, jobId }),
    [q, type, ownerId, tag, jobId],
  );
  const parsed = useMemo(() => parseQuery(q), [q]);
  const search = useSettledSearch(criteria, parsed.query);
  return { ...useResults(search), parsed, search };
}
