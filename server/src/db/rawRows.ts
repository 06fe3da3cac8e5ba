import { CompiledQuery, sql } from 'kysely';
import type { Unscoped } from './database';
import type { StoredTable } from './listTables';

const rowsPerStatement = 100;

const quoteIdentifier = (name: string): string =>
  `"${name.replaceAll('"', '""')}"`;

export async function countTableRows(
  db: Unscoped,
  { name }: StoredTable,
): Promise<number> {
  const { rows } = await sql<{ count: number }>`
    select count(*) as count from ${sql.id(name)}`.execute(db);
  return rows[0]?.count ?? 0;
}

/** Each row holds the stored values, in the order of the table's `columns`. */
export async function insertRawRows(
  trx: Unscoped,
  { name, columns }: StoredTable,
  rows: unknown[][],
): Promise<void> {
  const insert = `insert into ${quoteIdentifier(name)} (${columns.map(quoteIdentifier)}) values`;
  const placeholders = `(${columns.map(() => '?')})`;
  for (let start = 0; start < rows.length; start += rowsPerStatement) {
    const batch = rows.slice(start, start + rowsPerStatement);
    await trx.executeQuery(
      CompiledQuery.raw(
        `${insert} ${batch.map(() => placeholders)}`,
        batch.flat(),
      ),
    );
  }
}

export async function deleteAllRows(
  trx: Unscoped,
  { name }: StoredTable,
): Promise<void> {
  await sql`delete from ${sql.id(name)}`.execute(trx);
}
