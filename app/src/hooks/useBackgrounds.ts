import { maxBackgrounds } from '@deskhand/core';
import { splitIntoBatches } from '../api/splitIntoBatches';
import { useSyncEngine } from '../context/SyncEngineContext';
import { useLoaded, type Read } from './useLoaded';

/** Caches the candidates in `candidateIds`, with their applications and those applications' jobs. */
export function useBackgrounds(candidateIds: readonly string[]): Read<unknown> {
  const { call } = useSyncEngine();
  return useLoaded(candidateIds.join() || undefined, signal =>
    Promise.all(
      splitIntoBatches(candidateIds, maxBackgrounds).map(ids =>
        call(
          'getBackgrounds',
          { query: { candidateIds: ids.join() } },
          { signal },
        ),
      ),
    ),
  );
}
