import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { inkOf, washOf, useTheme, type Hue } from '../../theme';
import { Icon, type IconName } from '../Icon';

type Props = { icon: IconName; hue?: Hue; size?: number; round?: boolean };

export const IconTile = ({
  icon,
  hue = 'brand',
  size = 36,
  round,
}: Props): ReactElement => {
  const { colors } = useTheme();
  const shape = {
    width: size,
    height: size,
    borderRadius: size * (round ? 0.5 : 0.28),
    backgroundColor: colors[washOf(hue)],
  };
  return (
    <View style={[styles.tile, shape]}>
      <Icon name={icon} size={Math.round(size * 0.55)} color={inkOf(hue)} />
    </View>
  );
};

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
