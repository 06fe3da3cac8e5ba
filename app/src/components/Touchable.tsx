import type { ReactElement, ReactNode, Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { makeStyles, motion, sizes } from '../theme';
import { spaceKeyProps } from './platformProps';

export type TouchableProps = Omit<PressableProps, 'style' | 'children'> & {
  /** Buttons and cards shrink when pressed; rows and bare icons take a tint. */
  feedback?: 'scale' | 'tint';
  style?: StyleProp<ViewStyle>;
  /** Replaces the usual look while pressed or hovered. */
  activeStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
};

// Browsers add `hovered`, which React Native's types leave out.
type Interaction = { pressed: boolean; hovered?: boolean };

export const Touchable = ({
  feedback = 'scale',
  role = 'button',
  style,
  activeStyle,
  ...rest
}: TouchableProps): ReactElement => {
  const styles = useStyles();
  const scales = feedback === 'scale';
  const active = activeStyle ?? (scales ? styles.dimmed : styles.tinted);

  return (
    <Pressable
      role={role}
      style={({ pressed, hovered }: Interaction) => [
        styles.target,
        style,
        (pressed || hovered) && !rest.disabled && active,
        pressed && scales && styles.shrunk,
      ]}
      {...spaceKeyProps(role)}
      {...rest}
    />
  );
};

const useStyles = makeStyles(colors => ({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  dimmed: { opacity: 0.85 },
  tinted: { backgroundColor: colors.well },
  shrunk: { transform: [{ scale: motion.pressScale }] },
}));
