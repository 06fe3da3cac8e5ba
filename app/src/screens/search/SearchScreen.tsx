import type { SearchCriteria, SearchRow } from '@deskhand/core';
import { useCallback, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Screen } from '../../components';
import { SyncBanner } from '../../components/connected';
import { useScreens } from '../../navigation/useScreens';
import { ExportSearchButton } from '../imports/components/ExportSearchButton';
import { FilterBar } from './components/FilterBar';
import { NoResults } from './components/NoResults';
import { OfflineBanner } from './components/OfflineBanner';
import { QueryBox } from './components/QueryBox';
import { ResultList } from './components/ResultList';
import { ResultsHeader } from './components/ResultsHeader';
import { SearchTopBar } from './components/SearchTopBar';
import { SelectionFooter } from './components/SelectionFooter';
import { createSessionState } from './createSessionState';
import { useRecentSearches } from './usePastSearches';
import { useSearch } from './useSearch';
import { useSelection } from './useSelection';

const useCriteria = createSessionState<SearchCriteria>({ q: '' });

const SearchScreen = (): ReactElement => {
  const { openRecord } = useScreens();
  const [criteria, setCriteria] = useCriteria();
  const [filterMenuOpen, setFilterMenuOpen] = useState(false);
  const { parsed, search, ...results } = useSearch(criteria);
  const selection = useSelection();
  const { remember } = useRecentSearches();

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
      <SearchTopBar selection={selection}>
        {results.rows.length > 0 && (
          <ExportSearchButton criteria={search.criteria} />
        )}
      </SearchTopBar>
      <QueryBox
        typed={criteria.q}
        parsed={parsed}
        onChange={q => setCriteria({ ...criteria, q })}
        onSubmit={() => parsed.query?.hasTerms && remember(criteria.q)}
      />
      <FilterBar
        criteria={criteria}
        onChange={setCriteria}
        menuOpen={filterMenuOpen}
        onCloseMenu={() => setFilterMenuOpen(false)}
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
