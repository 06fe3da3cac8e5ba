import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { makeStyles, spacing } from '../../theme';
import { useWideWindow } from '../hooks/useWideWindow';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

type Props<Key extends string> = {
  tabs: readonly { key: Key; label: string }[];
  active: Key;
  onChange: (key: Key) => void;
  /** Drops the gutter, for use inside something that already has one. */
  flush?: boolean;
};

export function SectionTabs<Key extends string>({
  tabs,
  active,
  onChange,
  flush,
}: Props<Key>): ReactElement {
  const styles = useStyles();
  const compact = useWideWindow() && !flush;

  return (
    <View>
      <View style={styles.rule} />
      <ScrollView
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        alwaysBounceHorizontal={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.filling, !flush && styles.gutter]}
      >
        {tabs.map(({ key, label }) => (
          <Touchable
            key={key}
            role="tab"
            aria-selected={key === active}
            feedback="tint"
            onPress={() => onChange(key)}
            style={[
              styles.tab,
              compact ? styles.compact : styles.filling,
              key === active && styles.active,
            ]}
          >
            <Text
              variant="strong"
              color={key === active ? 'brandInk' : 'inkSoft'}
            >
              {label}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  rule: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 1,
    backgroundColor: colors.line,
  },
  gutter: { paddingHorizontal: spacing.gutter },
  tab: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  filling: { flexGrow: 1 },
  compact: { paddingHorizontal: spacing.xl },
  active: { borderColor: colors.brand },
}));
