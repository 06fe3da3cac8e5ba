import {
  SHORT_FIELDS,
  type Condition,
  type Test,
  type WordsTest,
} from '@deskhand/core';
import { compoundMark, FIELD_MARKS, MARKS, wholeToken } from './tokens';

/** Tokens that stand side by side. With `isPrefix`, the last need only begin one. */
export type Phrase = { kind: 'phrase'; tokens: string[]; isPrefix: boolean };

/** A condition in terms of the index's tokens, which each engine puts in its own syntax. */
export type Pattern =
  | Phrase
  | { kind: 'any'; parts: Pattern[] }
  | { kind: 'all'; wanted: Pattern[]; unwanted: Phrase[] };

export const MATCH_EVERYTHING: Pattern = {
  kind: 'all',
  wanted: [],
  unwanted: [],
};

const exactly = (...tokens: string[]): Phrase => ({
  kind: 'phrase',
  tokens,
  isPrefix: false,
});
const starting = (...tokens: string[]): Phrase => ({
  kind: 'phrase',
  tokens,
  isPrefix: true,
});

function marksFor({ fields }: WordsTest): string[] {
  if (!SHORT_FIELDS.every(field => fields.includes(field))) {
    return fields.map(field => FIELD_MARKS[field]);
  }
  return fields.includes('longText')
    ? [MARKS.anyShortField, FIELD_MARKS.longText]
    : [MARKS.anyShortField];
}

function spellings({ words, compound }: WordsTest, mark: string): Phrase[] {
  const marked = words.map(word => mark + word);
  return compound === null
    ? [starting(...marked)]
    : [
        exactly(...marked),
        exactly(mark + compound),
        exactly(compoundMark(mark) + compound),
      ];
}

/** The phrases of which a record needs one to pass a test. */
function phrases(test: Test): Phrase[] {
  switch (test.kind) {
    case 'words':
      return marksFor(test).flatMap(mark => spellings(test, mark));
    case 'nameStart':
      return [FIELD_MARKS.name, compoundMark(FIELD_MARKS.name)].map(mark =>
        starting(mark + test.text),
      );
    case 'emailStart':
      return [starting(wholeToken(MARKS.address, test.text))];
    case 'phoneDigits':
      return [starting(MARKS.phoneEnding + test.text)];
  }
}

function conjunction(parts: Condition[], alsoWanted: Phrase[] = []): Pattern {
  if (parts.length + alsoWanted.length === 0) {
    return MATCH_EVERYTHING;
  }
  return {
    kind: 'all',
    wanted: [
      ...parts.filter(part => part.kind !== 'not').map(compile),
      ...alsoWanted,
    ],
    unwanted: parts.flatMap(part =>
      part.kind === 'not' ? phrases(part.test) : [],
    ),
  };
}

function compile(condition: Condition): Pattern {
  switch (condition.kind) {
    case 'and':
      return conjunction(condition.children);
    case 'not':
      return conjunction([condition]);
    case 'or':
      return { kind: 'any', parts: condition.children.map(compile) };
    default:
      return { kind: 'any', parts: phrases(condition) };
  }
}

/** Null when no record can meet the condition. */
export function toPattern(
  condition: Condition,
  { ownerId, tag }: { ownerId?: string; tag?: string },
): Pattern | null {
  if (condition.kind === 'or' && condition.children.length === 0) {
    return null;
  }
  return conjunction(
    condition.kind === 'and' ? condition.children : [condition],
    [
      ...(ownerId ? [exactly(wholeToken(MARKS.owner, ownerId))] : []),
      ...(tag ? [exactly(wholeToken(MARKS.wholeTag, tag))] : []),
    ],
  );
}
