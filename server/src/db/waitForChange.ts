import type { Database } from './database';
import { prepared } from './prepared';

type Seen = { id: string; version: number };

const findLaterChange = prepared((db, { id, version }: Seen) =>
  db
    .selectFrom('changes')
    .select('version')
    .where('agencyId', '=', id)
    .where('version', '>', version)
    .limit(1),
);

/** Resolves when the agency has a change past the version seen, at the timeout, or on shutdown. */
export function waitForChange(
  { root, signals, closing }: Database,
  agency: Seen,
  timeoutMs: number,
): Promise<void> {
  if (closing.signal.aborted) {
    return Promise.resolve();
  }
  return new Promise(resolve => {
    const wake = (): void => {
      clearTimeout(timer);
      signals.off(agency.id, wake);
      closing.signal.removeEventListener('abort', wake);
      // The writer's own answer goes out first.
      setImmediate(resolve);
    };
    const timer = setTimeout(wake, timeoutMs);
    signals.on(agency.id, wake);
    closing.signal.addEventListener('abort', wake);
    // Look only after subscribing, so that no commit falls in between.
    findLaterChange(root, agency).then(
      later => later.length > 0 && wake(),
      wake,
    );
  });
}
