import type { Readable } from 'node:stream';
import type { QueryOf, SearchType } from '@deskhand/core';
import type { AgencyDb } from '../../db/agencyDb';
import { notFound } from '../../errors';
import type { Download, MemberContext } from '../../http/handlers';
import { joinList } from '../../sheets/cells';
import { csvMime, csvStream } from '../../sheets/csv';
import { exportColumns } from '../../sheets/exportColumns';
import type { RecordRow } from '../records/lookup';
import { listSearchMatches } from '../search/service';
import { logExport } from './logExport';
import { pagesOfIds } from './tablePages';

function asCell(value: unknown): string {
  if (Array.isArray(value)) {
    return typeof value[0] === 'object'
      ? JSON.stringify(value)
      : joinList(value);
  }
  if (typeof value === 'boolean') {
    return value ? 'Yes' : 'No';
  }
  return String(value ?? '');
}

export function recordsCsv(
  db: AgencyDb,
  type: SearchType,
  pages: AsyncIterable<RecordRow[]>,
): Readable {
  const fields = Object.keys(exportColumns[type]) as (keyof RecordRow)[];
  async function* cells(): AsyncGenerator<string[][]> {
    const team = await db.list('members');
    const emails = new Map(team.map(({ id, email }) => [id, email]));
    for await (const records of pages) {
      yield records
        .filter(record => !record.deletedAt)
        .map(record =>
          fields.map(field =>
            asCell(
              field === 'ownerId' ? emails.get(record.ownerId) : record[field],
            ),
          ),
        );
    }
  }
  return csvStream(Object.values(exportColumns[type]), cells());
}

export function exportSearch(
  type: SearchType,
): (
  context: MemberContext<Download> & { query: QueryOf<'exportCandidates'> },
) => Promise<Download> {
  return async context => {
    const { db, query } = context;
    if (query.ownerId && !(await db.find('members', query.ownerId))) {
      throw notFound();
    }
    const matches = await listSearchMatches(db, { ...query, type });
    const ids = matches.map(match => match.id);
    await logExport(context, { detail: { records: type, count: ids.length } });
    return {
      name: `${type}.csv`,
      mime: csvMime,
      content: recordsCsv(db, type, pagesOfIds(db, type, ids)),
    };
  };
}
