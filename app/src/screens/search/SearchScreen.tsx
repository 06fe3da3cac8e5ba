import { parseQuery, type SearchCriteria } from '@deskhand/core';
import {
  useCallback,
  useDeferredValue,
  useMemo,
  useState,
  type ReactElement,
} from 'react';
import { Screen } from '../../components';
import { useSettledSearch } from '../../hooks/search/useSettledSearch';
import { FilterBar } from './components/FilterBar';
import { QueryBox } from './components/QueryBox';
import { SearchResults } from './components/SearchResults';
import { SearchTopBar } from './components/SearchTopBar';
import { createSessionState } from './createSessionState';
import type { SearchFilters } from './filters';
import { useAddRecentSearch } from './usePastSearches';
import { useSelection } from './useSelection';

const useCriteria = createSessionState<SearchCriteria>({ q: '' });

const SearchScreen = (): ReactElement => {
  const [criteria, setCriteria] = useCriteria();
  const [filterMenuOpen, setFilterMenuOpen] = useState(false);
  const [hasResults, setHasResults] = useState(false);
  const parsed = useMemo(() => parseQuery(criteria.q), [criteria.q]);
  const search = useSettledSearch(criteria, parsed.query);
  const selection = useSelection();
  const addRecentSearch = useAddRecentSearch();

  // These props do not change with a keystroke, so the memoized children skip its render.
  const { type, ownerId, tag, jobId } = criteria;
  const filters = useMemo(
    () => ({ type, ownerId, tag, jobId }),
    [type, ownerId, tag, jobId],
  );
  const setFilters = useCallback(
    (next: SearchFilters) => setCriteria(({ q }) => ({ ...next, q })),
    [setCriteria],
  );
  const clearFilters = useCallback(() => setFilters({}), [setFilters]);
  const setQueryText = useCallback(
    (q: string) => setCriteria(previous => ({ ...previous, q })),
    [setCriteria],
  );
  const openFilterMenu = useCallback(() => setFilterMenuOpen(true), []);
  const closeFilterMenu = useCallback(() => setFilterMenuOpen(false), []);
  const exportCriteria = useDeferredValue(
    hasResults ? search.criteria : undefined,
  );

  return (
    <Screen>
      <SearchTopBar selection={selection} exportCriteria={exportCriteria} />
      <QueryBox
        typed={criteria.q}
        parsed={parsed}
        onChange={setQueryText}
        onSubmit={() => parsed.query?.hasTerms && addRecentSearch(criteria.q)}
      />
      <FilterBar
        filters={filters}
        onChange={setFilters}
        menuOpen={filterMenuOpen}
        onCloseMenu={closeFilterMenu}
      />
      <SearchResults
        search={search}
        selection={selection}
        onSearch={setCriteria}
        onQueryUsed={addRecentSearch}
        onOpenFilters={openFilterMenu}
        onClearFilters={clearFilters}
        onHasResultsChange={setHasResults}
      />
    </Screen>
  );
};

export default SearchScreen;
