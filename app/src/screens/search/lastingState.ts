import { useEffect, useState, type Dispatch, type SetStateAction } from 'react';
import { useSyncEngine } from '../../context/SyncEngineContext';

/**
 * Makes a `useState` that lasts as long as the session. Turning a tablet or resizing
 * a window moves the list to another pane, which mounts it afresh.
 */
export function lastingState<Value>(
  initial: Value,
): () => [Value, Dispatch<SetStateAction<Value>>] {
  const kept = new WeakMap<object, Value>();
  return function useLastingState() {
    const { store } = useSyncEngine();
    const [value, setValue] = useState(kept.get(store) ?? initial);
    useEffect(() => void kept.set(store, value), [store, value]);
    return [value, setValue];
  };
}
