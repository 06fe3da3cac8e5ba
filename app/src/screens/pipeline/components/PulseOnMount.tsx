import { useEffect, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { motion } from '../../../theme';

/** A view that scales up and back once when it mounts. */
export const PulseOnMount = ({ style, children }: ViewProps): ReactElement => {
  const scale = useSharedValue(1);
  const swelling = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));
  useEffect(() => {
    const half = { duration: motion.settleMs };
    scale.set(withSequence(withTiming(1.25, half), withTiming(1, half)));
  }, [scale]);
  return <Animated.View style={[style, swelling]}>{children}</Animated.View>;
};
