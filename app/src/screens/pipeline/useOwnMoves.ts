import type { BodyOf } from '@deskhand/core';
import { useEffect, useEffectEvent } from 'react';
import { useSyncEngine } from '../../context/SyncEngineContext';
import type { Command } from '../../redux/slice/outboxSlice';

export type OwnMove = BodyOf<'moveApplications'>;

function moveIn({ route, request }: Command): OwnMove | undefined {
  if (route === 'moveApplication') {
    const { moveId, ...destination } = request.body as BodyOf<typeof route>;
    return {
      ...destination,
      moves: [{ applicationId: request.params?.id ?? '', moveId }],
    };
  }
  return route === 'moveApplications' ? (request.body as OwnMove) : undefined;
}

/** Reports each of this device's moves once the server has taken it and its answer is in the cache. */
export function useOwnMoves(onAccepted: (move: OwnMove) => void): void {
  const { store } = useSyncEngine();
  const report = useEffectEvent(onAccepted);

  useEffect(() => {
    const reported = new WeakSet<Command>();
    return store.subscribe(() => {
      for (const command of store.getState().outbox.commands) {
        const move =
          command.status === 'accepted' &&
          !reported.has(command) &&
          moveIn(command);
        if (move) {
          reported.add(command);
          report(move);
        }
      }
    });
  }, [store]);
}
