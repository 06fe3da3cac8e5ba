import { sql } from 'kysely';
import { SetupError } from '../setupError';
import type { Database, Unscoped } from './database';
import { hasTable } from './listTables';

/** Created in the transaction that loads the rows, and dropped when the restore completes. */
const markerTable = 'unfinishedRestore';

export async function createRestoreMarker(
  trx: Unscoped,
  checksum: string,
): Promise<void> {
  await trx.schema
    .createTable(markerTable)
    .addColumn('checksum', 'text')
    .execute();
  await sql`insert into ${sql.id(markerTable)} values (${checksum})`.execute(
    trx,
  );
}

export function deleteRestoreMarker({ root }: Database): Promise<void> {
  return root.schema.dropTable(markerTable).execute();
}

/** Returns the archive checksum of an incomplete restore, if there is one. */
export async function findRestoreMarker(
  database: Database,
): Promise<string | undefined> {
  if (!(await hasTable(database, markerTable))) {
    return undefined;
  }
  const { rows } = await sql<{ checksum: string }>`
    select checksum from ${sql.id(markerTable)}`.execute(database.root);
  return rows[0]?.checksum;
}

export async function assertNoPartialRestore(
  database: Database,
): Promise<void> {
  if (await findRestoreMarker(database)) {
    throw new SetupError(
      'A restore into this database has not finished. Run "deskhand restore" again with the same file.',
    );
  }
}
