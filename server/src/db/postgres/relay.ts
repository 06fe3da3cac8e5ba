import { randomUUID } from 'node:crypto';
import { once, type EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import type { Database } from '../database';
import { announced } from '../signals';
import { connectionConfig } from './connection';

const reconnectMs = 500;

/**
 * Sends after the commit and outside it, because a NOTIFY makes its transaction commit alone in
 * the whole database. Signals that come up while one statement is on its way share the next.
 */
function createSender(
  client: pg.Client,
  sender: string,
): (signal: string) => void {
  const unsent = new Set<string>();
  let sending: Promise<unknown> = Promise.resolve();
  function flush(): Promise<unknown> {
    const payloads = [...unsent];
    unsent.clear();
    return client.query(
      `select pg_notify('deskhand', payload) from unnest($1::text[]) payload`,
      [payloads],
    );
  }
  return signal => {
    if (unsent.size === 0) {
      sending = sending.then(flush).catch(() => client.end());
    }
    unsent.add(`${sender} ${signal}`);
  };
}

async function relayUntilLost(
  url: string,
  signals: EventEmitter,
  closing: AbortSignal,
): Promise<void> {
  const client = new pg.Client(connectionConfig(url));
  const self = randomUUID();
  const send = createSender(client, self);
  client.on('error', () => void client.end());
  client.on('notification', ({ payload = '' }) => {
    const [sender, signal] = payload.split(' ');
    if (sender !== self) {
      wake(signals, signal);
    }
  });
  try {
    await client.connect();
    await client.query('listen deskhand');
    signals.on(announced, send);
    // Anything may have happened, here or elsewhere, while nobody was relaying.
    wake(signals);
    send('');
    await once(client, 'end', { signal: closing });
  } finally {
    signals.off(announced, send);
    await client.end();
  }
}

/** Without a signal, wakes everything. */
function wake(signals: EventEmitter, signal?: string): void {
  for (const name of signal ? [signal] : signals.eventNames()) {
    if (name !== announced) {
      signals.emit(name);
    }
  }
}

/**
 * Carries signals between the processes of one database until it closes. A lost signal
 * only delays: phones ask again within 10 s, and tasks are looked for every second.
 */
export async function relaySignals({
  url,
  signals,
  closing,
}: Database): Promise<void> {
  while (url && !closing.signal.aborted) {
    // An outage is logged by the requests and tasks that meet it.
    await relayUntilLost(url, signals, closing.signal).catch(() => {});
    await sleep(reconnectMs, undefined, closing).catch(() => {});
  }
}
