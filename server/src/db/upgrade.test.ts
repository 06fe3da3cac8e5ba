import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { readSettings } from '../settings';
import { createEmptyStorage, newDataDir } from '../testing/commands';
import { connectDatabase, connectSqlite, openDatabase } from './database';
import { latestMigration, migrate, migrationNames } from './migrations';
import { findLastMigration } from './upgrade';

const users = [{ id: 'a', email: 'maya@example.com', createdAt: '' }];
const previousState = { migration: migrationNames.at(-2), users };

async function readStateAndClose(database) {
  const state = {
    migration: await findLastMigration(database),
    users: await database.root.selectFrom('users').selectAll().execute(),
  };
  await database.root.destroy();
  return state;
}

async function createOlderDatabase() {
  const dataDir = newDataDir();
  const database = await connectDatabase({ dataDir });
  await migrate(database, previousState.migration);
  await database.root.insertInto('users').values(users).execute();
  await database.root.destroy();
  return { dataDir, copyPath: join(dataDir, 'before-upgrade.sqlite') };
}

async function createNewerDatabase(settings) {
  const { root } = await openDatabase(settings);
  await root
    .insertInto('kysely_migration')
    .values({ name: '999-later', timestamp: '2999' })
    .execute();
  await root.destroy();
}

test('copies a SQLite database before migrating it', async () => {
  const { dataDir, copyPath } = await createOlderDatabase();
  expect(await readStateAndClose(await openDatabase({ dataDir }))).toEqual({
    migration: latestMigration,
    users,
  });
  expect(await readStateAndClose(connectSqlite(copyPath))).toEqual(
    previousState,
  );
});

test('keeps the copy unchanged on the next start', async () => {
  const { dataDir, copyPath } = await createOlderDatabase();
  await readStateAndClose(await openDatabase({ dataDir }));
  await readStateAndClose(await openDatabase({ dataDir }));
  expect(await readStateAndClose(connectSqlite(copyPath))).toEqual(
    previousState,
  );
});

test('removes the partial copy of an interrupted upgrade', async () => {
  const { dataDir, copyPath } = await createOlderDatabase();
  const partialPath = `${copyPath}.1.partial`;
  writeFileSync(partialPath, 'truncated');
  await readStateAndClose(await openDatabase({ dataDir }));
  expect(existsSync(partialPath)).toBe(false);
});

test('does not migrate if the copy fails', async () => {
  const { dataDir, copyPath } = await createOlderDatabase();
  mkdirSync(copyPath);
  await expect(openDatabase({ dataDir })).rejects.toThrow(
    'has not been upgraded',
  );
  expect(await readStateAndClose(await connectDatabase({ dataDir }))).toEqual(
    previousState,
  );
});

test('rejects the database of a newer release', async () => {
  const settings = readSettings(await createEmptyStorage());
  await createNewerDatabase(settings);
  await expect(openDatabase(settings)).rejects.toThrow('A newer release');
});

test('does not modify the SQLite file of a newer release', async () => {
  const dataDir = newDataDir();
  const path = join(dataDir, 'deskhand.sqlite');
  await createNewerDatabase({ dataDir });
  const original = readFileSync(path);
  await expect(openDatabase({ dataDir })).rejects.toThrow();
  expect(readFileSync(path).equals(original)).toBe(true);
});
