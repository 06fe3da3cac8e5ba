import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql } from 'kysely';
import type { AgencyDb } from './agencyDb';
import { scrubStorage } from './scrubStorage';
import { internals } from './internals';
import { listTables } from './listTables';
import { removeSomeDocuments } from './search/indexWriter';
import { engineOf } from './statement';
import type { Work, Writer } from './write';
import type { WriteTx } from './writeTx';

const batchSize = 500;

/** Every table with an `agencyId`, each before those that it points into. */
async function listAgencyTables(db: AgencyDb): Promise<string[]> {
  return (await listTables(db[internals].database))
    .filter(({ columns }) => columns.includes('agencyId'))
    .map(({ name }) => name)
    .reverse();
}

async function removeSomeRows(tx: WriteTx, name: string): Promise<number> {
  const table = sql.table(name);
  const { rowAddress } = engineOf(tx);
  const { numAffectedRows } = await sql`
    delete from ${table} where ${rowAddress} in
      (select ${rowAddress} from ${table} where "agencyId" = ${tx.agency.id} limit ${batchSize})`.execute(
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
    await untilNoneLeft(write, tx => removeSomeRows(tx, table));
  }
  await untilNoneLeft(write, tx => removeSomeDocuments(tx, batchSize));
  await write(async tx => {
    // Work that was already running may have added a few rows since.
    for (const table of tables) {
      await sql`delete from ${sql.table(table)} where "agencyId" = ${tx.agency.id}`.execute(
        tx[internals].executor,
      );
    }
    await tx[internals].executor
      .deleteFrom('agencies')
      .where('id', '=', tx.agency.id)
      .execute();
  });
  await scrubStorage(db);
}
