import { useCallback, type ReactElement, type Ref } from 'react';
import {
  FlatList,
  StyleSheet,
  View,
  type FlatListProps,
  type ListRenderItem,
} from 'react-native';
import { spacing } from '../../theme';
import { GroupItem } from '../rows/GroupItem';
import { useScrolling, type ScrollingOptions } from './useScrolling';

type Props<Item> = Omit<
  FlatListProps<Item>,
  'onRefresh' | 'refreshing' | 'renderItem'
> &
  ScrollingOptions & {
    renderItem: ListRenderItem<Item>;
    /** Rows that share one card, separate cards, or items left as they are. */
    layout?: 'grouped' | 'cards' | 'plain';
    ref?: Ref<FlatList<Item>>;
  };

const CardGap = (): ReactElement => <View style={styles.cardGap} />;

export function List<Item>({
  layout = 'plain',
  renderItem,
  onRefresh,
  underDock = true,
  contentContainerStyle,
  ...rest
}: Props<Item>): ReactElement {
  const { scrollProps, contentStyle } = useScrolling({ onRefresh, underDock });
  const lastIndex = (rest.data?.length ?? 0) - 1;

  const renderGrouped = useCallback<ListRenderItem<Item>>(
    info => (
      <GroupItem first={info.index === 0} last={info.index === lastIndex}>
        {renderItem(info)}
      </GroupItem>
    ),
    [renderItem, lastIndex],
  );

  return (
    <FlatList
      renderItem={layout === 'grouped' ? renderGrouped : renderItem}
      ItemSeparatorComponent={layout === 'cards' ? CardGap : undefined}
      contentContainerStyle={[contentStyle, contentContainerStyle]}
      windowSize={9}
      {...scrollProps}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ cardGap: { height: spacing.betweenCards } });
