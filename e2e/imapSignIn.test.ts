import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { serverForFile } from '../server/src/testing';
import { foundAgency, freshEmail, startServerProcess } from './support';
import { startDovecot } from './support/dovecot';

const dovecot = await startDovecot();
const tlsDovecot = await startDovecot({ tls: true });
const server = await serverForFile({ ALLOW_PRIVATE_HOSTS: 'true' });
const defaultServer = await serverForFile();

const buildSetup = (fields?) => ({
  address: freshEmail(),
  host: '127.0.0.1',
  port: dovecot.port,
  security: 'starttls',
  password: dovecot.password,
  ...fields,
});
const overTls = { port: tlsDovecot.tlsPort, security: 'tls' };
const overStartTls = { port: tlsDovecot.port };

async function expectFieldError(targetServer, fields, field, message) {
  const maya = await foundAgency(targetServer);
  await expect(
    maya.call('connectMailbox', { body: buildSetup(fields) }),
  ).rejects.toMatchObject({
    status: 422,
    problem: { fields: { [field]: expect.stringContaining(message) } },
  });
  expect((await maya.call('getMailbox')).mailbox).toBeNull();
}

test.each([
  ['a wrong password', { password: 'wrong' }, 'password', 'refused'],
  ['no password', { password: '' }, 'password', 'Enter the password'],
  ['a missing folder', { folder: 'Nowhere' }, 'folder', 'no folder'],
  ['TLS on a plain port', { security: 'tls' }, 'host', 'no encryption'],
  ['an unknown certificate', overTls, 'host', "can't be trusted"],
  ['an unknown STARTTLS certificate', overStartTls, 'host', "can't be trusted"],
])('%s returns a field error', (_name, ...testCase) =>
  expectFieldError(server, ...testCase),
);

test.each([
  { host: '127.0.0.1' },
  { host: 'localhost' },
  { host: '::ffff:127.0.0.1' },
  { host: 'localhost', ...overTls },
])('%j is rejected without ALLOW_PRIVATE_HOSTS', fields =>
  expectFieldError(defaultServer, fields, 'host', 'private network'),
);

test('a saved password is not sent to another server or for another user', async () => {
  const maya = await foundAgency(server);
  const body = buildSetup();
  await maya.call('connectMailbox', { body });
  for (const change of [overStartTls, { username: 'other' }]) {
    await expect(
      maya.call('connectMailbox', {
        body: { ...body, ...change, password: undefined },
      }),
    ).rejects.toThrow('Enter the password');
  }
});

test('after secretKey changes, re-entering the password resumes the sync', async () => {
  const maya = await foundAgency(server);
  const body = buildSetup();
  await maya.call('connectMailbox', { body });
  server.backend.settings.secretKey = 'another key'.repeat(3);
  expect((await maya.call('checkMailbox')).mailbox).toMatchObject({
    status: 'needs_password',
  });
  await dovecot.appendMessage(body.address, { subject: 'Meanwhile' });
  await maya.call('connectMailbox', { body });
  await expect
    .poll(() => maya.call('listThreads'))
    .toMatchObject({ items: [{ subject: 'Meanwhile', unread: true }] });
});

test('syncing over TLS and STARTTLS leaks the password to no response, file or log', async () => {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'deskhand-'));
  const serverProcess = await startServerProcess({
    DATA_DIR,
    SMTP_URL: server.mailbox.smtpUrl,
    ALLOW_PRIVATE_HOSTS: 'true',
    NODE_EXTRA_CA_CERTS: tlsDovecot.certificateFile,
  });
  onTestFinished(async () => {
    await serverProcess.stop();
    rmSync(DATA_DIR, { recursive: true });
  });
  const responses = [];
  for (const body of [buildSetup(overTls), buildSetup(overStartTls)]) {
    const maya = await foundAgency({ ...server, url: serverProcess.url });
    responses.push(
      await maya.call('connectMailbox', { body }, { 'idempotency-key': '1' }),
      await maya.call('getMailbox'),
    );
    await tlsDovecot.appendMessage(body.address, { subject: 'Sealed' });
    await expect
      .poll(() => maya.call('listThreads'))
      .toMatchObject({ items: [{ subject: 'Sealed' }] });
  }
  expect(await serverProcess.stop()).toBe(0);
  const files = readdirSync(DATA_DIR, { withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(({ name }) => readFileSync(join(DATA_DIR, name), 'latin1'));
  const allOutput = [
    JSON.stringify(responses),
    serverProcess.output(),
    files,
  ].join();
  expect(allOutput.includes('Sealed')).toBe(true);
  expect(allOutput.includes(tlsDovecot.password)).toBe(false);
});
