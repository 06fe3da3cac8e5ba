import type { RequestOf, RouteName } from '@deskhand/core';
import { useCallback, useEffect, useRef } from 'react';
import { useSyncEngine } from '../context/SyncEngineContext';
import type { Outcome } from '../services/sync/outbox';

type Submit = <Name extends RouteName>(
  route: Name,
  request: RequestOf<Name>,
  replaces?: string,
) => Promise<Outcome<Name>>;

/** Saves a form through the outbox. A refusal comes back here, or to the unsent list if the form has closed. */
export function useSubmit(): Submit {
  const { outbox } = useSyncEngine();
  const mounted = useRef(false);
  useEffect(() => {
    mounted.current = true;
    return () => {
      mounted.current = false;
    };
  }, []);
  return useCallback<Submit>(
    (route, request, replaces) =>
      outbox.submit(route, request, {
        replaces,
        isWatched: () => mounted.current,
      }),
    [outbox],
  );
}
