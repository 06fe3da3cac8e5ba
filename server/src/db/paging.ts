import type { Page, PageQuery } from '@deskhand/core';
import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { invalid } from '../errors';

const separator = '\n';

type TextColumn<Row> = {
  [Column in keyof Row & string]: Row[Column] extends string ? Column : never;
}[keyof Row & string];

function readCursor(cursor: string): { position: string; id: string } {
  const [position, id, ...rest] = Buffer.from(cursor, 'base64url')
    .toString()
    .split(separator);
  if (position === undefined || !id || rest.length > 0) {
    throw invalid(
      'cursor',
      "This page marker isn't valid. Load the list again.",
    );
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
