import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  fontScales,
  spacing,
  typography,
  useFontScale,
  type ColorToken,
} from '../../theme';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

type Props = {
  icon: IconName;
  label: ReactNode;
  color?: ColorToken;
  bold?: boolean;
  numberOfLines?: number;
};

export const MetaItem = ({
  icon,
  label,
  color = 'inkSoft',
  ...textProps
}: Props): ReactElement => {
  const fontScale = Math.min(useFontScale(), fontScales.max);
  // Centres the icon on the label's first line.
  const lineHeight = typography.meta.lineHeight * fontScale;
  return (
    <View style={styles.item}>
      <Icon name={icon} size={15} color={color} style={{ lineHeight }} />
      <Text variant="meta" color={color} style={styles.label} {...textProps}>
        {label}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  item: { flexDirection: 'row', flexShrink: 1, gap: spacing.xs },
  label: { flexShrink: 1 },
});
