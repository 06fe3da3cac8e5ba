import { useLayoutEffect, type RefObject } from 'react';
import type { TextInput } from 'react-native';

/** Fits a textarea to its text, between its minimum and maximum heights. */
export function useGrowingInput(
  input: RefObject<TextInput | null>,
  text?: string,
): void {
  useLayoutEffect(() => {
    const area: unknown = input.current;
    if (area instanceof HTMLTextAreaElement) {
      // The margin holds the page's length, and so its scroll position, while measuring.
      Object.assign(area.style, {
        marginBottom: `${area.offsetHeight}px`,
        height: '0',
      });
      Object.assign(area.style, {
        height: `${area.scrollHeight}px`,
        marginBottom: '',
      });
    }
  }, [input, text]);
}
