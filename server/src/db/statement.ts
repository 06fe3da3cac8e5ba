import { CompiledQuery } from 'kysely';
import type { AgencyDb } from './agencyDb';
import type { Engine } from './engine';
import { internals } from './internals';

/** Some SQL, and a value for each `?` in it. */
export type Fragment = { sql: string; values: unknown[] };

export const engineOf = (db: AgencyDb): Engine => db[internals].database.engine;

/**
 * Runs handwritten SQL, outside the agency scope: each statement has to bound
 * itself by the agency's number or its range of document ids.
 */
export async function run<Row>(
  db: AgencyDb,
  sql: string,
  values: unknown[] = [],
): Promise<Row[]> {
  const query = CompiledQuery.raw(sql, values);
  return (await db[internals].executor.executeQuery<Row>(query)).rows;
}

/** The only column of the only row. */
export async function readValue<Value>(
  db: AgencyDb,
  sql: string,
  values: unknown[],
): Promise<Value> {
  const [row = {}] = await run<Record<string, Value>>(db, sql, values);
  return Object.values(row)[0] as Value;
}
