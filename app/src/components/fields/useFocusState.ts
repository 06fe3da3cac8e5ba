import { useState } from 'react';
import type { TextInputProps } from 'react-native';

type FocusHandlers = Pick<TextInputProps, 'onFocus' | 'onBlur'>;

/** Tracks an input's focus while still calling its owner's handlers. */
export function useFocusState({ onFocus, onBlur }: FocusHandlers = {}): [
  boolean,
  FocusHandlers,
] {
  const [focused, setFocused] = useState(false);
  return [
    focused,
    {
      onFocus: event => {
        setFocused(true);
        onFocus?.(event);
      },
      onBlur: event => {
        setFocused(false);
        onBlur?.(event);
      },
    },
  ];
}
