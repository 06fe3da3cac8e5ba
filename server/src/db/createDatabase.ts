import { EventEmitter } from 'node:events';
import { Kysely, type Dialect } from 'kysely';
import type { Database } from './database';
import type { Engine } from './engine';
import type { Schema } from './tables';

export function createDatabase(engine: Engine, dialect: Dialect): Database {
  const closing = new AbortController();
  const signals = new EventEmitter();
  const closeListeners = new Set<() => void>();
  closing.signal.addEventListener('abort', () =>
    closeListeners.forEach(listener => listener()),
  );
  // Each long poll adds a listener.
  EventEmitter.setMaxListeners(Infinity, signals, closing.signal);
  return {
    root: new Kysely<Schema>({ dialect }),
    engine,
    signals,
    closing,
    closeListeners,
  };
}
