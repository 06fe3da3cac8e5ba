import type { AgencyDb } from './agencyDb';
import { internals } from './internals';

/** Removes residual data of deleted rows from the database files. Do not call inside a transaction. */
export function scrubStorage(db: AgencyDb): Promise<void> {
  const { engine, root } = db[internals].database;
  return engine.scrubStorage(root);
}
