import type { Display } from '../scenes/display';

export type Variant = Display & { name: string };

// Wide comes last: crossing that breakpoint remounts a tab's list and closes its sheets.
export const standardVariants: Variant[] = [
  { name: '390-light', viewportName: '390', colorScheme: 'light' },
  { name: '390-dark', viewportName: '390', colorScheme: 'dark' },
  { name: '320-dark', viewportName: '320', colorScheme: 'dark' },
  { name: '320-light', viewportName: '320', colorScheme: 'light' },
  { name: 'wide-light', viewportName: 'wide', colorScheme: 'light' },
  { name: 'wide-dark', viewportName: 'wide', colorScheme: 'dark' },
];

/** Captured with `largeFontScale`, after `applyLongNames`. */
export const largeTextVariants: Variant[] = [
  { name: 'large-text', viewportName: '390', colorScheme: 'light' },
];

export const largeFontScale = 1.5;
