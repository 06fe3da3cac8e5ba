import { useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useSyncExternalStore } from 'react';
import { useWideWindow } from '../components/hooks/useWideWindow';
import { useSyncEngine } from '../context/SyncEngineContext';
import type { RootState } from '../redux/store';

/** As `useAppSelector`, but ignores store updates while the screen is hidden, so that it cannot delay the visible one. */
export function useVisibleSelector<Value>(
  selector: (state: RootState) => Value,
  isEqual: (previous: Value, next: Value) => boolean = Object.is,
): Value {
  const { store } = useSyncEngine();
  const navigation = useNavigation();
  const isWideWindow = useWideWindow();
  const snapshotRef = useRef<{ value: Value }>(undefined);

  const subscribe = useCallback(
    (onChange: () => void) => {
      const removeFocusListener = navigation.addListener('focus', onChange);
      const unsubscribe = store.subscribe(() => {
        // In a wide window, an unfocused list is visible beside its detail.
        if (isWideWindow || navigation.isFocused()) {
          onChange();
        }
      });
      return () => {
        removeFocusListener();
        unsubscribe();
      };
    },
    [store, navigation, isWideWindow],
  );

  return useSyncExternalStore(subscribe, () => {
    const value = selector(store.getState());
    if (!snapshotRef.current || !isEqual(snapshotRef.current.value, value)) {
      snapshotRef.current = { value };
    }
    return snapshotRef.current.value;
  });
}
