import type { RefObject } from 'react';
import type { TextInput } from 'react-native';

/** Phones report no key presses outside an input, so this is for browsers only. */
export function useSlashToFocus(_input: RefObject<TextInput | null>): void {}
