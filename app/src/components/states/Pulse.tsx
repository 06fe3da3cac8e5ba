import { useEffect, useState, type ReactElement } from 'react';
import { Animated, type ViewProps } from 'react-native';
import { motion } from '../../theme';
import { useReduceMotion } from '../hooks/useReduceMotion';

/** Fades its children out and in for as long as something is awaited. */
export const Pulse = ({ style, ...rest }: ViewProps): ReactElement => {
  const [phase] = useState(() => new Animated.Value(0));
  const reduceMotion = useReduceMotion();

  useEffect(() => {
    if (reduceMotion) {
      return undefined;
    }
    const pulse = Animated.loop(
      Animated.timing(phase, {
        toValue: 1,
        duration: motion.pulseMs * 2,
        isInteraction: false,
        useNativeDriver: motion.useNativeDriver,
      }),
    );
    pulse.start();
    return () => pulse.stop();
  }, [phase, reduceMotion]);

  const opacity = phase.interpolate({
    inputRange: [0, 0.5, 1],
    outputRange: [1, motion.pulseOpacity, 1],
  });
  return <Animated.View style={[style, { opacity }]} {...rest} />;
};
