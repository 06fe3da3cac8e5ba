import type { SearchRow } from '@deskhand/core';
import { useScrollToTop } from '@react-navigation/native';
import {
  useCallback,
  useDeferredValue,
  useEffect,
  useRef,
  type ReactElement,
} from 'react';
import {
  StyleSheet,
  View,
  type FlatList,
  type ListRenderItem,
} from 'react-native';
import { List, SkeletonRows } from '../../../components';
import { useIdBesideList } from '../../../navigation/useScreens';
import { spacing } from '../../../theme';
import type { Search } from '../../../hooks/search/searchDevice';
import type { Results } from '../../../hooks/search/useResults';
import type { Selection } from '../useSelection';
import { ResultRow } from './ResultRow';

type Props = {
  search: Search;
  results: Results;
  selection: Selection;
  header: ReactElement;
  empty: ReactElement;
  onOpen: (row: SearchRow) => void;
};

const firstBatchSize = 5;

const keyOf = ({ type, id }: SearchRow): string => `${type} ${id}`;

export const ResultList = ({
  search,
  results: { rows, read, offline, usesCache },
  selection: { picked, toggle },
  header,
  empty,
  onOpen,
}: Props): ReactElement => {
  const list = useRef<FlatList<SearchRow>>(null);
  const scrollOffset = useRef(0);
  const openId = useIdBesideList();
  const hasMore = read.hasMore && !offline;
  // Cached results render with the keystroke, so rows after the first batch follow in a background render.
  const deferredSearch = useDeferredValue<Search | null>(search, null);
  const isFirstBatch = usesCache && deferredSearch !== search;
  useScrollToTop(list);
  useEffect(() => {
    // Scrolling forces a synchronous layout.
    if (scrollOffset.current > 0) {
      list.current?.scrollToOffset({ offset: 0, animated: false });
    }
  }, [search]);

  const renderRow = useCallback<ListRenderItem<SearchRow>>(
    ({ item: row }) => {
      const isSelectable = row.type === 'candidate';
      return (
        <ResultRow
          row={row}
          query={search.query}
          checked={picked?.has(row.id)}
          chosen={!picked && row.id === openId}
          disabled={picked && !isSelectable}
          onPress={picked ? toggle : onOpen}
          onLongPress={isSelectable ? toggle : undefined}
        />
      );
    },
    [search.query, picked, openId, toggle, onOpen],
  );

  return (
    <View style={styles.results}>
      <List
        ref={list}
        layout="grouped"
        data={isFirstBatch ? rows.slice(0, firstBatchSize) : rows}
        windowSize={5}
        keyExtractor={keyOf}
        renderItem={renderRow}
        underDock={!picked}
        onScroll={({ nativeEvent }) => {
          scrollOffset.current = nativeEvent.contentOffset.y;
        }}
        onRefresh={read.reload}
        onEndReached={hasMore ? read.loadMore : undefined}
        ListHeaderComponent={header}
        ListEmptyComponent={empty}
        ListFooterComponent={hasMore ? <SkeletonRows count={1} /> : null}
        ListFooterComponentStyle={styles.footer}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  results: { flex: 1 },
  footer: { marginTop: spacing.betweenCards },
});
