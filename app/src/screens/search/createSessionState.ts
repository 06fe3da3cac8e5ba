import { useEffect, useState, type Dispatch, type SetStateAction } from 'react';
import { useSyncEngine } from '../../context/SyncEngineContext';

/**
 * Creates a `useState` hook whose value persists for the session. Rotating a tablet or resizing
 * a window moves the list to another pane, which remounts it.
 */
export function createSessionState<Value>(
  initial: Value,
): () => [Value, Dispatch<SetStateAction<Value>>] {
  const valuesByStore = new WeakMap<object, Value>();
  return function useSessionState() {
    const { store } = useSyncEngine();
    const [value, setValue] = useState(valuesByStore.get(store) ?? initial);
    useEffect(() => void valuesByStore.set(store, value), [store, value]);
    return [value, setValue];
  };
}
