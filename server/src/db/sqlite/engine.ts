import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import type { Engine, RawRow } from '../engine';
import { scrubStorage } from './scrubStorage';
import { fts5 } from './search';

export const sqlite: Engine = {
  name: 'SQLite',
  search: fts5,
  textType: sql`text`,
  rowAddress: sql`rowid`,
  skipLockedClause: sql``,
  tableLinks: sql`
    select t.name, k."table" as target
    from sqlite_schema t
    left join pragma_foreign_key_list(t.name) k on k."table" != t.name
    where t.type = 'table'`,
  // SQLite never reorders a cross join.
  selectByIds: (table, agencyId, ids) => ({
    sql: `select found.* from json_each(?) ids cross join "${table}" found
      where found."agencyId" = ? and found.id = ids.value`,
    values: [ids, agencyId],
  }),
  isRepeatedKey: error =>
    error instanceof Sqlite.SqliteError &&
    error.code === 'SQLITE_CONSTRAINT_PRIMARYKEY',
  // The one connection already runs one transaction at a time.
  lock: async () => {},
  readSteadily: (root, read) => root.transaction().execute(read),
  async *readTable(trx, table) {
    let lastRowId: unknown = 0;
    while (lastRowId !== undefined) {
      const { rows }: { rows: RawRow[] } = await sql<RawRow>`
        select rowid as "sqliteRowId", * from ${sql.id(table)}
        where rowid > ${lastRowId} order by rowid limit 200`.execute(trx);
      yield rows;
      lastRowId = rows.at(-1)?.sqliteRowId;
    }
  },
  scrubStorage,
};
