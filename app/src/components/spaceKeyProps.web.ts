import type { KeyboardEvent } from 'react';
import type { Role } from 'react-native';

const pressOnSpace = {
  onKeyDown(event: KeyboardEvent<HTMLElement>): void {
    if (event.key === ' ' && event.target === event.currentTarget) {
      event.preventDefault();
      event.currentTarget.click();
    }
  },
};

/** react-native-web presses only buttons on Space, not switches, tick boxes or tabs. */
export const spaceKeyProps = (role: Role): object | undefined =>
  role === 'button' ? undefined : pressOnSpace;
