import type { RequestOf, RouteName } from '@deskhand/core';
import { useCallback } from 'react';
import { useSyncEngine } from '../context/SyncEngineContext';
import { useToast } from '../context/ToastContext';

type Queue = <Name extends RouteName>(
  route: Name,
  request: RequestOf<Name>,
  replaces?: string,
) => Promise<string | undefined>;

/** For one-tap changes. Resolves with the command's key once it is on the device; otherwise says why not. */
export function useQueue(): Queue {
  const { outbox } = useSyncEngine();
  const { showToast } = useToast();
  return useCallback<Queue>(
    async (route, request, replaces) => {
      const stored = await outbox.queue(route, request, replaces);
      if (stored.status === 'queued') {
        return stored.key;
      }
      showToast({ tone: 'error', message: stored.problem.message });
      return undefined;
    },
    [outbox, showToast],
  );
}
