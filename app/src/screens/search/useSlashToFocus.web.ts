import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type RefObject } from 'react';
import type { TextInput } from 'react-native';

export function useSlashToFocus(input: RefObject<TextInput | null>): void {
  useFocusEffect(
    useCallback(() => {
      const focusOnSlash = (event: KeyboardEvent): void => {
        const isKeyboardInUse = document.activeElement?.closest(
          'input, textarea, [role=dialog]',
        );
        if (event.key === '/' && !isKeyboardInUse) {
          event.preventDefault();
          input.current?.focus();
        }
      };
      document.addEventListener('keydown', focusOnSlash);
      return () => document.removeEventListener('keydown', focusOnSlash);
    }, [input]),
  );
}
