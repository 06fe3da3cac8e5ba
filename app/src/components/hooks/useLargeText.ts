import { useWindowDimensions } from 'react-native';
import { fontScales } from '../../theme';

/** True when the system's text is so large that things side by side should stack. */
export const useLargeText = (): boolean =>
  useWindowDimensions().fontScale > fontScales.large;
