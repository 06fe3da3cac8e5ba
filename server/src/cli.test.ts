import { mkdtempSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import {
  addCandidate,
  ApiClient,
  foundAgency,
  startServerProcess,
} from './testing';

function newDataDir() {
  const dir = mkdtempSync(join(tmpdir(), 'deskhand-'));
  onTestFinished(() => rmSync(dir, { recursive: true }));
  return dir;
}

async function serve(DATA_DIR, settings = {}) {
  const server = await startServerProcess({ DATA_DIR, ...settings });
  onTestFinished(() => server.stop('SIGKILL'));
  const takeCode = email =>
    vi.waitUntil(
      () => server.output().match(`${email}: (\\d{6})`)?.[1],
      10_000,
    );
  return { ...server, mailbox: { takeCode } };
}

test('with no settings it prints sign-in codes, and keeps what it acknowledged through a kill', async () => {
  const dir = newDataDir();
  const first = await serve(dir);
  const maya = await foundAgency(first);
  const candidate = await addCandidate(maya);
  await first.stop('SIGKILL');

  const second = new ApiClient((await serve(dir)).url, maya.token);
  expect(await second.call('getCandidate', { params: candidate })).toEqual(
    candidate,
  );
  expect(first.output()).not.toMatch(
    new RegExp(`${candidate.lastName}|${maya.token}`),
  );
  expect(statSync(join(dir, 'deskhand.sqlite')).mode.toString(8)).toMatch(
    /600$/,
  );
});

test('on SIGTERM it answers waiting polls and exits cleanly', async () => {
  const server = await serve(newDataDir());
  const maya = await foundAgency(server);
  const { cursor } = await maya.call('getChanges');
  const poll = maya.call('getChanges', { query: { since: cursor } });
  // Two round trips later, the poll is sure to have arrived.
  await maya.call('getMe');
  await maya.call('getMe');

  expect(await server.stop()).toBe(0);
  expect(await poll).toEqual({ cursor, changes: [] });
});

test.each([
  [{ PORT: 'eighty' }, 'The setting PORT is wrong'],
  [{ SMTP_URL: 'mail.example.com' }, 'The setting SMTP_URL is wrong'],
  [
    { PUBLIC_URL: 'https://desk.example.com' },
    'set SMTP_URL and AGENCY_CREATORS',
  ],
  [{ BIND_ADDRESS: '0.0.0.0', AGENCY_CREATORS: '*' }, 'set SMTP_URL.'],
])('refuses to start with %o, and says why', async (settings, reason) => {
  await expect(serve(newDataDir(), settings)).rejects.toThrow(reason);
});

test('names the setting when its port is taken', async () => {
  const { port } = new URL((await serve(newDataDir())).url);
  await expect(serve(newDataDir(), { PORT: port })).rejects.toThrow(
    "can't listen where PORT",
  );
});

test('reads settings from a .env file', async () => {
  const dir = newDataDir();
  writeFileSync(join(dir, '.env'), '\ufeffINBOUND_DOMAIN="in.example.com"\r\n');
  const maya = await foundAgency(await serve(dir));
  expect(maya.agency.inboundAddress).toMatch(/@in\.example\.com$/);
});
