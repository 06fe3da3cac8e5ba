import {
  parseQuery,
  SEARCH_TYPES,
  type PageQuery,
  type SearchCriteria,
  type SearchQuery,
} from '@deskhand/core';
import type { AgencyDb } from '../../db/agencyDb';
import { readOffThread } from '../../db/readerPool';
import { invalid } from '../../errors';
import { getRecord } from '../records/lookup';
import { readCursor } from './cursor';
import {
  readMatches,
  readPage,
  type Match,
  type Search,
  type SearchPage,
} from './queries';

export function parseQueryOrRefuse(typed: string): SearchQuery {
  const { query, problem } = parseQuery(typed);
  if (!query) {
    throw invalid('q', problem, 'invalid_query');
  }
  return query;
}

async function toSearch(
  db: AgencyDb,
  { q, type, ownerId, tag, jobId }: SearchCriteria,
  limit: number,
): Promise<Search> {
  const query = parseQueryOrRefuse(q);
  if (jobId) {
    await getRecord(db, 'job', jobId);
  }
  return {
    query,
    type: type && SEARCH_TYPES[type],
    ownerId,
    tag,
    jobId,
    limit,
  };
}

export async function search(
  db: AgencyDb,
  { cursor, limit, ...criteria }: SearchCriteria & PageQuery,
): Promise<SearchPage> {
  const after = cursor ? readCursor(cursor) : undefined;
  return readOffThread(db, 'page', readPage, {
    ...(await toSearch(db, criteria, limit)),
    after,
  });
}

/** Every record that a search finds, or the first `limit`, in the order of its results. */
export async function listSearchMatches(
  db: AgencyDb,
  criteria: SearchCriteria,
  limit = Number.MAX_SAFE_INTEGER,
): Promise<Match[]> {
  return readOffThread(
    db,
    'matches',
    readMatches,
    await toSearch(db, criteria, limit),
  );
}
