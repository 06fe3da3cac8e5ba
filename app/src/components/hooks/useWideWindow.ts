import { useWindowDimensions } from 'react-native';
import { sizes } from '../../theme';

/** True where there is room for a rail, and for a list beside its detail. */
export const useWideWindow = (): boolean =>
  useWindowDimensions().width >= sizes.wideWindow;
