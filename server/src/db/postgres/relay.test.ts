import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { addCandidate, foundAgency, serverForFile } from '../../testing';
import { announce } from '../signals';

const timeoutMs = 30_000;

const firstServer = await serverForFile();
const { root, url } = firstServer.backend.database;
const secondServer = await serverForFile({ DATABASE_URL: url });

/** Waits for both servers' LISTEN connections and returns their backend process ids. */
function waitForRelayPids(excludedPids: number[] = []): Promise<number[]> {
  return vi.waitFor(async () => {
    const { rows } = await sql`
      select pid from pg_stat_activity
      where datname = current_database() and state = 'idle'
        and query like 'select pg_notify%'`.execute(root);
    const pids = rows
      .map(row => row.pid)
      .filter(pid => !excludedPids.includes(pid));
    expect(pids).toHaveLength(2);
    return pids;
  }, timeoutMs);
}

async function terminateRelayConnections(): Promise<number[]> {
  const pids = await waitForRelayPids();
  for (const pid of pids) {
    await sql`select pg_terminate_backend(${pid}, ${timeoutMs})`.execute(root);
  }
  return pids;
}

function subscribeOnSecondServer(signal: string) {
  const listener = vi.fn();
  secondServer.backend.database.signals.once(signal, listener);
  return listener;
}

async function expectWriteToNotifySecondServer(): Promise<void> {
  const manager = await foundAgency(firstServer);
  const listener = subscribeOnSecondServer(manager.agency.id);
  await addCandidate(manager);
  await vi.waitFor(() => expect(listener).toHaveBeenCalled(), timeoutMs);
}

test('a write notifies subscribers on another server', async () => {
  await waitForRelayPids();

  await expectWriteToNotifySecondServer();
});

test('notifications resume after the LISTEN connections are terminated', async () => {
  const terminatedPids = await terminateRelayConnections();
  await waitForRelayPids(terminatedPids);

  await expectWriteToNotifySecondServer();
});

test('a subscriber that missed a signal while disconnected is notified on reconnection', async () => {
  const agencyId = randomUUID();
  await waitForRelayPids();
  const listener = subscribeOnSecondServer(agencyId);

  await terminateRelayConnections();
  announce(firstServer.backend.database, agencyId);

  await vi.waitFor(() => expect(listener).toHaveBeenCalled(), timeoutMs);
});
