import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Bone, Skeleton, useWideWindow } from '../../../components';
import { makeStyles, radius, spacing } from '../../../theme';

const count = (length: number): number[] => [...Array(length).keys()];

export const BoardSkeleton = (): ReactElement => {
  const styles = useStyles();
  const wide = useWideWindow();
  return (
    <Skeleton>
      <View style={styles.board}>
        {count(wide ? 6 : 2).map(lane => (
          <View
            key={lane}
            style={[styles.lane, wide ? styles.shared : styles.full]}
          >
            <Bone width={80} />
            {count(4).map(card => (
              <View key={card} style={styles.card}>
                <Bone width="70%" />
                <Bone width="45%" faint />
              </View>
            ))}
          </View>
        ))}
      </View>
    </Skeleton>
  );
};

const useStyles = makeStyles(colors => ({
  board: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.gutter,
    overflow: 'hidden',
  },
  lane: {
    gap: spacing.sm,
    padding: spacing.sm,
    paddingTop: spacing.lg,
    borderRadius: radius.dock,
    backgroundColor: colors.lane,
  },
  shared: { flex: 1 },
  full: { width: 280 },
  card: {
    height: 88,
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
}));
