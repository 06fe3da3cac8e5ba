import { isDeepStrictEqual } from 'node:util';
import {
  SEARCH_TIERS,
  type SearchQuery,
  type SearchTier,
} from '@deskhand/core';
import type { AgencyDb } from '../agencyDb';
import { listLatest, listLatestOf, type Listed, type Position } from './latest';
import { countMatches, listMatches, type Scope } from './matches';
import { withoutSubset, type Offsets } from './offsets';
import { MATCH_EVERYTHING, toPattern, type Pattern } from './pattern';

export type Rank = Position & { tier: SearchTier };
export type Hit = Listed & Rank;

export type RankingRequest = Scope & {
  ownerId?: string;
  tag?: string;
  after?: Rank;
  limit: number;
};

/** The best matches after a rank, by tier and then by latest activity, and how many match in all. */
export async function rankMatches(
  db: AgencyDb,
  query: SearchQuery,
  request: RankingRequest,
): Promise<{ hits: Hit[]; total: number }> {
  const { after, limit } = request;
  const whole = toPattern(query.tiers.longText, request);
  if (whole === null) {
    return { hits: [], total: 0 };
  }
  if (whole === MATCH_EVERYTHING && !request.jobId) {
    const latest = await listLatest(db, request.type, request);
    return {
      hits: latest.map(listed => ({ ...listed, tier: 'fields' })),
      total: await countMatches(db, whole, request),
    };
  }

  const firstTier = after ? SEARCH_TIERS.indexOf(after.tier) : 0;
  let hits: Hit[] = [];
  let read: { pattern: Pattern | null; offsets: Offsets } = {
    pattern: null,
    offsets: [],
  };
  // Each tier takes in those before it, so a page reads only from the one above its first.
  for (const tier of SEARCH_TIERS.slice(Math.max(firstTier - 1, 0))) {
    const pattern = toPattern(query.tiers[tier], request);
    if (
      hits.length === limit ||
      pattern === null ||
      isDeepStrictEqual(pattern, read.pattern)
    ) {
      continue;
    }
    const above = read.offsets;
    read = { pattern, offsets: await listMatches(db, pattern, request) };
    if (SEARCH_TIERS.indexOf(tier) >= firstTier) {
      const latest = await listLatestOf(
        db,
        above.length > 0 ? withoutSubset(read.offsets, above) : read.offsets,
        {
          after: tier === after?.tier ? after : undefined,
          limit: limit - hits.length,
        },
      );
      hits = hits.concat(latest.map(listed => ({ ...listed, tier })));
    }
  }
  const total = isDeepStrictEqual(read.pattern, whole)
    ? read.offsets.length
    : await countMatches(db, whole, request);
  return { hits, total };
}
