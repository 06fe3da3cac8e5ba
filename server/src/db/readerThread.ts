import { sql } from 'kysely';
import { workerData } from 'piscina';
import { AgencyDb } from './agencyDb';
import { createDatabase } from './createDatabase';
import { sqliteDialect } from './sqlite/dialect';
import { sqlite } from './sqlite/engine';
import type { AgencyRow } from './tables/accounts';

const database = createDatabase(sqlite, sqliteDialect(workerData));
await sql`pragma query_only = on`.execute(database.root);

/** The worker's end of `readOffThread`. A transaction gives the read one steady view. */
export function serveRead<Input, Output>(
  read: (db: AgencyDb, input: Input) => Promise<Output>,
): (task: { agency: AgencyRow; input: Input }) => Promise<Output> {
  return ({ agency, input }) =>
    database.root
      .transaction()
      .execute(trx => read(new AgencyDb(database, agency, trx), input));
}
