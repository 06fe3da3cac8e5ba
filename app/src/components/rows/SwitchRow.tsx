import { useEffect, useState, type ReactElement } from 'react';
import { Animated, View } from 'react-native';
import { makeStyles, motion, radius } from '../../theme';
import { useReduceMotion } from '../hooks/useReduceMotion';
import { Row, type RowProps } from './Row';

type Props = Omit<RowProps, 'onPress' | 'trailing'> & {
  checked: boolean;
  onChange: (checked: boolean) => void;
};

const THUMB_TRAVEL = 20;

// Only a picture: the whole row is the switch.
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

const useStyles = makeStyles(colors => ({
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
