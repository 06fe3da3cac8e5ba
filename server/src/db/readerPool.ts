import { Piscina } from 'piscina';
import { workerPath } from '../builtFiles';
import { AgencyDb } from './agencyDb';
import type { Database } from './database';
import { internals } from './internals';

const pools = new WeakMap<Database, Piscina>();

function getPool(database: Database): Piscina {
  const existingPool = pools.get(database);
  if (existingPool) {
    return existingPool;
  }
  // The second thread exists only while queries overlap.
  const pool = new Piscina({
    filename: workerPath('queries'),
    workerData: database.file,
    minThreads: 1,
    maxThreads: 2,
    idleTimeout: 60_000,
    // The default young generation grows to 48 MB in each thread.
    resourceLimits: { maxYoungGenerationSizeMb: 12 },
  });
  database.closing.signal.addEventListener('abort', () => void pool.close());
  pools.set(database, pool);
  return pool;
}

/**
 * Runs `read` in a worker thread, where `queries.worker.ts` exports it as `name`. SQLite blocks
 * its thread, so a slow query on the main thread would delay every other request.
 */
export function readOffThread<Input, Output>(
  db: AgencyDb,
  name: string,
  read: (db: AgencyDb, input: Input) => Promise<Output>,
  input: Input,
): Promise<Output> {
  const { database, executor } = db[internals];
  if (executor.isTransaction) {
    return read(db, input);
  }
  // PostgreSQL works in processes of its own, and no other connection can see a database in memory.
  if (!database.file || database.closing.signal.aborted) {
    return database.engine.readSteadily(database.root, trx =>
      read(new AgencyDb(database, db.agency, trx), input),
    );
  }
  return getPool(database).run({ agency: db.agency, input }, { name });
}
