import { Easing, Platform } from 'react-native';

export const motion = {
  pressScale: 0.98,
  enterMs: 240,
  exitMs: 160,
  settleMs: 250,
  pulseMs: 800,
  pulseOpacity: 0.45,
  easeOut: Easing.out(Easing.cubic),
  useNativeDriver: Platform.OS !== 'web',
} as const;
