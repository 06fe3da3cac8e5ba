import { StyleSheet, View, type ViewStyle } from 'react-native';
import { motion } from '../../theme';
import { useReduceMotion } from '../hooks/useReduceMotion';
import type * as Phone from './Pulse';

/** Browsers have no native driver, so `Animated` would render on every frame. A CSS animation renders once. */
export const Pulse: typeof Phone.Pulse = ({ style, ...rest }) => {
  const reduceMotion = useReduceMotion();
  return <View style={[style, !reduceMotion && styles.pulse]} {...rest} />;
};

const styles = StyleSheet.create({
  pulse: {
    animationKeyframes: [{ '50%': { opacity: motion.pulseOpacity } }],
    animationDuration: `${motion.pulseMs * 2}ms`,
    animationIterationCount: 'infinite',
  } as ViewStyle,
});
