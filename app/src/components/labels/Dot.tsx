import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { inkOf, useTheme, type Hue } from '../../theme';

type Props = { hue: Hue };

export const Dot = ({ hue }: Props): ReactElement => {
  const { colors } = useTheme();
  return <View style={[styles.dot, { backgroundColor: colors[inkOf(hue)] }]} />;
};

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: 4 },
});
