export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  xxxl: 40,
  gutter: 16,
  betweenCards: 10,
  cardX: 14,
  cardY: 12,
} as const;

export const sizes = {
  touchTarget: 44,
  control: 48,
  dock: 64,
  rail: 76,
  /** Room at the end of a list, so that its last row clears the tab dock. */
  listEnd: 110,
  listPane: 308,
  dialog: 340,
  wideSheet: 420,
  signIn: 440,
  form: 640,
  narrowWindow: 360,
  wideWindow: 900,
} as const;
