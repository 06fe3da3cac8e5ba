import {
  cleanText,
  matchTier,
  recordTypes,
  SEARCH_TIERS,
  SEARCH_TYPES,
  tokenizeDocument,
  toSearchDocument,
  toSearchRow,
  type RecordType,
  type SearchableRecord,
  type SearchCriteria,
  type SearchQuery,
  type SearchRow,
  type SearchTier,
  type TokenizedDocument,
} from '@deskhand/core';
import { weakMapMemoize } from '@reduxjs/toolkit';
import type { CacheState, CachedResume } from '../../redux/slice/cacheSlice';

/** Criteria whose words could be read. */
export type Search = { criteria: SearchCriteria; query: SearchQuery };

export type SearchableCache = Pick<
  CacheState,
  RecordType | 'application' | 'resumes'
>;
type Match = Parameters<typeof toSearchRow>[1];

const tokenizeRecord = weakMapMemoize(
  (record: SearchableRecord): TokenizedDocument =>
    tokenizeDocument(toSearchDocument(record)),
);

export function listCachedRecords(view: SearchableCache): SearchableRecord[] {
  return recordTypes.flatMap<SearchableRecord>(type =>
    Object.values(view[type]),
  );
}

function hasTag(record: SearchableRecord, tag: string): boolean {
  const { tags, skills } = toSearchDocument(record);
  return [...tags, ...skills].map(cleanText).includes(cleanText(tag));
}

function createRecordFilter(
  view: SearchableCache,
  { type, ownerId, tag, jobId }: SearchCriteria,
): (record: SearchableRecord) => boolean {
  const cards = jobId
    ? Object.values(view.application).filter(card => card.jobId === jobId)
    : [];
  const idsInJob = new Set(cards.map(card => card.candidateId));
  return record =>
    (!type || record.entity === SEARCH_TYPES[type]) &&
    (!ownerId || record.ownerId === ownerId) &&
    (!tag || hasTag(record, tag)) &&
    (!jobId || idsInJob.has(record.id));
}

function findCachedResume(
  { resumes }: SearchableCache,
  record: SearchableRecord,
): CachedResume | undefined {
  const resume = resumes[record.id];
  return record.entity === 'candidate' && resume?.fileId === record.resumeFileId
    ? resume
    : undefined;
}

function findTier(
  query: SearchQuery,
  record: SearchableRecord,
  resume: CachedResume | undefined,
): SearchTier | null {
  // The app starts with an empty query, which must not wait for tokenizing.
  if (!query.hasTerms) {
    return 'fields';
  }
  return matchTier(query, {
    ...tokenizeRecord(record),
    packedLongText: resume?.packedWords,
  });
}

/** `matchingLine` is computed on render, because computing it for every row costs more than the search. */
function toLazyRow(query: SearchQuery, match: Match): SearchRow {
  if (match.tier !== 'longText') {
    return toSearchRow(query, match);
  }
  let matchingLine: string | null | undefined;
  return Object.defineProperty(
    toSearchRow(query, { ...match, tier: 'fields' }),
    'matchingLine',
    { get: () => (matchingLine ??= toSearchRow(query, match).matchingLine) },
  );
}

/** ISO timestamps sort as strings, which is much faster than parsing them. */
function compareTimestamps(a: string, b: string): number {
  if (a === b) {
    return 0;
  }
  return a < b ? -1 : 1;
}

/** Searches the records on this device by the server's rules and in its order. */
export function searchDevice(
  view: SearchableCache,
  { criteria, query }: Search,
  records = listCachedRecords(view),
): SearchRow[] {
  return records
    .filter(createRecordFilter(view, criteria))
    .flatMap((record): Match | [] => {
      const resume = findCachedResume(view, record);
      const tier = findTier(query, record, resume);
      return tier
        ? {
            record,
            tier,
            resumeText: resume?.text,
            lastActivityAt: record.updatedAt,
          }
        : [];
    })
    .sort(
      (a, b) =>
        SEARCH_TIERS.indexOf(a.tier) - SEARCH_TIERS.indexOf(b.tier) ||
        compareTimestamps(b.lastActivityAt, a.lastActivityAt),
    )
    .map(match => toLazyRow(query, match));
}

/** The server's rows, with the creates, edits and deletes that it had not heard of. */
export function withOwnChanges(
  rows: SearchRow[],
  view: SearchableCache,
  search: Search,
  changedIds: ReadonlySet<string>,
): SearchRow[] {
  const listedIds = new Set(rows.map(row => row.id));
  const unlisted = listCachedRecords(view).filter(
    ({ id }) => changedIds.has(id) && !listedIds.has(id),
  );
  const refreshed = rows.flatMap(row => {
    if (!changedIds.has(row.id)) {
      return row;
    }
    // An edited row stays even if it seems not to match, since its resume may not be here to check.
    const record = view[row.type][row.id];
    const { lastActivityAt, matchingLine } = row;
    return record
      ? {
          ...toSearchRow(search.query, {
            record,
            tier: 'fields',
            lastActivityAt,
          }),
          matchingLine,
        }
      : [];
  });
  return [...searchDevice(view, search, unlisted), ...refreshed];
}
