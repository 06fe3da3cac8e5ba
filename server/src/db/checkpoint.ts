import { sql } from 'kysely';
import type { AgencyDb } from './agencyDb';
import { internals } from './internals';

/** The write-ahead log keeps old copies of pages, and so of removed rows, until it is emptied. */
export async function emptyWriteAheadLog(db: AgencyDb): Promise<void> {
  const checkpoint = sql<{ busy: number }>`pragma wal_checkpoint(truncate)`;
  const { rows } = await checkpoint.execute(db[internals].database.root);
  if (rows[0]?.busy) {
    throw new Error('A reader kept the write-ahead log from being emptied.');
  }
}
