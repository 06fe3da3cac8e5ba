import { useCallback } from 'react';
import { useSyncEngine } from '../context/SyncEngineContext';
import { draftChanged } from '../redux/slice/outboxSlice';
import { useAppSelector } from './useAppSelector';

/** State that survives leaving the screen and restarting the app. Setting undefined forgets it. */
export function useDraft<Value>(
  name: string,
): [Value | undefined, (value: Value | undefined) => void] {
  const { store } = useSyncEngine();
  const value = useAppSelector(
    state => state.outbox.drafts[name] as Value | undefined,
  );
  const setValue = useCallback(
    (next: Value | undefined) =>
      void store.dispatch(draftChanged({ name, value: next })),
    [store, name],
  );
  return [value, setValue];
}
