import type * as Phone from './fontScale';

const defaultFontSizePx = 16;

// react-native-web sizes text in pixels, which ignores the browser's font size setting.
const fontScale =
  parseFloat(getComputedStyle(document.documentElement).fontSize) /
  defaultFontSizePx;

export const useFontScale: typeof Phone.useFontScale = () => fontScale;

export const getScaledFontStyle: typeof Phone.getScaledFontStyle = (
  { fontSize, lineHeight },
  maxScale,
) => {
  const scale = Math.min(fontScale, maxScale);
  return scale === 1
    ? undefined
    : { fontSize: fontSize * scale, lineHeight: lineHeight * scale };
};
