import type { SearchRow } from '@deskhand/core';
import { useScrollToTop } from '@react-navigation/native';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import {
  StyleSheet,
  View,
  type FlatList,
  type ListRenderItem,
} from 'react-native';
import { List, SkeletonRows } from '../../../components';
import { useIdBesideList } from '../../../navigation/useScreens';
import { spacing } from '../../../theme';
import type { Search } from '../searchDevice';
import type { Results } from '../useResults';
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

const keyOf = ({ type, id }: SearchRow): string => `${type} ${id}`;

export const ResultList = ({
  search,
  results: { rows, read, offline },
  selection: { picked, toggle },
  header,
  empty,
  onOpen,
}: Props): ReactElement => {
  const list = useRef<FlatList<SearchRow>>(null);
  const openId = useIdBesideList();
  const hasMore = read.hasMore && !offline;
  useScrollToTop(list);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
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
        data={rows}
        keyExtractor={keyOf}
        renderItem={renderRow}
        underDock={!picked}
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
