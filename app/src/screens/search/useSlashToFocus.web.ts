import { useEffect, type RefObject } from 'react';
import type { TextInput } from 'react-native';
import { useScreenFocused } from '../../components/hooks/useScreenFocused';

export function useSlashToFocus(input: RefObject<TextInput | null>): void {
  const onShow = useScreenFocused();
  useEffect(() => {
    const focusOnSlash = (event: KeyboardEvent): void => {
      const isBusy = document.activeElement?.closest(
        'input, textarea, [role=dialog]',
      );
      if (onShow && event.key === '/' && !isBusy) {
        event.preventDefault();
        input.current?.focus();
      }
    };
    document.addEventListener('keydown', focusOnSlash);
    return () => document.removeEventListener('keydown', focusOnSlash);
  }, [onShow, input]);
}
