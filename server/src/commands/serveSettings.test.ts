// Black-box tests of the built command. Operators depend on these setting names and defaults.
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { createTransport } from 'nodemailer';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import {
  ApiClient,
  foundAgency,
  freshEmail,
  runCommand,
  signIn,
  spawnCommand,
  startMailbox,
  untilServing,
} from '../testing';
import { newDataDir, serve } from '../testing/commands';

const PUBLIC_URL = 'https://desk.example.com';
const mailbox = await startMailbox();
afterAll(() => mailbox.stop());

async function serveWithSmtp(settings) {
  const server = await serve(newDataDir(), {
    SMTP_URL: mailbox.smtpUrl,
    ...settings,
  });
  return { ...server, mailbox };
}

async function sendEmail(user) {
  const recipient = freshEmail();
  await user.send('POST', '/emails', {
    to: [recipient],
    subject: 'Hello',
    bodyText: 'Hi',
  });
  return mailbox.take(recipient);
}

test('the command without arguments serves on loopback', async () => {
  const server = await untilServing(
    spawnCommand([], { DATA_DIR: newDataDir() }),
  );
  onTestFinished(() => server.stop());
  expect(new URL(server.url).hostname).toBe('127.0.0.1');
});

test('DATA_DIR holds the database and the stored files', async () => {
  const dataDir = newDataDir();
  const user = await foundAgency(await serve(dataDir));
  await user.upload('uploadFile', 'notes.txt', 'text');
  expect(readdirSync(dataDir, { recursive: true })).toEqual(
    expect.arrayContaining(['deskhand.sqlite', join('files', user.agency.id)]),
  );
});

// Only Linux assigns all of 127.0.0.0/8 to the loopback interface.
describe.runIf(process.platform === 'linux')('listen addresses', () => {
  test('BIND_ADDRESS sets the HTTP address', async () => {
    const { url } = await serve(newDataDir(), { BIND_ADDRESS: '127.0.0.2' });
    expect(new URL(url).hostname).toBe('127.0.0.2');
  });

  test('INBOUND_BIND_ADDRESS sets the SMTP address', async () => {
    const host = '127.0.0.2';
    const { inboundPort: port } = await serve(newDataDir(), {
      INBOUND_BIND_ADDRESS: host,
    });
    expect(await createTransport({ host, port }).verify()).toBe(true);
  });
});

describe('mail settings', () => {
  const MAIL_FROM = 'jobs@example.com';

  test('SMTP_URL switches code delivery to email', async () => {
    const { url } = await serveWithSmtp();
    expect(
      await new ApiClient(url).send('POST', '/auth/code', {
        email: freshEmail(),
      }),
    ).toMatchObject({
      status: 202,
      body: { delivery: 'email' },
    });
  });

  test('MAIL_FROM is the sender', async () => {
    const user = await foundAgency(await serveWithSmtp({ MAIL_FROM }));
    expect((await sendEmail(user)).from.value).toMatchObject([
      { address: MAIL_FROM },
    ]);
  });

  test('without INBOUND_DOMAIN, replies and bounces go to MAIL_FROM', async () => {
    const user = await foundAgency(await serveWithSmtp({ MAIL_FROM }));
    const { from, replyTo = from, returnPath } = await sendEmail(user);
    expect([replyTo.value[0].address, returnPath]).toEqual([
      MAIL_FROM,
      MAIL_FROM,
    ]);
  });

  test('with INBOUND_DOMAIN, replies and bounces go to that domain', async () => {
    const user = await foundAgency(
      await serveWithSmtp({ MAIL_FROM, INBOUND_DOMAIN: 'in.example.com' }),
    );
    const { replyTo, returnPath } = await sendEmail(user);
    const expected = expect.stringMatching(/@in\.example\.com$/);
    expect([replyTo.value[0].address, returnPath]).toEqual([
      expected,
      expected,
    ]);
  });
});

describe('a reachable server', () => {
  test.each([{ PUBLIC_URL }, { BIND_ADDRESS: '0.0.0.0' }])(
    'refuses to start with only %o',
    async settings => {
      expect(
        await runCommand(['serve'], { DATA_DIR: newDataDir(), ...settings }),
      ).toEqual({
        exitCode: 1,
        output: expect.stringContaining('SMTP_URL and AGENCY_CREATORS'),
      });
    },
  );

  test('accepts a forwarded request', async () => {
    const { url } = await serveWithSmtp({ PUBLIC_URL, AGENCY_CREATORS: '*' });
    const response = await fetch(`${url}/health`, {
      headers: { 'x-forwarded-proto': 'https' },
    });
    expect(response.status).toBe(200);
  });

  test('mails codes only to addresses that match AGENCY_CREATORS', async () => {
    const { url } = await serveWithSmtp({
      PUBLIC_URL,
      AGENCY_CREATORS: 'owner@example.org, @example.net',
    });
    const emails = [
      'stranger@example.org',
      'owner@example.org',
      'anyone@example.net',
    ];
    for (const email of emails) {
      await new ApiClient(url).send('POST', '/auth/code', { email });
    }
    await mailbox.take('owner@example.org');
    await mailbox.take('anyone@example.net');
    expect(
      mailbox.messages.flatMap(({ recipients }) => recipients),
    ).not.toContain('stranger@example.org');
  });
});

test('without PUBLIC_URL, a forwarded request is refused with the reason', async () => {
  const { url } = await serve(newDataDir());
  const response = await fetch(`${url}/health`, {
    headers: { 'x-forwarded-proto': 'https' },
  });
  expect((await response.json()).error.message).toContain('PUBLIC_URL');
});

test('an address outside AGENCY_CREATORS cannot create an agency', async () => {
  const client = await signIn(
    await serve(newDataDir(), { AGENCY_CREATORS: '@example.net' }),
  );
  const { status } = await client.send('POST', '/agencies', {
    name: 'North',
    memberName: 'Maya',
  });
  expect(status).toBe(403);
});

test('requests over RATE_LIMIT_PER_MINUTE get 429', async () => {
  const client = await signIn(
    await serve(newDataDir(), { RATE_LIMIT_PER_MINUTE: '2' }),
  );
  const replies = await Promise.all(
    [1, 2, 3].map(() => client.send('GET', '/me')),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 429]);
});
