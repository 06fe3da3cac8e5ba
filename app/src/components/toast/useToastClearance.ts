import { useContext, useEffect } from 'react';
import { useScreenFocused } from '../hooks/useScreenFocused';
import { ToastStoreContext } from './toastStore';

/** Keeps toasts above a bar of this height for as long as its screen is in front. */
export function useToastClearance(height: number): void {
  const store = useContext(ToastStoreContext);
  const focused = useScreenFocused();
  useEffect(
    () => (focused ? store?.addBottomBar(height) : undefined),
    [store, focused, height],
  );
}
