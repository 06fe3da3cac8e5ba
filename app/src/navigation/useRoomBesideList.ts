import {
  useIsFocused,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import { createContext, useContext, useLayoutEffect } from 'react';

/** Set around the detail while a wide window has a list for it. */
export const ListPane = createContext<{
  folded: boolean;
  setNeededWidth(width: number): void;
} | null>(null);

/**
 * Folds a wide window's list away while this screen shows, if it could not otherwise have `width`.
 * Returns whether the list that opened it still stands beside it.
 */
export function useRoomBesideList(width: number): boolean {
  const { folded = true, setNeededWidth } = useContext(ListPane) ?? {};
  const focused = useIsFocused();
  const { key } = useRoute();
  const openedFromList = useNavigationState(
    ({ routes }) => routes[1]?.key === key,
  );

  useLayoutEffect(() => {
    if (!focused || !setNeededWidth) {
      return undefined;
    }
    setNeededWidth(width);
    return () => setNeededWidth(0);
  }, [focused, width, setNeededWidth]);

  return openedFromList && !folded;
}
