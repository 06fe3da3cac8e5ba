import { useEffect, useState, type ReactElement } from 'react';
import { Animated, View } from 'react-native';
import { makeStyles, motion, radius, spacing } from '../../theme';
import { useReduceMotion } from '../hooks/useReduceMotion';
import { Touchable } from '../Touchable';
import { Row, type RowProps } from './Row';

type Props = Omit<RowProps, 'onPress' | 'trailing'> & {
  checked: boolean;
  onChange: (checked: boolean) => void;
};

const THUMB_TRAVEL = 20;

// Only a picture: what holds it is the switch.
const Track = ({ checked }: Pick<Props, 'checked'>): ReactElement => {
  const styles = useStyles();
  const duration = useReduceMotion() ? 0 : motion.exitMs;
  const toValue = checked ? THUMB_TRAVEL : 0;
  const [translateX] = useState(() => new Animated.Value(toValue));

  useEffect(() => {
    const slide = Animated.timing(translateX, {
      toValue,
      duration,
      useNativeDriver: motion.useNativeDriver,
    });
    slide.start();
    return () => slide.stop();
  }, [translateX, toValue, duration]);

  return (
    <View style={[styles.track, checked && styles.on]}>
      <Animated.View style={[styles.thumb, { transform: [{ translateX }] }]} />
    </View>
  );
};

export const SwitchRow = ({
  checked,
  onChange,
  ...row
}: Props): ReactElement => (
  <Row
    role="switch"
    aria-checked={checked}
    onPress={() => onChange(!checked)}
    trailing={<Track checked={checked} />}
    {...row}
  />
);

/** For the `action` of a row that opens something when pressed. */
export const Switch = ({
  label,
  checked,
  disabled,
  onChange,
}: Pick<Props, 'checked' | 'disabled' | 'onChange'> & {
  label: string;
}): ReactElement => (
  <Touchable
    role="switch"
    aria-label={label}
    aria-checked={checked}
    disabled={disabled}
    onPress={() => onChange(!checked)}
    style={useStyles().alone}
  >
    <Track checked={checked} />
  </Touchable>
);

const useStyles = makeStyles(colors => ({
  alone: { justifyContent: 'center', paddingHorizontal: spacing.xs },
  track: {
    width: 48,
    padding: 3,
    borderRadius: radius.round,
    backgroundColor: colors.edge,
  },
  on: { backgroundColor: colors.brand },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radius.round,
    backgroundColor: colors.onBrand,
  },
}));
