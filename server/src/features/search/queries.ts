import {
  recordTypes,
  toSearchRow,
  type Page,
  type SearchQuery,
  type SearchRow,
} from '@deskhand/core';
import type { AgencyDb } from '../../db/agencyDb';
import {
  rankMatches,
  type Hit,
  type RankingRequest,
} from '../../db/search/ranking';
import { tableOf, type RecordRow } from '../records/lookup';
import { writeCursor } from './cursor';
import { findResumeText, toSearchable } from '../records/searchable';

export type Search = RankingRequest & { query: SearchQuery };
export type SearchPage = Page<SearchRow> & { total: number };
export type Match = Pick<Hit, 'type' | 'id' | 'tier'>;

/** Keyed by type and id, because callers choose ids and two types can share one. */
async function readRecords(
  db: AgencyDb,
  hits: Hit[],
): Promise<Map<string, RecordRow>> {
  const records = new Map<string, RecordRow>();
  for (const type of recordTypes) {
    const ids = hits.filter(hit => hit.type === type).map(hit => hit.id);
    for (const record of await db.findMany(tableOf(type), ids)) {
      records.set(`${type} ${record.id}`, record);
    }
  }
  return records;
}

async function readRows(
  db: AgencyDb,
  query: SearchQuery,
  hits: Hit[],
): Promise<SearchRow[]> {
  const records = await readRecords(db, hits);
  const rows: SearchRow[] = [];
  for (const { type, id, tier, lastActivityMs } of hits) {
    const row = records.get(`${type} ${id}`);
    if (row) {
      const record = toSearchable(type, row);
      const resumeText =
        tier === 'longText' ? await findResumeText(db, record) : null;
      const lastActivityAt = new Date(lastActivityMs).toISOString();
      rows.push(
        toSearchRow(query, { record, resumeText, tier, lastActivityAt }),
      );
    }
  }
  return rows;
}

export async function readPage(
  db: AgencyDb,
  { query, limit, ...request }: Search,
): Promise<SearchPage> {
  const { hits, total } = await rankMatches(db, query, {
    ...request,
    limit: limit + 1,
  });
  const last = hits.length > limit ? hits[limit - 1] : undefined;
  return {
    items: await readRows(db, query, hits.slice(0, limit)),
    nextCursor: last ? writeCursor(last) : null,
    total,
  };
}

export async function readMatches(
  db: AgencyDb,
  { query, ...request }: Search,
): Promise<Match[]> {
  const { hits } = await rankMatches(db, query, request);
  return hits.map(({ type, id, tier }) => ({ type, id, tier }));
}
