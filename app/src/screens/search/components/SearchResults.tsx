import type { SearchCriteria, SearchRow } from '@deskhand/core';
import { memo, useCallback, useEffect, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useHasBeenTrue } from '../../../components';
import { SyncBanner } from '../../../components/connected';
import type { Search } from '../../../hooks/search/searchDevice';
import { useResults } from '../../../hooks/search/useResults';
import { useScreens } from '../../../navigation/useScreens';
import type { Selection } from '../useSelection';
import { NoResults } from './NoResults';
import { OfflineBanner } from './OfflineBanner';
import { ResultList } from './ResultList';
import { ResultsHeader } from './ResultsHeader';
import { SelectionFooter } from './SelectionFooter';

type Props = {
  search: Search;
  selection: Selection;
  onSearch: (criteria: SearchCriteria) => void;
  /** Called with the query text when one of its results is opened. */
  onQueryUsed: (q: string) => void;
  onOpenFilters: () => void;
  onClearFilters: () => void;
  onHasResultsChange: (hasResults: boolean) => void;
};

/** Memoized, so that a keystroke renders the results only once it changes `search`. */
export const SearchResults = memo(
  ({
    search,
    selection,
    onSearch,
    onQueryUsed,
    onOpenFilters,
    onClearFilters,
    onHasResultsChange,
  }: Props): ReactElement => {
    const { openRecord } = useScreens();
    const results = useResults(search);
    const hasResults = results.rows.length > 0;
    const hasStartedSelecting = useHasBeenTrue(selection.picked !== undefined);

    useEffect(
      () => onHasResultsChange(hasResults),
      [hasResults, onHasResultsChange],
    );

    const { rowSearch } = results;
    const openRow = useCallback(
      (row: SearchRow) => {
        if (rowSearch.query.hasTerms) {
          onQueryUsed(rowSearch.criteria.q);
        }
        Keyboard.dismiss();
        openRecord(row.type, row.id);
      },
      [rowSearch, onQueryUsed, openRecord],
    );

    return (
      <>
        <SyncBanner hideOffline read={hasResults ? results.read : undefined} />
        {results.offline && <OfflineBanner onRetry={results.read.reload} />}
        <ResultList
          search={rowSearch}
          results={results}
          selection={selection}
          onOpen={openRow}
          header={
            <ResultsHeader
              search={search}
              results={results}
              selection={selection}
              onSearch={onSearch}
              onFilter={onOpenFilters}
            />
          }
          empty={
            <NoResults
              search={search}
              results={results}
              onClearFilters={onClearFilters}
            />
          }
        />
        {hasStartedSelecting && (
          <SelectionFooter selection={selection} results={results} />
        )}
      </>
    );
  },
);
