import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, type ColorToken } from '../../theme';
import { Text } from '../Text';
import { Touchable, type TouchableProps } from '../Touchable';

type Props = Omit<TouchableProps, 'children'> & {
  label: string;
  color?: ColorToken;
  small?: boolean;
};

/** Bare words to tap. In any colour but the link blue, an underline says so. */
export const LinkButton = ({
  label,
  color = 'brandInk',
  small,
  style,
  ...rest
}: Props): ReactElement => (
  <Touchable style={[styles.button, style]} {...rest}>
    <Text
      variant={small ? 'label' : 'strong'}
      color={rest.disabled ? 'inkSoft' : color}
      style={color !== 'brandInk' && styles.underlined}
    >
      {label}
    </Text>
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tag,
  },
  underlined: { textDecorationLine: 'underline' },
});
