import type { EventEmitter } from 'node:events';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { Kysely } from 'kysely';
import { SetupError } from '../setupError';
import { createDatabase } from './createDatabase';
import type { Engine } from './engine';
import { sqliteDialect } from './sqlite/dialect';
import { sqlite } from './sqlite/engine';
import type { Schema } from './tables';
import { upgradeDatabase } from './upgrade';

/** Sees every agency. It is the whole database, or one transaction on it. */
export type Unscoped = Kysely<Schema>;

export type Database = {
  root: Unscoped;
  engine: Engine;
  /** SQLite's file. Undefined for PostgreSQL, and for a database held in memory. */
  file?: string;
  /** PostgreSQL's address. */
  url?: string;
  /** Emits what `announce` is given. */
  signals: EventEmitter;
  /** Aborts when the server starts to shut down, which ends every wait on `signals`. */
  closing: AbortController;
  /** Called when `closing` aborts. Unlike AbortSignal listeners, entries are added and removed in O(1). */
  closeListeners: Set<() => void>;
};

/** The settings that say where the database is. */
export type DatabasePlace = { dataDir: string; databaseUrl?: string };

const getSqlitePath = (dataDir: string): string =>
  join(dataDir, 'deskhand.sqlite');

export function connectSqlite(file: string | undefined): Database {
  try {
    return { ...createDatabase(sqlite, sqliteDialect(file)), file };
  } catch (cause) {
    throw SetupError.because("The database in DATA_DIR can't be opened", cause);
  }
}

/** Connects without migrating. `root.destroy()` disconnects. */
export async function connectDatabase({
  dataDir,
  databaseUrl: url,
}: DatabasePlace): Promise<Database> {
  if (!url) {
    return connectSqlite(getSqlitePath(dataDir));
  }
  // Imported on demand, so that a server on SQLite never loads pg.
  const { checkPostgres } = await import('./postgres/check');
  const { postgresDialect } = await import('./postgres/dialect');
  const { postgres } = await import('./postgres/engine');
  await checkPostgres(url);
  return { ...createDatabase(postgres, postgresDialect(url)), url };
}

/** Like `connectDatabase`, but returns undefined instead of creating a SQLite file. */
export async function findDatabase(
  location: DatabasePlace,
): Promise<Database | undefined> {
  return location.databaseUrl || existsSync(getSqlitePath(location.dataDir))
    ? connectDatabase(location)
    : undefined;
}

/** Connects and migrates. Without a place, the database is held in memory. */
export async function openDatabase(place?: DatabasePlace): Promise<Database> {
  const database = place
    ? await connectDatabase(place)
    : connectSqlite(undefined);
  try {
    await upgradeDatabase(database);
  } catch (error) {
    await database.root.destroy();
    throw error;
  }
  return database;
}
