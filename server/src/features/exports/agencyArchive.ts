import { Readable } from 'node:stream';
import { SEARCH_TYPES, type SearchType } from '@deskhand/core';
import type { AgencyDb } from '../../db/agencyDb';
import type { TableName } from '../../db/tables';
import { asFileName, zipStream, type ZipEntry } from '../../files/zipStream';
import type { Handler } from '../../http/handlers';
import { logExport } from './logExport';
import { recordsCsv } from './recordsCsv';
import { pagesOfTable } from './tablePages';

/** Named one by one, so that no table of passwords or keys can slip in. */
const archivedTables: TableName[] = [
  'members',
  'candidates',
  'clients',
  'contacts',
  'jobs',
  'stages',
  'applications',
  'submissions',
  'interviews',
  'notes',
  'emails',
  'emailLinks',
  'files',
  'activities',
  'templates',
  'triggers',
];

const internalColumns = new Set([
  'agencyId',
  'version',
  'stamps',
  'storageKey',
  'authUserId',
  'inviteCode',
]);

async function* jsonLines(
  db: AgencyDb,
  table: TableName,
): AsyncGenerator<Buffer> {
  const toLine = (row: object): string =>
    `${JSON.stringify(row, (key, value) => (internalColumns.has(key) ? undefined : value))}\n`;
  for await (const rows of pagesOfTable(db, table)) {
    yield Buffer.from(rows.map(toLine).join(''));
  }
}

export const exportAgency: Handler<'exportAgency'> = async context => {
  const { db, services } = context;
  const entries: ZipEntry[] = [
    ...(Object.keys(SEARCH_TYPES) as SearchType[]).map(type => ({
      path: `${type}.csv`,
      open: () => recordsCsv(db, type, pagesOfTable(db, type)),
    })),
    ...archivedTables.map(table => ({
      path: `data/${table}.jsonl`,
      open: () => Readable.from(jsonLines(db, table)),
    })),
  ];
  for await (const files of pagesOfTable(db, 'files')) {
    for (const { id, name, storageKey } of files) {
      entries.push({
        path: `files/${id}-${asFileName(name)}`,
        open: () => services.files.stream(storageKey),
      });
    }
  }
  await logExport(context, { detail: { records: 'agency' } });
  return {
    name: `${asFileName(db.agency.name)}.zip`,
    mime: 'application/zip',
    content: zipStream(entries),
  };
};
