import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardHeight } from './useKeyboardHeight';

/** Padding that clears the home bar, unless the keyboard already covers it. */
export function useBottomInset(atLeast: number): number {
  const { bottom } = useSafeAreaInsets();
  return useKeyboardHeight() > 0 ? atLeast : Math.max(bottom, atLeast);
}
