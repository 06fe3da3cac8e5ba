import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  inkOf,
  radius,
  spacing,
  washOf,
  useTheme,
  type Hue,
} from '../../theme';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable, type TouchableProps } from '../Touchable';

type Props = Pick<TouchableProps, 'onPress' | 'disabled' | 'aria-label'> & {
  label: string;
  hue?: Hue;
  icon?: IconName;
  solid?: boolean;
  large?: boolean;
};

/** A status or stage. With `onPress` it gains a chevron, to show that it can be changed. */
export const Pill = ({
  label,
  hue = 'slate',
  icon,
  solid,
  large,
  ...touch
}: Props): ReactElement => {
  const { colors } = useTheme();
  const ink = solid ? 'onBrand' : inkOf(hue);
  const backgroundColor = colors[solid ? inkOf(hue) : washOf(hue)];

  const pill = (
    <View style={[styles.pill, large && styles.large, { backgroundColor }]}>
      {icon && <Icon name={icon} size={14} color={ink} />}
      <Text variant="label" color={ink} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {touch.onPress && !touch.disabled && (
        <Icon name="chevron-down" size={16} color={ink} />
      )}
    </View>
  );

  return touch.onPress ? (
    <Touchable aria-label={label} style={styles.target} {...touch}>
      {pill}
    </Touchable>
  ) : (
    pill
  );
};

const styles = StyleSheet.create({
  target: { justifyContent: 'center', borderRadius: radius.tag },
  pill: {
    minHeight: 24,
    maxWidth: 200,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.tag,
  },
  large: {
    minHeight: 32,
    paddingHorizontal: spacing.md,
    borderRadius: radius.round,
  },
  label: { flexShrink: 1 },
});
