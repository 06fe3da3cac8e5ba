import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { toDay } from '../../format';

function onReturn(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** The device's day, read again when the app comes back, as it may have been left open overnight. */
export function useToday(): string {
  return useSyncExternalStore(onReturn, () => toDay(Date.now()));
}
