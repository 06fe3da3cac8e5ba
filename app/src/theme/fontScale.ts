import { useWindowDimensions, type TextStyle } from 'react-native';

type FontMetrics = { fontSize: number; lineHeight: number };

/** The user's text size setting, where 1 is the default. */
export const useFontScale = (): number => useWindowDimensions().fontScale;

/** Phones scale text natively, so they need no extra style. */
export const getScaledFontStyle = (
  _metrics: FontMetrics,
  _maxScale: number,
): TextStyle | undefined => undefined;
