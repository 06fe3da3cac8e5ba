import {
  SHORT_FIELDS,
  type Condition,
  type Test,
  type WordsTest,
} from '@deskhand/core';
import {
  compoundMark,
  EVERY_RECORD,
  FIELD_MARKS,
  MARKS,
  wholeToken,
} from './tokens';

// Tokens hold no quote marks, so nothing typed can become FTS5 syntax.
const quote = (...tokens: string[]): string => `"${tokens.join(' ')}"`;

function anyOf(parts: string[]): string {
  return `(${deepestFirst(parts).join(' OR ')})`;
}

function allOf(parts: string[]): string {
  return deepestFirst(parts).join(' AND ') || quote(EVERY_RECORD);
}

/**
 * FTS5's parser has a stack of 100. A bracket takes one place when it opens an
 * expression and three when it follows an operator, and a query can nest 64.
 */
function deepestFirst(parts: string[]): string[] {
  const depth = (part: string): number => part.indexOf('"');
  return [...new Set(parts)].sort((a, b) => depth(b) - depth(a));
}

function marksFor({ fields }: WordsTest): string[] {
  if (!SHORT_FIELDS.every(field => fields.includes(field))) {
    return fields.map(field => FIELD_MARKS[field]);
  }
  return fields.includes('longText')
    ? [MARKS.anyShortField, FIELD_MARKS.longText]
    : [MARKS.anyShortField];
}

function spellings({ words, compound }: WordsTest, mark: string): string[] {
  const inOrder = quote(...words.map(word => mark + word));
  return compound === null
    ? [`${inOrder}*`]
    : [inOrder, quote(mark + compound), quote(compoundMark(mark) + compound)];
}

/** The phrases of which a record needs one to pass a test. */
function phrases(test: Test): string[] {
  switch (test.kind) {
    case 'words':
      return marksFor(test).flatMap(mark => spellings(test, mark));
    case 'nameStart':
      return [FIELD_MARKS.name, compoundMark(FIELD_MARKS.name)].map(
        mark => `${quote(mark + test.text)}*`,
      );
    case 'emailStart':
      return [`${quote(wholeToken(MARKS.address, test.text))}*`];
    case 'phoneDigits':
      return [`${quote(MARKS.phoneEnding + test.text)}*`];
  }
}

/** FTS5's NOT only subtracts, so it goes after everything that is wanted. */
function conjunction(parts: Condition[], alsoWanted: string[] = []): string {
  const wanted = allOf([
    ...parts.filter(part => part.kind !== 'not').map(compile),
    ...alsoWanted,
  ]);
  const unwanted = parts.flatMap(part =>
    part.kind === 'not' ? phrases(part.test) : [],
  );
  return unwanted.length > 0 ? `${wanted} NOT ${anyOf(unwanted)}` : wanted;
}

function compile(condition: Condition): string {
  switch (condition.kind) {
    case 'and':
      return conjunction(condition.children);
    case 'not':
      return conjunction([condition]);
    case 'or':
      return anyOf(condition.children.map(compile));
    default:
      return anyOf(phrases(condition));
  }
}

export const MATCH_EVERYTHING = allOf([]);

/** The FTS5 query for a condition, or null when no record can meet it. */
export function matchExpression(
  condition: Condition,
  { ownerId, tag }: { ownerId?: string; tag?: string },
): string | null {
  if (condition.kind === 'or' && condition.children.length === 0) {
    return null;
  }
  return conjunction(
    condition.kind === 'and' ? condition.children : [condition],
    [
      ...(ownerId ? [quote(wholeToken(MARKS.owner, ownerId))] : []),
      ...(tag ? [quote(wholeToken(MARKS.wholeTag, tag))] : []),
    ],
  );
}
