import { useEffect } from 'react';
import type { Read } from './useLoaded';

/** While `isEnabled`, reloads `read` `intervalMs` after each response or failure. */
export function usePolling(
  { data, problem, reload }: Read<unknown>,
  intervalMs: number,
  isEnabled: boolean,
): void {
  // A failed request changes only `problem`, so it is a dependency too.
  useEffect(() => {
    const timer = isEnabled ? setTimeout(reload, intervalMs) : undefined;
    return () => clearTimeout(timer);
  }, [data, problem, reload, intervalMs, isEnabled]);
}
