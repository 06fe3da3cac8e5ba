import type { Database } from './database';
import { prepared } from './prepared';

type AgencyVersion = { id: string; version: number };

const findLaterChange = prepared((db, { id, version }: AgencyVersion) =>
  db
    .selectFrom('changes')
    .select('version')
    .where('agencyId', '=', id)
    .where('version', '>', version)
    .limit(1),
);

/** Resolves when the agency has a change after `agency.version`, after `timeoutMs`, or on shutdown. */
export function waitForChange(
  { root, signals, closing, closeListeners }: Database,
  agency: AgencyVersion,
  timeoutMs: number,
): Promise<void> {
  if (closing.signal.aborted) {
    return Promise.resolve();
  }
  return new Promise(resolve => {
    const stopWaiting = (): void => {
      clearTimeout(timer);
      signals.off(agency.id, stopWaiting);
      closeListeners.delete(stopWaiting);
      // Deferred, so that the writer's response is sent first.
      setImmediate(resolve);
    };
    const timer = setTimeout(stopWaiting, timeoutMs);
    signals.on(agency.id, stopWaiting);
    closeListeners.add(stopWaiting);
    // Query after subscribing, so that no commit is missed.
    findLaterChange(root, agency).then(
      later => later.length > 0 && stopWaiting(),
      stopWaiting,
    );
  });
}
