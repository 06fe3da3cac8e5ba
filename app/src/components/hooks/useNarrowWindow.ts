import { useWindowDimensions } from 'react-native';
import { sizes } from '../../theme';

/** True on the smallest phones, where rows omit decoration to keep their text whole. */
export const useNarrowWindow = (): boolean =>
  useWindowDimensions().width < sizes.narrowWindow;
