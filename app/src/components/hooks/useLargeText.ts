import { fontScales, useFontScale } from '../../theme';

/** True when the system's text is so large that things side by side should stack. */
export const useLargeText = (): boolean => useFontScale() > fontScales.large;
