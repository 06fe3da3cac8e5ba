import { Piscina } from 'piscina';
import { workerPath } from '../../builtFiles';
import { AgencyDb } from '../agencyDb';
import type { Database } from '../database';
import { internals } from '../internals';

const pools = new WeakMap<Database, Piscina>();

function poolOf(database: Database): Piscina {
  const running = pools.get(database);
  if (running) {
    return running;
  }
  // The second thread is there only while searches overlap.
  const pool = new Piscina({
    filename: workerPath('search'),
    workerData: database.file,
    minThreads: 1,
    maxThreads: 2,
    idleTimeout: 60_000,
  });
  database.closing.signal.addEventListener('abort', () => void pool.close());
  pools.set(database, pool);
  return pool;
}

/**
 * Has the search worker's export `name` do what `read` does, since SQLite blocks
 * its thread and a slow search must not hold up anybody's move.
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
  return poolOf(database).run({ agency: db.agency, input }, { name });
}
