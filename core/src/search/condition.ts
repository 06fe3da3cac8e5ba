import type { WordField } from './fields';

export type WordsTest = {
  kind: 'words';
  fields: readonly WordField[];
  /** To be found in this order, inside one value. */
  words: string[];
  /** The words written as one, or null when the last is a prefix. */
  compound: string | null;
};

/** One thing that a record has or lacks. */
export type Test =
  | WordsTest
  | { kind: 'nameStart' | 'emailStart' | 'phoneDigits'; text: string };

/** What a record must satisfy. NOT only ever stands on a single test. */
export type Condition =
  | Test
  | { kind: 'not'; test: Test }
  | { kind: 'and' | 'or'; children: Condition[] };

export const EVERYTHING: Condition = { kind: 'and', children: [] };
export const NOTHING: Condition = { kind: 'or', children: [] };

/** Joins conditions flat, so EVERYTHING and NOTHING never end up inside one. */
export function join(kind: 'and' | 'or', parts: Condition[]): Condition {
  const [neutral, decisive] =
    kind === 'and' ? [EVERYTHING, NOTHING] : [NOTHING, EVERYTHING];
  if (parts.includes(decisive)) {
    return decisive;
  }
  const children = parts.flatMap(part =>
    part.kind === kind ? part.children : [part],
  );
  return children.length > 1 ? { kind, children } : (children[0] ?? neutral);
}

export function negate(condition: Condition): Condition {
  switch (condition.kind) {
    case 'and':
      return join('or', condition.children.map(negate));
    case 'or':
      return join('and', condition.children.map(negate));
    case 'not':
      return condition.test;
    default:
      return { kind: 'not', test: condition };
  }
}

/** Rewrites the tests that a record should pass, leaving the negated ones. */
export function mapWantedTests(
  condition: Condition,
  rewrite: (test: Test) => Condition,
): Condition {
  switch (condition.kind) {
    case 'and':
    case 'or':
      return join(
        condition.kind,
        condition.children.map(child => mapWantedTests(child, rewrite)),
      );
    case 'not':
      return condition;
    default:
      return rewrite(condition);
  }
}

export function listWantedTests(condition: Condition): Test[] {
  switch (condition.kind) {
    case 'and':
    case 'or':
      return condition.children.flatMap(listWantedTests);
    case 'not':
      return [];
    default:
      return [condition];
  }
}
