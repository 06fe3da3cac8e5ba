import { sql } from 'kysely';
import type { AgencyDb } from './agencyDb';
import { internals } from './internals';
import { tables } from './tables';

/** The agency's stored text in every column whose `table.column` fits the pattern. */
export async function* readColumnValues(
  db: AgencyDb,
  pattern: RegExp,
): AsyncGenerator<string[]> {
  const { executor } = db[internals];
  for (const table of await executor.introspection.getTables()) {
    for (const { name } of table.name in tables ? table.columns : []) {
      if (pattern.test(`${table.name}.${name}`)) {
        const { rows } = await sql<{ value: string }>`
          select distinct ${sql.ref(name)} as value from ${sql.table(table.name)}
          where "agencyId" = ${db.agency.id} and ${sql.ref(name)} is not null
        `.execute(executor);
        yield rows.map(row => row.value);
      }
    }
  }
}
