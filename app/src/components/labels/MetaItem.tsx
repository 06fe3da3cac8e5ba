import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, typography, type ColorToken } from '../../theme';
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
}: Props): ReactElement => (
  <View style={styles.item}>
    <Icon name={icon} size={15} color={color} style={styles.icon} />
    <Text variant="meta" color={color} style={styles.label} {...textProps}>
      {label}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  item: { flexDirection: 'row', flexShrink: 1, gap: spacing.xs },
  icon: { lineHeight: typography.meta.lineHeight },
  label: { flexShrink: 1 },
});
