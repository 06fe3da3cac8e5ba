import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  Icon,
  Text,
  Touchable,
  useLargeText,
  useNarrowWindow,
  type Action,
  type IconName,
} from '../../../components';
import { makeStyles, radius, sizes, spacing } from '../../../theme';

export type ActionTile = Action & { icon: IconName };

type Props = { actions: readonly ActionTile[] };

export const ActionTiles = ({ actions }: Props): ReactElement => {
  const styles = useStyles();
  const isLargeText = useLargeText();
  const isCompact = useNarrowWindow();
  return (
    <View style={[styles.tiles, isCompact && styles.compactTiles]}>
      {actions.map(({ label, icon, disabled, onPress }) => {
        const color = disabled ? 'inkSoft' : 'brandInk';
        return (
          <Touchable
            key={label}
            disabled={disabled}
            onPress={() => onPress()}
            style={[
              styles.tile,
              (isCompact || actions.length > 4) && styles.narrowTile,
              isLargeText && styles.largeTextTile,
              disabled && styles.disabled,
            ]}
          >
            <Icon name={icon} size={22} color={color} />
            <Text variant="label" color={color} centered>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
  },
  compactTiles: { gap: spacing.xs },
  tile: {
    flexGrow: 1,
    // Equal widths, except that a long label takes the room it needs.
    minWidth: '21%',
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 6,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.brandWash,
  },
  narrowTile: { minWidth: '15%', paddingHorizontal: spacing.xs },
  largeTextTile: {
    minWidth: '40%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    gap: spacing.sm,
  },
  disabled: { backgroundColor: colors.well, opacity: 0.7 },
}));
