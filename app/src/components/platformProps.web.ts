import type { KeyboardEvent, MouseEvent } from 'react';
import type * as Phone from './platformProps';

const pressOnSpace = {
  onKeyDown(event: KeyboardEvent<HTMLElement>): void {
    if (event.key === ' ' && event.target === event.currentTarget) {
      event.preventDefault();
      event.currentTarget.click();
    }
  },
};

// react-native-web presses only buttons on Space, not switches, tick boxes or tabs.
export const spaceKeyProps: typeof Phone.spaceKeyProps = role =>
  role === 'button' ? undefined : pressOnSpace;

export const chosenProps: typeof Phone.chosenProps = chosen => ({
  'aria-pressed': chosen,
});

export const keepFocusProps: typeof Phone.keepFocusProps = {
  onMouseDown: (event: MouseEvent) => event.preventDefault(),
};

// In a browser, "on-drag" would also blur a field that is being scrolled into view.
export const scrollKeyboardProps: typeof Phone.scrollKeyboardProps = {
  keyboardShouldPersistTaps: 'handled',
  // Lets a keyboard scroll content that has no controls.
  tabIndex: 0,
};
