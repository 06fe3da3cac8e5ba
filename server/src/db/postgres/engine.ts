import { sql } from 'kysely';
import pg from 'pg';
import type { Engine, RawRow } from '../engine';
import { textSearch } from './search';

const uniqueViolation = '23505';

/** PostgreSQL's JSON parser rejects NUL and unpaired surrogates, and no stored text has them. */
function isStorableText(text: string): boolean {
  return !text.includes('\0') && !/\p{Surrogate}/u.test(text);
}

export const postgres: Engine = {
  name: 'PostgreSQL',
  search: textSearch,
  textType: sql`text collate "C"`,
  rowAddress: sql`ctid`,
  skipLockedClause: sql`for update skip locked`,
  tableLinks: sql`
    select t.relname as name, target.relname as target
    from pg_class t
    left join pg_constraint k on k.conrelid = t.oid and k.contype = 'f' and k.confrelid != t.oid
    left join pg_class target on target.oid = k.confrelid
    where t.relkind = 'r' and t.relnamespace = quote_ident(current_schema())::regnamespace`,
  // The limit stops the planner from turning the lookups into a scan of the agency's rows.
  selectByIds: (table, agencyId, ids) => ({
    sql: `select found.* from json_array_elements_text(?) ids cross join lateral
      (select * from "${table}" where "agencyId" = ? and id = ids.value limit 1) found`,
    values: [ids.filter(isStorableText), agencyId],
  }),
  // Migrations name each primary key after its table.
  isRepeatedKey: error =>
    error instanceof pg.DatabaseError &&
    error.code === uniqueViolation &&
    error.constraint === `${error.table}_key`,
  lock: (trx, name) =>
    sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(
      trx,
    ),
  readSteadily: (root, read) =>
    root
      .transaction()
      .setIsolationLevel('repeatable read')
      .setAccessMode('read only')
      .execute(async trx => {
        // It holds up no writer, and a backup can pause for long between reads.
        await sql`set local idle_in_transaction_session_timeout = 0`.execute(
          trx,
        );
        return read(trx);
      }),
  async *readTable(trx, table) {
    const name = sql.id(table);
    await sql`declare ${name} no scroll cursor for select * from ${name}`.execute(
      trx,
    );
    let rows: RawRow[];
    do {
      ({ rows } = await sql<RawRow>`fetch 200 from ${name}`.execute(trx));
      yield rows;
    } while (rows.length > 0);
  },
  // Autovacuum frees removed rows, and no client can have them overwritten sooner.
  scrubStorage: async () => {},
};
