import type { Compilable, Kysely } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Unscoped } from './database';
import { decodeRow } from './encoding';
import { prepared, type Prepared } from './prepared';
import type { TableName } from './tables';
import type { Keyed } from './tables/table';

type Values = Record<string, unknown>;
type AnyTables = Kysely<Record<string, Values>>;

const queries = new LRUCache<string, Prepared<Values, unknown>>({ max: 500 });

/** Runs a query that is compiled once for each table and set of columns. */
function run(
  executor: Unscoped,
  name: string,
  values: Values,
  build: (db: AnyTables, standIns: Values) => Compilable,
): Promise<unknown[]> {
  const columns = Object.keys(values);
  const shape = `${name} ${columns.join()}`;
  let query = queries.get(shape);
  if (!query) {
    query = prepared((db, standIns: Values) =>
      build(
        db as unknown as AnyTables,
        Object.fromEntries(columns.map(column => [column, standIns[column]])),
      ),
    );
    queries.set(shape, query);
  }
  return query(executor, values);
}

export async function selectRows<Row>(
  executor: Unscoped,
  table: TableName,
  where: Values & { agencyId: string },
): Promise<Row[]> {
  const rows = await run(executor, `select ${table}`, where, (db, standIns) =>
    db
      .selectFrom(table)
      .selectAll()
      .where(eb => eb.and(standIns)),
  );
  return rows.map(row => decodeRow(table, row as Row));
}

export function insertRow(
  executor: Unscoped,
  table: TableName,
  row: Keyed,
): Promise<unknown> {
  return run(executor, `insert ${table}`, row, (db, standIns) =>
    db.insertInto(table).values(standIns),
  );
}

export function updateRow(
  executor: Unscoped,
  table: TableName,
  changes: Keyed,
): Promise<unknown> {
  return run(
    executor,
    `update ${table}`,
    changes,
    (db, { agencyId, id, ...standIns }) =>
      db
        .updateTable(table)
        .set(standIns)
        .where(eb => eb.and({ agencyId, id })),
  );
}

export function deleteRow(
  executor: Unscoped,
  table: TableName,
  key: Keyed,
): Promise<unknown> {
  return run(executor, `delete ${table}`, key, (db, standIns) =>
    db.deleteFrom(table).where(eb => eb.and(standIns)),
  );
}
