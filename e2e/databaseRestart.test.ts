import { writeHeaders } from '@deskhand/core';
import { afterAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import {
  addCandidate,
  deliverMail,
  foundAgency,
  startMailbox,
  startPostgres,
} from '../dev/support';
import { newDataDir, serve } from '../server/src/testing/commands';

const postgres = await startPostgres();
const mailbox = await startMailbox();
afterAll(async () => {
  await mailbox.stop();
  await postgres.stop();
});

async function startAgency() {
  const server = await serve(newDataDir(), {
    DATABASE_URL: await postgres.createDatabase(),
    SMTP_URL: mailbox.smtpUrl,
  });
  return { server, user: await foundAgency({ url: server.url, mailbox }) };
}

async function crashAndRestartPostgres(): Promise<void> {
  await postgres.halt('SIGQUIT');
  await postgres.resume();
}

describe('while PostgreSQL is down', () => {
  async function startDuringOutage() {
    const started = await startAgency();
    await postgres.halt();
    onTestFinished(() => postgres.resume());
    return started;
  }

  test('a request fails with 503 database_unavailable', async () => {
    const { user } = await startDuringOutage();
    await expect(addCandidate(user)).rejects.toMatchObject({
      status: 503,
      problem: { code: 'database_unavailable' },
    });
  });

  test('inbound mail is deferred with 451', async () => {
    const { server, user } = await startDuringOutage();
    await expect(
      deliverMail(server, user.agency.inboundAddress, {}),
    ).rejects.toMatchObject({
      responseCode: 451,
    });
  });
});

describe('after PostgreSQL crashes and restarts', () => {
  test('retried writes are applied exactly once', async () => {
    const { user } = await startAgency();
    const writeCount = 50;
    const createWithRetry = (name: string) =>
      vi.waitFor(
        () =>
          user.call(
            'createClient',
            { body: { name } },
            { [writeHeaders.key]: name },
          ),
        {
          timeout: 60_000,
          interval: 500,
        },
      );

    const writes = Array.from({ length: writeCount }, (_, index) =>
      createWithRetry(`Client ${index}`),
    );
    await Promise.race(writes);
    await crashAndRestartPostgres();
    await Promise.all(writes);

    expect(
      await user.call('search', { query: { type: 'clients' } }),
    ).toMatchObject({ total: writeCount });
  });

  test('the task runner sends mail', async () => {
    const { user } = await startAgency();
    await crashAndRestartPostgres();

    await user.send('POST', '/emails', {
      to: ['rosa@example.com'],
      subject: 'Hello',
      bodyText: 'Hi',
    });

    expect((await mailbox.take('rosa@example.com')).subject).toBe('Hello');
  });
});
