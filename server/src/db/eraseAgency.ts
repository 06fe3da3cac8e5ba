import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql } from 'kysely';
import type { AgencyDb } from './agencyDb';
import { emptyWriteAheadLog } from './checkpoint';
import { internals } from './internals';
import { eraseRemovedWords } from './search/compaction';
import { removeSomeDocuments } from './search/indexWriter';
import type { Work, Writer } from './write';
import type { WriteTx } from './writeTx';

const batchSize = 500;
const noLimit = -1;

/**
 * Every table with an `agencyId`, each before those that it points into.
 * The database itself is asked, so a new table cannot be forgotten.
 */
async function listAgencyTables(db: AgencyDb): Promise<string[]> {
  const { rows } = await sql<{ name: string; target: string | null }>`
    select t.name, k."table" as target
    from sqlite_schema t
    join pragma_table_info(t.name) c on c.name = 'agencyId'
    left join pragma_foreign_key_list(t.name) k on k."table" != t.name
    where t.type = 'table'`.execute(db[internals].executor);
  const ordered = new Set<string>();
  const add = ({ name }: { name: string }): void => {
    rows.filter(({ target }) => target === name).forEach(add);
    ordered.add(name);
  };
  rows.forEach(add);
  return [...ordered];
}

async function removeRows(
  tx: WriteTx,
  name: string,
  limit: number,
): Promise<number> {
  const table = sql.table(name);
  const { numAffectedRows } = await sql`
    delete from ${table} where rowid in
      (select rowid from ${table} where "agencyId" = ${tx.agency.id} limit ${limit})`.execute(
    tx[internals].executor,
  );
  return Number(numAffectedRows);
}

async function untilNoneLeft(
  write: Writer,
  removeBatch: Work<number>,
): Promise<void> {
  while ((await write(removeBatch)) === batchSize) {
    await nextTurn();
  }
}

/** Removes an agency with its rows and search entries, in short writes so that other agencies carry on. */
export async function eraseAgencyData(
  db: AgencyDb,
  write: Writer,
): Promise<void> {
  const tables = await listAgencyTables(db);
  // Tasks go last, so that an interrupted erasure starts again.
  for (const table of tables.filter(name => name !== 'tasks')) {
    await untilNoneLeft(write, tx => removeRows(tx, table, batchSize));
  }
  await untilNoneLeft(write, tx => removeSomeDocuments(tx, batchSize));
  await eraseRemovedWords(write);
  await write(async tx => {
    // Work that was already running may have added a few rows since.
    for (const table of tables) {
      await removeRows(tx, table, noLimit);
    }
    await tx[internals].executor
      .deleteFrom('agencies')
      .where('id', '=', tx.agency.id)
      .execute();
  });
  await emptyWriteAheadLog(db);
}
