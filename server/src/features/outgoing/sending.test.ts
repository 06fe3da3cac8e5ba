import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import {
  addMail,
  foundAgency,
  serverForFile,
  startTestServer,
} from '../../testing';

const server = await serverForFile();
const { mailbox } = server;
const ida = 'ida@example.com';
const omar = 'omar@example.com';
let maya;

beforeEach(async () => {
  maya = await foundAgency(server);
  mailbox.faults.clear();
  mailbox.messages.length = 0;
});

const queue = to =>
  maya.call('sendEmail', { body: { to, subject: 'Offer', bodyText: 'Hi' } });
async function after(ms, { id }) {
  server.clock.advance(ms);
  await server.tasks.settle();
  return maya.call('getEmail', { params: { id } });
}
const send = async to => after(0, await queue(to));
const retry = async ({ id }) =>
  after(0, await maya.call('retryEmail', { params: { id } }));
const discard = ({ id }) => maya.attempt('discardEmail', { params: { id } });
const deliveries = () => mailbox.messages.map(mail => mail.recipients);
const outbox = async () => (await maya.call('listOutbox')).items;
const countSent = async () =>
  (await maya.call('listActivity')).counts[0].emailsSent;
const flagOn = async email =>
  (await maya.call('lookUpAddress', { query: { email } })).bounce;

describe('a passing failure', () => {
  test.each(['451 4.3.0 Try later', 'drop before data'])(
    '"%s" is tried again by itself, under the same Message-ID',
    async fault => {
      mailbox.faults.set(ida, fault);
      const email = await send(ida);
      expect(email.status).toBe('queued');
      expect(email.failure).toMatch(/mail server/);
      expect(await countSent()).toBe(0);

      mailbox.faults.clear();
      expect(await after(5_000, email)).toMatchObject({
        status: 'sent',
        failure: null,
      });
      expect(mailbox.messages).toMatchObject([{ messageId: email.providerId }]);
      expect(await countSent()).toBe(1);
    },
  );

  test('is given up on after five growing gaps', async () => {
    mailbox.faults.set(ida, '451 Try later');
    const email = await send(ida);
    for (const seconds of [5, 30, 120, 600, 1_700]) {
      expect((await after(seconds * 1_000, email)).status).toBe('queued');
    }
    expect((await after(100_000, email)).status).toBe('failed');
  });

  test('can be cancelled between tries', async () => {
    mailbox.faults.set(ida, '451 Try later');
    expect((await discard(await send(ida))).status).toBe(200);
    mailbox.faults.clear();
    server.clock.advance(5_000);
    await server.tasks.settle();
    expect(deliveries()).toEqual([]);
    expect((await maya.call('listThreads')).items).toEqual([]);
  });
});

describe('a lasting failure', () => {
  test('fails at once and flags the address, and Retry sends it once', async () => {
    mailbox.faults.set(ida, '550 5.1.1 No such user');
    const email = await send(ida);
    expect(await outbox()).toMatchObject([
      {
        status: 'failed',
        failure: `Not delivered to ${ida}. The address doesn't exist. (550 5.1.1 No such user)`,
      },
    ]);
    expect(await flagOn(ida)).not.toBeNull();

    mailbox.faults.clear();
    await Promise.all([retry(email), retry(email)]);
    expect((await retry(email)).status).toBe('sent');
    expect(deliveries()).toEqual([[ida]]);
    expect(await flagOn(ida)).toBeNull();
    expect((await discard(email)).status).toBe(409);
  });

  test('a refused message flags nobody', async () => {
    mailbox.faults.set(ida, 'refuse data');
    expect(await send(ida)).toMatchObject({
      status: 'failed',
      reached: null,
      failure: expect.stringMatching(/^It was blocked/),
    });
    expect(await flagOn(ida)).toBeNull();
  });

  test('names the recipients who were refused, and retries only them', async () => {
    mailbox.faults.set(omar, '552 5.2.2 Over quota');
    const email = await send([ida, omar]);
    expect(email).toMatchObject({ status: 'failed', reached: 'some' });
    expect(email.failure).toMatch(
      `Not delivered to ${omar}. Their mailbox is full.`,
    );

    mailbox.faults.clear();
    expect((await retry(email)).status).toBe('sent');
    expect(deliveries()).toEqual([[ida], [omar]]);
    expect(await countSent()).toBe(1);
  });

  test('silence after the data is never retried by itself', async () => {
    await send(omar);
    mailbox.faults.set(ida, 'drop after data');
    const email = await after(3_600_000, await send(ida));
    expect(email).toMatchObject({ status: 'failed', reached: 'unknown' });
    expect(email.failure).toMatch(/^May have been delivered/);
    expect(deliveries()).toEqual([[omar], [ida]]);

    await discard(email);
    expect(await outbox()).toEqual([]);
    expect((await after(0, email)).failure).toBe(email.failure);
  });

  test('with no SMTP server set, that is the reason', async () => {
    const { mailer } = server.backend;
    server.backend.mailer = undefined;
    const email = await send(ida);
    server.backend.mailer = mailer;
    expect(email.failure).toMatch(/^No SMTP server is set/);
    expect((await after(3_600_000, email)).status).toBe('failed');
  });
});

describe('a bounce', () => {
  const report = ({ providerId }, address, action) =>
    addMail(server, maya, {
      from: 'mailer-daemon@example.com',
      text: `Final-Recipient: rfc822; ${address}\nAction: ${action}\nDiagnostic-Code: smtp; 550 5.1.1 Unknown\n\nMessage-ID: ${providerId}`,
    });

  test('joins the thread, fails the message, uncounts it and flags the address', async () => {
    const email = await send(ida);
    await report(email, ida, 'delayed');
    expect(await outbox()).toEqual([]);

    expect((await report(email, ida, 'failed')).threadId).toBe(email.threadId);
    expect(await outbox()).toMatchObject([{ id: email.id, status: 'failed' }]);
    expect(await countSent()).toBe(0);
    await maya.call('clearBounce', { params: await flagOn(ida) });
    expect(await flagOn(ida)).toBeNull();
  });

  test('from one of two recipients leaves the other alone', async () => {
    const email = await send([ida, omar]);
    await report(email, omar, 'failed');
    expect(await flagOn(ida)).toBeNull();
    await retry(email);
    expect(deliveries()).toEqual([[ida, omar], [omar]]);
  });
});

describe('while the mail server hangs', () => {
  beforeEach(() => {
    mailbox.faults.set(ida, 'hang');
    return async () => {
      mailbox.faults.clear();
      mailbox.hangUp();
      await server.tasks.settle();
    };
  });

  test('a crash loses nothing, and the second copy has the same Message-ID', async () => {
    const email = await queue(ida);
    await mailbox.take(ida);
    expect((await discard(email)).status).toBe(409);

    // The files as a crash at this moment would leave them.
    const DATA_DIR = mkdtempSync(join(tmpdir(), 'deskhand-'));
    cpSync(server.backend.settings.dataDir, DATA_DIR, { recursive: true });
    const restarted = await startTestServer({
      DATA_DIR,
      DATABASE_URL: server.backend.database.url,
    });
    onTestFinished(async () => {
      await restarted.stop();
      rmSync(DATA_DIR, { recursive: true });
    });
    restarted.clock.advance(
      server.clock.now() - restarted.clock.now() + 31_000,
    );
    await restarted.tasks.settle();
    expect(restarted.mailbox.messages).toMatchObject([
      { messageId: email.providerId },
    ]);
  });

  test('a full queue does not hold up a sign-in code', async () => {
    await Promise.all(Array.from({ length: 25 }, () => queue(ida)));
    await mailbox.take(ida);
    expect((await foundAgency(server)).member.status).toBe('active');
    expect(await outbox()).toHaveLength(25);
  });
});
