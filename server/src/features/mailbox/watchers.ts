import { randomUUID } from 'node:crypto';
import type { Backend } from '../../backend';
import { acquireLeases, leaseDurationMs, releaseLeases } from './leases';
import { watchMailbox } from './watching';

/** The IMAP connections of one server process: one per mailbox whose lease it owns. */
export type MailboxWatchers = {
  start(): Promise<void>;
  /** Applies a configuration change immediately instead of at the next lease renewal. */
  refreshLeases(): Promise<void>;
  stop(): Promise<void>;
};

type Watcher = {
  agencyId: string;
  revision: number;
  controller: AbortController;
};

export function createMailboxWatchers(
  getBackend: () => Backend,
): MailboxWatchers {
  const ownerId = randomUUID();
  const runningWatchers = new Map<Watcher, Promise<void>>();
  let pendingRefresh = Promise.resolve();
  let renewalTimer: NodeJS.Timeout | undefined;
  let isStopped = false;

  function logError(err: unknown): void {
    getBackend().log.error({ err, ownerId }, 'Mailbox watcher failed');
  }

  /** A watcher that throws is restarted by the next lease renewal. */
  function startWatcher(agencyId: string, revision: number): void {
    const watcher = { agencyId, revision, controller: new AbortController() };
    const { signal } = watcher.controller;
    const completion = watchMailbox(getBackend(), { agencyId, ownerId }, signal)
      .catch((err: unknown) => {
        if (!signal.aborted) {
          logError(err);
        }
      })
      .finally(() => runningWatchers.delete(watcher));
    runningWatchers.set(watcher, completion);
  }

  async function reconcileWatchers(): Promise<void> {
    const unwatchedRevisions = await acquireLeases(getBackend(), ownerId);
    for (const { agencyId, revision, controller } of runningWatchers.keys()) {
      if (unwatchedRevisions.get(agencyId) === revision) {
        unwatchedRevisions.delete(agencyId);
      } else {
        controller.abort();
      }
    }
    for (const [agencyId, revision] of unwatchedRevisions) {
      startWatcher(agencyId, revision);
    }
  }

  function refreshLeases(): Promise<void> {
    if (!isStopped) {
      pendingRefresh = pendingRefresh.then(reconcileWatchers).catch(logError);
    }
    return pendingRefresh;
  }

  return {
    refreshLeases,
    start() {
      renewalTimer = setInterval(refreshLeases, leaseDurationMs / 3);
      return refreshLeases();
    },
    async stop() {
      isStopped = true;
      clearInterval(renewalTimer);
      await pendingRefresh;
      if (runningWatchers.size > 0) {
        for (const { controller } of runningWatchers.keys()) {
          controller.abort();
        }
        await Promise.all(runningWatchers.values());
        await releaseLeases(getBackend(), ownerId).catch(logError);
      }
    },
  };
}
