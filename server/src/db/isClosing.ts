import type { AgencyDb } from './agencyDb';
import { internals } from './internals';

/** True once the server has been told to stop, so that long work can break off. */
export function isClosing(db: AgencyDb): boolean {
  return db[internals].database.closing.signal.aborted;
}
