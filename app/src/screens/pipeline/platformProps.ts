/** Phones move the focus with a keyboard's arrows by themselves. */
export const arrowKeyProps: object = {};

/** A style for a scroll view inside a sideways gesture. On phones it needs none. */
export const scrollsOnlyDown: object = {};

/** A style for a box of fixed size. On phones it needs none. */
export const selfContained: object = {};
