import type { AnswerOf, RequestOf, RouteName } from '@deskhand/core';
import { useSyncEngine } from '../context/SyncEngineContext';
import { useLoaded, type Read, type ReadOptions } from './useLoaded';

/** Reads a route while the screen shows, and files the answer's entities in the store. No request, no read. */
export function useRead<Name extends RouteName>(
  name: Name,
  request: RequestOf<Name> | undefined,
  options?: ReadOptions,
): Read<AnswerOf<Name>> {
  const { call } = useSyncEngine();
  return useLoaded(
    request && name + JSON.stringify(request),
    signal => call(name, request as RequestOf<Name>, { signal }),
    options,
  );
}
