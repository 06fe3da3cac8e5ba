import { setImmediate as nextTurn } from 'node:timers/promises';
import type { AgencyDb } from '../../db/agencyDb';
import type { Rows, TableName } from '../../db/tables';

const pageSize = 250;

/** All of a table, in reads short enough for other requests to go between. */
export async function* pagesOfTable<Name extends TableName>(
  db: AgencyDb,
  table: Name,
): AsyncGenerator<Rows[Name][]> {
  let after: string | undefined = '';
  while (after !== undefined) {
    const rows = (await db
      .selectFrom(table as TableName)
      .selectAll()
      .where('id', '>', after)
      .orderBy('id')
      .limit(pageSize)
      .execute()) as unknown as Rows[Name][];
    yield rows;
    after = rows.at(-1)?.id;
    await nextTurn();
  }
}

export async function* pagesOfIds<Name extends TableName>(
  db: AgencyDb,
  table: Name,
  ids: string[],
): AsyncGenerator<Rows[Name][]> {
  for (let start = 0; start < ids.length; start += pageSize) {
    yield db.findMany(table, ids.slice(start, start + pageSize));
    await nextTurn();
  }
}
