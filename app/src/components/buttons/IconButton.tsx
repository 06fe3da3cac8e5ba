import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, type ColorToken } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { Touchable, type TouchableProps } from '../Touchable';

type Props = Omit<TouchableProps, 'children'> & {
  icon: IconName;
  label: string;
  color?: ColorToken;
  size?: number;
};

export const IconButton = ({
  icon,
  label,
  color = 'ink',
  size = 24,
  style,
  ...rest
}: Props): ReactElement => (
  <Touchable
    aria-label={label}
    feedback="tint"
    style={[styles.button, rest.disabled && styles.disabled, style]}
    {...rest}
  >
    <Icon name={icon} size={size} color={color} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  disabled: { opacity: 0.35 },
});
