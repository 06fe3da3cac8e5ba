import { useEffect, useState, type RefObject } from 'react';
import { Platform, type TextInput } from 'react-native';
import { motion } from '../../theme';

/**
 * Returns the `autoFocus` prop for the input. Android opens no keyboard while
 * a sheet's window is still appearing, so there the focus follows the animation.
 */
export function useAutoFocus(
  inputRef: RefObject<TextInput | null>,
  autoFocus = false,
): boolean {
  const [isDeferred] = useState(autoFocus && Platform.OS === 'android');

  useEffect(() => {
    if (!isDeferred) {
      return undefined;
    }
    const timer = setTimeout(() => inputRef.current?.focus(), motion.enterMs);
    return () => clearTimeout(timer);
  }, [isDeferred, inputRef]);

  return autoFocus && !isDeferred;
}
