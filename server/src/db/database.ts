import { EventEmitter } from 'node:events';
import { join } from 'node:path';
import { Kysely, type Dialect } from 'kysely';
import type { Engine } from './engine';
import { migrate } from './migrations';
import { checkPostgres } from './postgres/check';
import { postgresDialect } from './postgres/dialect';
import { postgres } from './postgres/engine';
import { sqliteDialect } from './sqlite/dialect';
import { sqlite } from './sqlite/engine';
import type { Schema } from './tables';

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
};

/** The settings that say where the database is. */
export type DatabasePlace = { dataDir: string; databaseUrl?: string };

function assemble(engine: Engine, dialect: Dialect): Database {
  const closing = new AbortController();
  const signals = new EventEmitter();
  // Each waiting phone is a listener.
  EventEmitter.setMaxListeners(Infinity, signals, closing.signal);
  return { root: new Kysely<Schema>({ dialect }), engine, signals, closing };
}

export function connectSqlite(file: string | undefined): Database {
  return { ...assemble(sqlite, sqliteDialect(file)), file };
}

/** Connects without migrating. `root.destroy()` disconnects. */
export async function connectDatabase({
  dataDir,
  databaseUrl: url,
}: DatabasePlace): Promise<Database> {
  if (!url) {
    return connectSqlite(join(dataDir, 'deskhand.sqlite'));
  }
  await checkPostgres(url);
  return { ...assemble(postgres, postgresDialect(url)), url };
}

/** Connects and migrates. Without a place, the database is held in memory. */
export async function openDatabase(place?: DatabasePlace): Promise<Database> {
  const database = place
    ? await connectDatabase(place)
    : connectSqlite(undefined);
  try {
    await migrate(database);
  } catch (error) {
    await database.root.destroy();
    throw error;
  }
  return database;
}
