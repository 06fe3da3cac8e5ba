import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { connectDatabase, openDatabase } from '../db/database';
import { listTables } from '../db/listTables';
import { openFileStore } from '../files/fileStore';
import { readSettings } from '../settings';
import {
  addCandidate,
  addTrigger,
  ApiClient,
  createAgencyFixture,
  fetchResponses,
  foundAgency,
  serverForFile,
  signIn,
  startTestServer,
} from '../testing';
import {
  createEmptyStorage,
  getStorageSettings,
  newDataDir,
  runCli,
  startScopedServer,
} from '../testing/commands';
import { checkBackup } from './checkBackup';
import { restoreBackup } from './restoreBackup';
import { writeBackup } from './writeBackup';

const hourMs = 3_600_000;
const server = await serverForFile();
const { manager, responses } = await createAgencyFixture(server);

const ignoreProgress = () => () => {};
const createArchivePath = () => join(newDataDir(), 'backup.tar');

async function createBackup(source = server, overrides = {}) {
  const path = createArchivePath();
  const result = await writeBackup(
    { ...source.backend, startProgress: ignoreProgress, ...overrides },
    path,
  );
  return { path, ...result };
}

async function restoreArchive(
  { path },
  storage,
  startProgress = ignoreProgress,
) {
  const settings = readSettings(storage);
  const database = await connectDatabase(settings);
  await restoreBackup(
    { database, files: openFileStore(settings), startProgress },
    await checkBackup(path, ignoreProgress),
  ).finally(() => database.root.destroy());
}

async function startRestoredServer(backup) {
  const storage = await createEmptyStorage();
  await restoreArchive(backup, storage);
  return startScopedServer(storage);
}

async function expectOriginalResponses({ url }) {
  const client = new ApiClient(url, manager.token);
  expect(await fetchResponses(client, Object.keys(responses))).toEqual(
    responses,
  );
}

describe('the commands', () => {
  test('copy a running server to empty storage, with progress', async () => {
    const path = createArchivePath();
    const storage = await createEmptyStorage();
    expect(await runCli(['backup', path], getStorageSettings(server))).toMatch(
      /Saving files: 100%\nSaved 1 agency, 2 candidates and \d files/,
    );
    expect(await runCli(['restore', path], storage)).toMatch(
      /Restoring files: 100%.*Restored 1 agency/s,
    );
    await expectOriginalResponses(await startScopedServer(storage));
  });

  test('write files that only their owner can read', async () => {
    const path = createArchivePath();
    const DATA_DIR = dirname(path);
    await runCli(['backup', path], getStorageSettings(server));
    await runCli(['restore', path], { DATA_DIR });
    for (const name of readdirSync(DATA_DIR, { recursive: true })) {
      expect(statSync(join(DATA_DIR, name)).mode.toString(8)).toMatch(/00$/);
    }
  });

  test('restore --check writes nothing', async () => {
    const { path } = await createBackup();
    const DATA_DIR = newDataDir();
    expect(await runCli(['restore', '--check', path], { DATA_DIR })).toContain(
      'is intact',
    );
    expect(readdirSync(DATA_DIR)).toEqual([]);
  });

  test('restore rejects a truncated archive before writing', async () => {
    const { path } = await createBackup();
    writeFileSync(path, readFileSync(path).subarray(0, -3_000));
    const DATA_DIR = newDataDir();
    expect(await runCli(['restore', path], { DATA_DIR }, 1)).toContain(
      'is damaged',
    );
    expect(readdirSync(DATA_DIR)).toEqual([]);
  });

  test('backup does not overwrite a file', async () => {
    const path = createArchivePath();
    writeFileSync(path, 'existing');
    expect(
      await runCli(['backup', path], getStorageSettings(server), 1),
    ).toContain('already exists');
    expect(readFileSync(path, 'utf8')).toBe('existing');
  });

  test('backup does not create a missing database', async () => {
    const DATA_DIR = newDataDir();
    expect(await runCli(['backup', 'new.tar'], { DATA_DIR }, 1)).toContain(
      'nothing to back up in DATA_DIR',
    );
    expect(readdirSync(DATA_DIR)).toEqual([]);
  });

  test('backup reports a missing file, and keeps the archive', async () => {
    const source = await startScopedServer();
    const user = await foundAgency(source);
    const { storageKey } = await user.upload('uploadFile', 'a.txt', 'Hello');
    await source.backend.files.remove(storageKey);

    const path = createArchivePath();
    expect(
      await runCli(['backup', path], getStorageSettings(source), 1),
    ).toContain(storageKey);
    expect((await checkBackup(path, ignoreProgress)).fileCount).toBe(0);
  });
});

describe('writeBackup', () => {
  test('reads one snapshot during concurrent writes', async () => {
    const source = await startScopedServer();
    const user = await foundAgency(source);
    await addCandidate(user);
    const database = await connectDatabase(source.backend.settings);
    onTestFinished(() => database.root.destroy());
    const engine = {
      ...database.engine,
      async *readTable(snapshot, table) {
        await addCandidate(user);
        yield* database.engine.readTable(snapshot, table);
      },
    };
    const backup = await createBackup(source, {
      database: { ...database, engine },
    });

    const { url } = await startRestoredServer(backup);
    const client = new ApiClient(url, user.token);
    expect(
      await fetchResponses(client, ['/search', '/activity']),
    ).toMatchObject({
      '/search': { total: 1 },
      '/activity': { counts: [{ candidatesAdded: 1 }] },
    });
  });

  test('does not report a file that is deleted during the backup', async () => {
    const source = await startScopedServer();
    const { files, database } = source.backend;
    const user = await foundAgency(source);
    await user.upload('uploadFile', 'a.txt', 'Hello');
    async function readAfterDeleting(storageKey) {
      await database.root.deleteFrom('files').execute();
      await files.remove(storageKey);
      return files.read(storageKey);
    }
    const { missingKeys } = await createBackup(source, {
      files: { read: readAfterDeleting },
    });
    expect(missingKeys).toEqual([]);
  });

  test('leaves no file after a read error', async () => {
    const path = createArchivePath();
    const files = { read: () => Promise.reject(new Error('EIO')) };
    await expect(
      writeBackup(
        { ...server.backend, files, startProgress: ignoreProgress },
        path,
      ),
    ).rejects.toThrow('EIO');
    expect(readdirSync(dirname(path))).toEqual([]);
  });

  test('leaves no file or open transaction after an abort', async () => {
    const path = createArchivePath();
    const controller = new AbortController();
    const startProgress = () => () => controller.abort();
    await expect(
      writeBackup(
        { ...server.backend, startProgress },
        path,
        controller.signal,
      ),
    ).rejects.toThrow('aborted');
    expect(readdirSync(dirname(path))).toEqual([]);
    await expectOriginalResponses(server);
  });
});

describe('restoreBackup', () => {
  async function readAllRows(database) {
    const rowsByTable = {};
    for (const { name } of await listTables(database)) {
      const rows = await database.root.selectFrom(name).selectAll().execute();
      const ignoredColumns =
        name === 'agencies' ? { epoch: 0, version: 0 } : {};
      rowsByTable[name] = new Set(
        rows.map(row => ({ ...row, ...ignoredColumns })),
      );
    }
    return rowsByTable;
  }

  async function interruptRestore(failingStep) {
    const backup = await createBackup();
    const storage = await createEmptyStorage();
    const startProgress = stepName => () => {
      if (stepName === failingStep) {
        throw new Error('Interrupted');
      }
    };
    await expect(
      restoreArchive(backup, storage, startProgress),
    ).rejects.toThrow('Interrupted');
    return { backup, storage };
  }

  test('restores every row of every table', async () => {
    const storage = await createEmptyStorage();
    await restoreArchive(await createBackup(), storage);
    const database = await openDatabase(readSettings(storage));
    onTestFinished(() => database.root.destroy());
    expect(await readAllRows(database)).toEqual(
      await readAllRows(server.backend.database),
    );
  });

  test('expires sync cursors', async () => {
    const { cursor } = await manager.call('getChanges');
    const { url } = await startRestoredServer(await createBackup());
    const { body } = await new ApiClient(url, manager.token).attempt(
      'getChanges',
      { query: { since: cursor } },
    );
    expect(body.error.code).toBe('cursor_expired');
  });

  test('rejects a database that has an agency', async () => {
    await expect(
      restoreArchive(await createBackup(), getStorageSettings(server)),
    ).rejects.toThrow('already holds data');
    await expectOriginalResponses(server);
  });

  test('accepts a database that has only a trial sign-in', async () => {
    const storage = await createEmptyStorage();
    const trialServer = await startTestServer(storage);
    await signIn(trialServer, manager.member.email);
    await trialServer.stop();
    await restoreArchive(await createBackup(), storage);
    await expectOriginalResponses(await startScopedServer(storage));
  });

  test.each(['Restoring rows', 'Restoring files', 'Indexing for search'])(
    'resumes after an interruption in "%s"',
    async stepName => {
      const { backup, storage } = await interruptRestore(stepName);
      await restoreArchive(backup, storage);
      await expectOriginalResponses(await startScopedServer(storage));
    },
  );

  test('a partial restore blocks start-up', async () => {
    const { storage } = await interruptRestore('Indexing for search');
    expect(await runCli(['serve'], storage, 1)).toContain('has not finished');
  });

  test('a partial restore rejects a different archive', async () => {
    const { storage } = await interruptRestore('Indexing for search');
    await expect(restoreArchive(await createBackup(), storage)).rejects.toThrow(
      'with the same file',
    );
  });
});

describe('mail that was queued at backup time', () => {
  async function restoreQueuedMail(dueInMs) {
    const source = await startScopedServer();
    const user = await foundAgency(source);
    await addTrigger(user, 'candidate_created');
    await source.tasks.stop();
    await addCandidate(user, { email: 'ida@example.com' });
    const { root } = source.backend.database;
    await root
      .updateTable('tasks')
      .set({ runAt: new Date(Date.now() + dueInMs).toISOString() })
      .execute();
    const email = await root
      .selectFrom('emails')
      .select('id')
      .executeTakeFirstOrThrow();

    const restored = await startRestoredServer(await createBackup(source));
    restored.clock.advance(2 * hourMs);
    await restored.tasks.settle();
    return {
      mailbox: restored.mailbox,
      client: new ApiClient(restored.url, user.token),
      email,
    };
  }

  test('is sent if it was not yet due at the restore', async () => {
    const { mailbox } = await restoreQueuedMail(hourMs);
    expect(mailbox.messages).toMatchObject([
      { recipients: ['ida@example.com'] },
    ]);
  });

  test('is marked failed if it was overdue', async () => {
    const { mailbox, client, email } = await restoreQueuedMail(-hourMs);
    expect(mailbox.messages).toEqual([]);
    expect(await client.call('getEmail', { params: email })).toMatchObject({
      status: 'failed',
      failure: expect.stringContaining('May have been delivered'),
    });
  });

  test('can be retried if it was overdue', async () => {
    const { mailbox, client, email } = await restoreQueuedMail(-hourMs);
    await client.call('retryEmail', { params: email });
    expect(await mailbox.take('ida@example.com')).toBeDefined();
  });
});
