import type { Span } from './clean';
import { lexQuery } from './lexer';
import { describeReading } from './reading';
import { hasBalancedBrackets, parseSyntax } from './syntax';
import { tierConditions, type TierConditions } from './tiers';

export const MAX_QUERY_LENGTH = 256;

export type SearchQuery = {
  tiers: TierConditions;
  /** A query with no terms lists everything. */
  hasTerms: boolean;
  /** How a query that mixes AND with OR was understood. */
  reading: string | null;
};

export type ParsedQuery =
  | { query: SearchQuery; problem?: undefined }
  | { query?: undefined; problem: string };

export const EMPTY_QUERY: SearchQuery = {
  tiers: tierConditions(undefined),
  hasTerms: false,
  reading: null,
};

/** Counts characters rather than UTF-16 units. */
export function queryLength(typed: string): number {
  return [...typed].length;
}

/** Reads what was typed, or gives the sentence that says why it cannot. */
export function parseQuery(typed: string): ParsedQuery {
  if (queryLength(typed) > MAX_QUERY_LENGTH) {
    return { problem: `Keep your search to ${MAX_QUERY_LENGTH} characters.` };
  }
  const tokens = lexQuery(typed);
  if (!hasBalancedBrackets(tokens)) {
    return { problem: 'Check your brackets.' };
  }
  const syntax = parseSyntax(tokens);
  if (!syntax) {
    return { query: EMPTY_QUERY };
  }
  return {
    query: {
      tiers: tierConditions(syntax),
      hasTerms: true,
      reading: describeReading(syntax, typed),
    },
  };
}

/** Where the operators and fields stand in what was typed, for colouring. */
export function findOperators(typed: string): Span[] {
  if (queryLength(typed) > MAX_QUERY_LENGTH) {
    return [];
  }
  return lexQuery(typed).filter(
    ({ kind }) => kind !== 'term' && kind !== 'open' && kind !== 'close',
  );
}
