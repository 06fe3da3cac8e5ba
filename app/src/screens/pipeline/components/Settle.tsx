import { useEffect, type ReactElement } from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { motion } from '../../../theme';

type Props = { distance: number };

/** Shifts everything after it by `distance`, then eases that to nothing. One of these moves a whole lane. */
export const Settle = ({ distance }: Props): ReactElement => {
  const offset = useSharedValue(distance);
  useEffect(() => {
    offset.set(
      withTiming(0, {
        duration: motion.settleMs,
        easing: Easing.out(Easing.cubic),
      }),
    );
  }, [offset]);
  return (
    <Animated.View
      style={useAnimatedStyle(() => ({ marginTop: offset.get() }))}
    />
  );
};
