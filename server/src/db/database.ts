import { EventEmitter } from 'node:events';
import { Kysely } from 'kysely';
import { migrate } from './migrations';
import { sqliteDialect } from './sqlite';
import type { Schema } from './tables';

/** Sees every agency. It is the whole database, or one transaction on it. */
export type Unscoped = Kysely<Schema>;

export type Database = {
  root: Unscoped;
  /** Undefined for a database held in memory. */
  file: string | undefined;
  /** Emits an agency's id after it commits changes, and `taskSignal` after it commits a task. */
  signals: EventEmitter;
  /** Aborts when the server starts to shut down, which ends every wait on `signals`. */
  closing: AbortController;
};

export const taskSignal = Symbol('task');

export async function openDatabase(
  file: string | undefined,
): Promise<Database> {
  const root = new Kysely<Schema>({ dialect: sqliteDialect(file) });
  await migrate(root);
  const closing = new AbortController();
  const signals = new EventEmitter();
  // Each waiting phone is a listener.
  EventEmitter.setMaxListeners(Infinity, signals, closing.signal);
  return { root, file, signals, closing };
}
