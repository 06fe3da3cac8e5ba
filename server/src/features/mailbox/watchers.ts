import type { Backend } from '../../backend';
import { watchMailbox } from './watching';

export type MailboxWatchers = {
  start(): Promise<void>;
  /** Drops the agency's connection, and makes another if it still has a mailbox. */
  reconnect(agencyId: string): void;
  stop(): Promise<void>;
};

type Watcher = { ending: AbortController; ended: Promise<void> };

export function createMailboxWatchers(backend: () => Backend): MailboxWatchers {
  const watchers = new Map<string, Watcher>();

  async function end(watcher: Watcher | undefined): Promise<void> {
    watcher?.ending.abort();
    await watcher?.ended;
  }

  function reconnect(agencyId: string): void {
    if (backend().database.closing.signal.aborted) {
      return;
    }
    const ending = new AbortController();
    const ended = end(watchers.get(agencyId))
      .then(() => watchMailbox(backend(), agencyId, ending.signal))
      .catch((err: unknown) => {
        if (!ending.signal.aborted) {
          backend().log.error({ err }, 'A mailbox is no longer watched');
        }
      });
    watchers.set(agencyId, { ending, ended });
  }

  return {
    reconnect,
    async start() {
      const connected = await backend()
        .database.root.selectFrom('mailboxes')
        .select('agencyId')
        .execute();
      connected.forEach(({ agencyId }) => reconnect(agencyId));
    },
    async stop() {
      await Promise.all([...watchers.values()].map(end));
    },
  };
}
