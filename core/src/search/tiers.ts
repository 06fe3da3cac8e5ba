import {
  EVERYTHING,
  join,
  listWantedTests,
  mapWantedTests,
  negate,
  NOTHING,
  type Condition,
  type Test,
} from './condition';
import type { Syntax } from './syntax';
import { termCondition } from './terms';

/** Results are listed in this order, then by latest activity. */
export const SEARCH_TIERS = [
  'name',
  'fields',
  'partialName',
  'longText',
] as const;

export type SearchTier = (typeof SEARCH_TIERS)[number];

/**
 * A record's tier is the first whose condition it meets. Each condition takes
 * in the one before it, so the last is the whole query.
 */
export type TierConditions = Record<SearchTier, Condition>;

function exactCondition(syntax: Syntax): Condition {
  switch (syntax.kind) {
    case 'term':
      return termCondition(syntax);
    case 'exact':
      return exactCondition(syntax.child);
    case 'not':
      return negate(exactCondition(syntax.child));
    default:
      return join(syntax.kind, syntax.children.map(exactCondition));
  }
}

/** The condition of each term, if the query is nothing but bare words. */
function bareTerms(syntax: Syntax): Condition[] | undefined {
  const parts = syntax.kind === 'and' ? syntax.children : [syntax];
  const terms = parts.map(exactCondition);
  const isBare =
    parts.every(
      part => part.kind === 'term' && part.form !== 'quoted' && !part.field,
    ) && !terms.some(term => term.kind === 'words' && term.compound === null);
  return isBare ? terms : undefined;
}

function nameStart(term: Condition, minLength: number): Condition {
  const text = (term.kind === 'words' && term.compound) || '';
  return [...text].length >= minLength ? { kind: 'nameStart', text } : NOTHING;
}

function withPartialNames(terms: Condition[]): Condition {
  const wholeOrPartial = join(
    'and',
    terms.map(term => join('or', [term, nameStart(term, 2)])),
  );
  const hasInitial =
    terms.length > 1 && terms.some(term => nameStart(term, 2) === NOTHING);
  const allInName = join(
    'and',
    terms.map(term => nameStart(term, 1)),
  );
  return join('or', [wholeOrPartial, hasInitial ? allInName : NOTHING]);
}

function inShortFields(test: Test): Condition {
  return test.kind === 'words'
    ? { ...test, fields: test.fields.filter(field => field !== 'longText') }
    : test;
}

function inName(test: Test): Condition {
  return test.kind === 'words' && test.fields.includes('name')
    ? { ...test, fields: ['name'] }
    : NOTHING;
}

/** Lacking a word is no name match, so one wanted word must be in the name. */
function nameCondition(exact: Condition): Condition {
  const condition = mapWantedTests(exact, inName);
  return condition.kind === 'words'
    ? condition
    : join('and', [join('or', listWantedTests(condition)), condition]);
}

export function tierConditions(syntax: Syntax | undefined): TierConditions {
  const exact = syntax ? exactCondition(syntax) : EVERYTHING;
  const terms = syntax && bareTerms(syntax);
  const whole = terms ? withPartialNames(terms) : exact;
  return {
    name: nameCondition(exact),
    fields: mapWantedTests(exact, inShortFields),
    partialName: mapWantedTests(whole, inShortFields),
    longText: whole,
  };
}
