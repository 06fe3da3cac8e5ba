import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { inkOf, washOf, useTheme } from '../../theme';
import { Text } from '../Text';
import { hueOfName, initialsOf } from './monogram';

type Props = {
  name: string;
  size?: number;
  /** Firms are rounded squares; people are round. */
  firm?: boolean;
};

export const Avatar = memo(({ name, size = 40, firm }: Props): ReactElement => {
  const { colors } = useTheme();
  const hue = hueOfName(name);
  const fontSize = Math.max(11, Math.round(size * 0.33));
  const shape = {
    width: size,
    height: size,
    borderRadius: size * (firm ? 0.28 : 0.5),
    backgroundColor: colors[washOf(hue)],
  };

  return (
    <View aria-hidden style={[styles.avatar, shape]}>
      <Text
        variant="strong"
        color={inkOf(hue)}
        maxFontSizeMultiplier={1}
        style={{ fontSize, lineHeight: Math.round(fontSize * 1.4) }}
      >
        {initialsOf(name)}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center' },
});
