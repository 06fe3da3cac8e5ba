import { pMapIterable } from 'p-map';
import { connectSqlite, type Database, type Unscoped } from '../db/database';
import { listTables, type StoredTable } from '../db/listTables';
import { migrate } from '../db/migrations';
import { countTableRows } from '../db/rawRows';
import { findLastMigration } from '../db/upgrade';
import { findBytes, type FileStore } from '../files/fileStore';
import { writeArchive, type AddEntry } from './archive';
import {
  countRows,
  currentFormatVersion,
  createFileEntry,
  createManifestEntry,
  createRowsEntry,
  type Manifest,
} from './format';
import type { ProgressReporter } from './progress';

type BackupSource = {
  database: Database;
  files: FileStore;
  startProgress: ProgressReporter;
};

export type BackupResult = {
  manifest: Manifest;
  /** Storage keys that the database references and the file store lacks. */
  missingKeys: string[];
};

const maxBatchLength = 2 * 1024 * 1024;

/** Introspects an in-memory database, since the operator's PostgreSQL schema may hold unrelated tables. */
async function listSchemaTables(migration: string): Promise<StoredTable[]> {
  const referenceDatabase = connectSqlite(undefined);
  await migrate(referenceDatabase, migration);
  return listTables(referenceDatabase).finally(() =>
    referenceDatabase.root.destroy(),
  );
}

async function createManifest(
  database: Database,
  snapshot: Unscoped,
): Promise<Manifest> {
  const migration = (await findLastMigration(database, snapshot)) ?? '';
  const tables: Manifest['tables'] = [];
  for (const table of await listSchemaTables(migration)) {
    tables.push({ ...table, rowCount: await countTableRows(snapshot, table) });
  }
  return {
    format: currentFormatVersion,
    createdAt: new Date().toISOString(),
    migration,
    tables,
  };
}

async function* readLineBatches(
  { engine }: Database,
  snapshot: Unscoped,
  table: StoredTable,
): AsyncGenerator<string[]> {
  let lines: string[] = [];
  let length = 0;
  for await (const rows of engine.readTable(snapshot, table.name)) {
    for (const row of rows) {
      const line = JSON.stringify(table.columns.map(column => row[column]));
      lines.push(line);
      length += line.length;
      if (length > maxBatchLength) {
        yield lines;
        lines = [];
        length = 0;
      }
    }
  }
  if (lines.length > 0) {
    yield lines;
  }
}

async function addRows(
  { database, startProgress }: BackupSource,
  snapshot: Unscoped,
  addEntry: AddEntry,
): Promise<Manifest> {
  const manifest = await createManifest(database, snapshot);
  await addEntry(createManifestEntry(manifest));
  const advanceProgress = startProgress('Saving rows', countRows(manifest));
  for (const table of manifest.tables) {
    const entries = pMapIterable(
      readLineBatches(database, snapshot, table),
      (lines, batchIndex) =>
        createRowsEntry(table.name, batchIndex, lines).finally(() =>
          advanceProgress(lines.length),
        ),
      { concurrency: 3 },
    );
    for await (const entry of entries) {
      await addEntry(entry);
    }
  }
  return manifest;
}

async function listStorageKeys(db: Unscoped): Promise<string[]> {
  const rows = await db.selectFrom('files').select('storageKey').execute();
  return rows.map(({ storageKey }) => storageKey);
}

/** Returns the keys that were not found in the file store. */
async function addFiles(
  { files, startProgress }: BackupSource,
  storageKeys: string[],
  addEntry: AddEntry,
): Promise<Set<string>> {
  const advanceProgress = startProgress('Saving files', storageKeys.length);
  const absentKeys = new Set<string>();
  const storedFiles = pMapIterable(
    storageKeys,
    async key => ({ key, bytes: await findBytes(files, key) }),
    { concurrency: 8 },
  );
  for await (const { key, bytes } of storedFiles) {
    if (bytes) {
      await addEntry(createFileEntry(key, bytes));
    } else {
      absentKeys.add(key);
    }
    advanceProgress(1);
  }
  return absentKeys;
}

/** Writes the rows from one snapshot, then the files that they reference, which are immutable. */
export function writeBackup(
  source: BackupSource,
  path: string,
  signal?: AbortSignal,
): Promise<BackupResult> {
  const { root, engine } = source.database;
  return writeArchive(path, signal, async addEntry => {
    const { manifest, storageKeys } = await engine.readSteadily(
      root,
      async snapshot => ({
        manifest: await addRows(source, snapshot, addEntry),
        storageKeys: await listStorageKeys(snapshot),
      }),
    );
    const absentKeys = await addFiles(source, storageKeys, addEntry);
    // A file deleted during the backup no longer has a row, and is not reported as missing.
    const referencedKeys =
      absentKeys.size > 0 ? await listStorageKeys(root) : [];
    return {
      manifest,
      missingKeys: referencedKeys.filter(key => absentKeys.has(key)),
    };
  });
}
