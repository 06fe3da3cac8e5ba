import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles, radius, spacing } from '../../theme';
import { Text } from '../Text';

type Props = { count: number; style?: StyleProp<ViewStyle> };

const MAX_SHOWN = 99;

export const Badge = ({ count, style }: Props): ReactElement | null => {
  const styles = useStyles();
  if (count <= 0) {
    return null;
  }
  return (
    <View style={[styles.badge, style]}>
      <Text variant="micro" color="onBrand" bold numberOfLines={1}>
        {count > MAX_SHOWN ? `${MAX_SHOWN}+` : count}
      </Text>
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  badge: {
    minWidth: 21,
    minHeight: 21,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.badInk,
  },
}));
