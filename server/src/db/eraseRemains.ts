import type { AgencyDb } from './agencyDb';
import { internals } from './internals';

/** Clears what removed rows left in the database's own files. Not for use inside a write. */
export function eraseRemains(db: AgencyDb): Promise<void> {
  const { engine, root } = db[internals].database;
  return engine.eraseRemains(root);
}
