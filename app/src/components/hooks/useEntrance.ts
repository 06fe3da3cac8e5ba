import { useEffect, useState } from 'react';
import { Animated, type ViewStyle } from 'react-native';
import { motion } from '../../theme';
import { useReduceMotion } from './useReduceMotion';

type Entrance = {
  /** Runs from 0 (away) to 1 (in place). */
  progress: Animated.Value;
  /** A style that rises by `distance`, or only fades under Reduce Motion. */
  slideFrom: (distance: number) => Animated.WithAnimatedObject<ViewStyle>;
};

export function useEntrance(shown: boolean): Entrance {
  const [progress] = useState(() => new Animated.Value(0));
  const reduceMotion = useReduceMotion();

  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: shown ? 1 : 0,
      duration: shown ? motion.enterMs : motion.exitMs,
      easing: motion.easeOut,
      useNativeDriver: motion.useNativeDriver,
    });
    animation.start();
    return () => animation.stop();
  }, [progress, shown]);

  const slideFrom: Entrance['slideFrom'] = distance => {
    const translateY = progress.interpolate({
      inputRange: [0, 1],
      outputRange: [distance, 0],
    });
    return reduceMotion
      ? { opacity: progress }
      : { transform: [{ translateY }] };
  };

  return { progress, slideFrom };
}
