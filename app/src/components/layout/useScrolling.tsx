import { useState } from 'react';
import {
  RefreshControl,
  StyleSheet,
  type ScrollViewProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing, useTheme } from '../../theme';
import { scrollKeyboardProps } from '../platformProps';

export type ScrollingOptions = {
  /** Turns on pull to refresh. The spinner shows until the returned promise settles. */
  onRefresh?: () => unknown;
  /** Leaves room at the end for the tab dock. */
  underDock?: boolean;
};

type Scrolling = {
  scrollProps: typeof scrollKeyboardProps &
    Pick<ScrollViewProps, 'refreshControl'>;
  contentStyle: StyleProp<ViewStyle>;
};

export function useScrolling({
  onRefresh,
  underDock,
}: ScrollingOptions): Scrolling {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const [refreshing, setRefreshing] = useState(false);

  async function refresh(): Promise<void> {
    setRefreshing(true);
    try {
      await onRefresh?.();
    } finally {
      setRefreshing(false);
    }
  }

  const refreshControl = onRefresh && (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={refresh}
      tintColor={colors.brand}
      colors={[colors.brand]}
      progressBackgroundColor={colors.card}
    />
  );
  const end = bottom + spacing.xl;
  const paddingBottom = underDock
    ? Math.max(sizes.listEnd, end + sizes.dock)
    : end;

  return {
    scrollProps: { ...scrollKeyboardProps, refreshControl },
    contentStyle: [styles.content, { paddingBottom }],
  };
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.gutter,
  },
});
