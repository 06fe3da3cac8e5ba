import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { findFreePorts } from '../../../dev/support/freePorts';
import { openDatabase } from '../db/database';
import { write } from '../db/write';
import { sealPassword } from '../features/mailbox/account';
import { foundAgency, serverForFile } from '../testing';
import {
  getStorageSettings,
  newDataDir,
  runCli,
  startScopedServer,
} from '../testing/commands';

const server = await serverForFile();
const { backend } = server;
const storage = getStorageSettings(server);
const manager = await foundAgency(server);
await manager.upload('uploadFile', 'note.txt', 'Hello');
const [closedPort] = await findFreePorts(1);
await insertMailbox(manager.agency.id);

async function insertMailbox(agencyId) {
  const login = {
    address: 'jobs@example.com',
    host: '127.0.0.1',
    port: closedPort,
    security: 'tls',
    username: null,
  };
  await backend.mailboxes.stop();
  await write(backend, { agencyId, memberId: null }, tx =>
    tx.insert('mailboxes', {
      ...login,
      sealedPassword: sealPassword(backend.settings, agencyId, {
        ...login,
        password: 'secret',
      }),
      folder: 'INBOX',
      since: tx.now,
      connectedAt: tx.now,
      checkedAt: tx.now,
      leaseOwnerId: null,
      leaseExpiresAt: tx.now,
      status: 'connected',
      missed: [],
      revision: 1,
      uidValidity: '1',
      lastUid: 0,
      firstNewUid: 1,
      waiting: 0,
    }),
  );
}

test('creates nothing in an empty data directory', async () => {
  const DATA_DIR = newDataDir();
  await runCli(['doctor'], { DATA_DIR });
  expect(readdirSync(DATA_DIR)).toEqual([]);
});

test('passes every check of a healthy server', async () => {
  const output = await runCli(['doctor'], {
    ...storage,
    SMTP_URL: server.mailbox.smtpUrl,
  });
  expect(output).toMatch(/ok +Files +Files can be stored/);
  expect(output).toMatch(/ok +Database .*up to date/);
  expect(output).toMatch(/ok +Database +Its mailbox passwords/);
  expect(output).toMatch(/ok +Outgoing mail/);
});

test('has no side effects on mail or files', async () => {
  await runCli(['doctor'], { ...storage, SMTP_URL: server.mailbox.smtpUrl });
  expect(server.mailbox.messages).toEqual([]);
  expect(readdirSync(backend.files.location)).toEqual([manager.agency.id]);
});

test('notes a port that is in use', async () => {
  const PORT = new URL(server.url).port;
  expect(await runCli(['doctor'], { ...storage, PORT })).toMatch(
    /note +Ports .*in use/,
  );
});

test('reports an unreachable SMTP_URL without its password', async () => {
  const SMTP_URL = `smtp://desk:hunter2@127.0.0.1:${closedPort}`;
  const output = await runCli(['doctor'], { ...storage, SMTP_URL }, 1);
  expect(output).toMatch(/problem +Outgoing mail .*SMTP_URL/);
  expect(output).not.toContain('hunter2');
});

test('reports a SECRET_KEY that cannot decrypt mailbox passwords', async () => {
  const SECRET_KEY = 'x'.repeat(32);
  expect(await runCli(['doctor'], { ...storage, SECRET_KEY }, 1)).toMatch(
    /problem +Database .*under another key/,
  );
});

test('reports a file that is missing from the file store', async () => {
  const otherServer = await startScopedServer();
  const user = await foundAgency(otherServer);
  const { storageKey } = await user.upload('uploadFile', 'a.txt', 'Hello');
  await otherServer.backend.files.remove(storageKey);
  expect(
    await runCli(['doctor'], getStorageSettings(otherServer), 1),
  ).toContain(storageKey);
});

test.each([
  [0, "can't be opened"],
  [8_192, 'is damaged'],
])(
  'reports a SQLite file that is corrupt at offset %i',
  async (offset, expectedMessage) => {
    const dataDir = newDataDir();
    const { root, file: path } = await openDatabase({ dataDir });
    await root.destroy();
    writeFileSync(path, readFileSync(path).fill(7, offset, offset + 4_096));
    expect(await runCli(['doctor'], { DATA_DIR: dataDir }, 1)).toContain(
      expectedMessage,
    );
  },
);
