import type { Role, ScrollViewProps } from 'react-native';

/** Phones press any focused control on Space by themselves. */
export const spaceKeyProps = (_role: Role): object | undefined => undefined;

/** Tells assistive technology that a button is the chosen one. */
export const chosenProps = (chosen?: boolean): object => ({
  'aria-selected': chosen,
});

/** For buttons that act on a focused input. On phones a tap never takes its focus. */
export const keepFocusProps: object = {};

export const scrollKeyboardProps: Pick<
  ScrollViewProps,
  'keyboardDismissMode' | 'keyboardShouldPersistTaps' | 'tabIndex'
> = {
  keyboardDismissMode: 'on-drag',
  keyboardShouldPersistTaps: 'handled',
};
