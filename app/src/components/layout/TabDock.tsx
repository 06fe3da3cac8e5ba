import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, radius, shadows, sizes, spacing } from '../../theme';
import { useKeyboardHeight } from '../hooks/useKeyboardHeight';
import { useWideWindow } from '../hooks/useWideWindow';
import { Logo } from '../Logo';
import { useToastClearance } from '../toast/useToastClearance';
import { DockTab, type DockItem } from './DockTab';

type Props<Key extends string> = {
  items: readonly DockItem<Key>[];
  active: Key;
  onPress: (key: Key) => void;
  /** Shown at the foot of the rail, in wide windows only. */
  railFooter?: ReactNode;
};

const MARGIN = 10;

export function TabDock<Key extends string>({
  items,
  active,
  onPress,
  railFooter,
}: Props<Key>): ReactElement | null {
  const styles = useStyles();
  const wide = useWideWindow();
  const typing = useKeyboardHeight() > 0;
  const insets = useSafeAreaInsets();
  const bottom = Math.max(insets.bottom, MARGIN);
  useToastClearance(wide || typing ? 0 : bottom + sizes.dock);

  const tabs = items.map(item => (
    <DockTab
      key={item.key}
      item={item}
      active={item.key === active}
      inRail={wide}
      onPress={() => onPress(item.key)}
    />
  ));

  if (wide) {
    const margins = {
      marginTop: insets.top + MARGIN,
      marginLeft: insets.left + MARGIN,
      marginBottom: bottom,
    };
    return (
      <View style={styles.railGround}>
        <View style={[styles.surface, styles.rail, margins]}>
          <Logo size={40} />
          <View role="tablist" style={styles.railTabs}>
            {tabs}
          </View>
          {railFooter}
        </View>
      </View>
    );
  }
  return typing ? null : (
    <>
      <View style={[styles.backdrop, { height: bottom + radius.dock }]} />
      <View role="tablist" style={[styles.surface, styles.dock, { bottom }]}>
        {tabs}
      </View>
    </>
  );
}

const useStyles = makeStyles(colors => ({
  surface: {
    borderRadius: radius.dock,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  // Hides the strip of scrolling content below the dock.
  backdrop: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: colors.canvas,
  },
  dock: {
    ...shadows.dock,
    position: 'absolute',
    left: MARGIN,
    right: MARGIN,
    minHeight: sizes.dock,
    flexDirection: 'row',
    padding: spacing.xs,
  },
  railGround: { height: '100%', backgroundColor: colors.canvas },
  rail: {
    ...shadows.card,
    flex: 1,
    width: sizes.rail,
    alignItems: 'center',
    gap: 20,
    paddingVertical: spacing.cardX,
  },
  railTabs: { flex: 1, alignSelf: 'stretch', gap: 6, paddingHorizontal: 6 },
}));
