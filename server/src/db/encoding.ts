import { tables, type TableName } from './tables';
import type { Encoding } from './tables/table';

/** A value as it is bound to a statement. */
export function encodeValue(value: unknown): unknown {
  if (typeof value === 'boolean') {
    return value ? 1 : 0;
  }
  return typeof value === 'object' && value !== null
    ? JSON.stringify(value)
    : value;
}

/** Restores, in place, the lists and booleans of a row read from this table. */
export function decodeRow<Row>(table: TableName, row: Row): Row {
  const values = row as Record<string, unknown>;
  const encoded: Record<string, Encoding> = tables[table].encoded;
  for (const column in encoded) {
    const value = values[column];
    if (encoded[column] === 'json' && typeof value === 'string') {
      values[column] = JSON.parse(value);
    } else if (encoded[column] === 'boolean' && typeof value === 'number') {
      values[column] = value === 1;
    }
  }
  return row;
}
