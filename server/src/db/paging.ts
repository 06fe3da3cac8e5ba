import type { Page, PageQuery } from '@deskhand/core';
import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { invalid } from '../errors';

const separator = '\n';

type TextColumn<Row> = {
  [Column in keyof Row & string]: Row[Column] extends string ? Column : never;
}[keyof Row & string];

const badCursor = (): Error =>
  invalid('cursor', "This page marker isn't valid. Load the list again.");

function readCursor(cursor: string): { position: string; id: string } {
  const [position, id, ...rest] = Buffer.from(cursor, 'base64url')
    .toString()
    .split(separator);
  if (position === undefined || !id || rest.length > 0) {
    throw badCursor();
  }
  return { position, id };
}

/** One page of a query on a single table, ordered by a text column and then by id. */
export async function readPage<
  Db,
  Table extends keyof Db,
  Row extends { id: string },
>(
  query: SelectQueryBuilder<Db, Table, Row>,
  column: TextColumn<Row>,
  direction: 'asc' | 'desc',
  { cursor, limit }: PageQuery,
): Promise<Page<Row>> {
  let page = query
    .orderBy(sql.ref(column), direction)
    .orderBy(sql.ref('id'), direction)
    .limit(limit + 1);
  if (cursor) {
    const { position, id } = readCursor(cursor);
    const beyond = sql.raw(direction === 'asc' ? '>' : '<');
    page = page.where(
      sql<SqlBool>`(${sql.ref(column)}, "id") ${beyond} (${position}, ${id})`,
    );
  }
  const rows = (await page.execute()) as Row[];
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor: last
      ? Buffer.from(`${last[column]}${separator}${last.id}`).toString(
          'base64url',
        )
      : null,
  };
}

/** One page of a short list that has been read whole. */
export function slicePage<Row extends { id: string }>(
  rows: Row[],
  { cursor, limit }: PageQuery,
): Page<Row> {
  const start = cursor ? rows.findIndex(({ id }) => id === cursor) : 0;
  if (start < 0) {
    throw badCursor();
  }
  return {
    items: rows.slice(start, start + limit),
    nextCursor: rows[start + limit]?.id ?? null,
  };
}
