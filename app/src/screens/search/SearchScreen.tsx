import type { SearchCriteria, SearchRow } from '@deskhand/core';
import {
  useCallback,
  useDeferredValue,
  useMemo,
  useState,
  type ReactElement,
} from 'react';
import { Keyboard } from 'react-native';
import { Screen } from '../../components';
import { SyncBanner } from '../../components/connected';
import { useScreens } from '../../navigation/useScreens';
import { FilterBar } from './components/FilterBar';
import { NoResults } from './components/NoResults';
import { OfflineBanner } from './components/OfflineBanner';
import { QueryBox } from './components/QueryBox';
import { ResultList } from './components/ResultList';
import { ResultsHeader } from './components/ResultsHeader';
import { SearchTopBar } from './components/SearchTopBar';
import { SelectionFooter } from './components/SelectionFooter';
import { createSessionState } from './createSessionState';
import type { SearchFilters } from './filters';
import { useRecentSearches } from './usePastSearches';
import { useSearch } from '../../hooks/search/useSearch';
import { useSelection } from './useSelection';

const useCriteria = createSessionState<SearchCriteria>({ q: '' });

const SearchScreen = (): ReactElement => {
  const { openRecord } = useScreens();
  const [criteria, setCriteria] = useCriteria();
  const [filterMenuOpen, setFilterMenuOpen] = useState(false);
  const { parsed, search, ...results } = useSearch(criteria);
  const selection = useSelection();
  const { remember } = useRecentSearches();

  // These props do not change with a keystroke, so it renders only the query box and the results.
  const { type, ownerId, tag, jobId } = criteria;
  const filters = useMemo(
    () => ({ type, ownerId, tag, jobId }),
    [type, ownerId, tag, jobId],
  );
  const setFilters = useCallback(
    (next: SearchFilters) => setCriteria(({ q }) => ({ ...next, q })),
    [setCriteria],
  );
  const setQueryText = useCallback(
    (q: string) => setCriteria(previous => ({ ...previous, q })),
    [setCriteria],
  );
  const closeFilterMenu = useCallback(() => setFilterMenuOpen(false), []);
  const exportCriteria = useDeferredValue(
    results.rows.length > 0 ? search.criteria : undefined,
  );

  const openRow = useCallback(
    (row: SearchRow) => {
      if (search.query.hasTerms) {
        remember(search.criteria.q);
      }
      Keyboard.dismiss();
      openRecord(row.type, row.id);
    },
    [search, remember, openRecord],
  );

  return (
    <Screen>
      <SearchTopBar selection={selection} exportCriteria={exportCriteria} />
      <QueryBox
        typed={criteria.q}
        parsed={parsed}
        onChange={setQueryText}
        onSubmit={() => parsed.query?.hasTerms && remember(criteria.q)}
      />
      <FilterBar
        filters={filters}
        onChange={setFilters}
        menuOpen={filterMenuOpen}
        onCloseMenu={closeFilterMenu}
      />
      <SyncBanner
        hideOffline
        read={results.rows.length > 0 ? results.read : undefined}
      />
      {results.offline && <OfflineBanner onRetry={results.read.reload} />}
      <ResultList
        search={search}
        results={results}
        selection={selection}
        onOpen={openRow}
        header={
          <ResultsHeader
            search={search}
            results={results}
            selection={selection}
            onSearch={setCriteria}
            onFilter={() => setFilterMenuOpen(true)}
          />
        }
        empty={
          <NoResults
            search={search}
            results={results}
            onClearFilters={() => setCriteria({ q: criteria.q })}
          />
        }
      />
      <SelectionFooter selection={selection} results={results} />
    </Screen>
  );
};

export default SearchScreen;
