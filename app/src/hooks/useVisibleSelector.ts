import { useScreenFocused } from '../components/hooks/useScreenFocused';
import { useWideWindow } from '../components/hooks/useWideWindow';
import type { RootState } from '../redux/store';
import { useAppSelector } from './useAppSelector';

const alwaysEqual = (): boolean => true;

/** As `useAppSelector`, but keeps its last value while the screen is hidden, so that it cannot delay the visible one. */
export function useVisibleSelector<Value>(
  selector: (state: RootState) => Value,
  isEqual?: (previous: Value, next: Value) => boolean,
): Value {
  const isFocused = useScreenFocused();
  // In a wide window, an unfocused list is visible beside its detail.
  const isVisible = useWideWindow() || isFocused;
  return useAppSelector(selector, isVisible ? isEqual : alwaysEqual);
}
