import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { findOperators, parseQuery } from './query';

describe('refusals', () => {
  it.each(['(sap', 'sap)', ')sap(', '((a OR b) c', '"a" (b "c)"'])(
    'asks to check the brackets of %s',
    typed => expect(parseQuery(typed).problem).toBe('Check your brackets.'),
  );

  it.each(['"sap ("', '"a (b', '(0161) 496 0555', '()'])('accepts %s', typed =>
    expect(parseQuery(typed).problem).toBeUndefined(),
  );

  it('takes 256 characters and no more', () => {
    expect(parseQuery('𠮷'.repeat(256)).problem).toBeUndefined();
    expect(parseQuery('a'.repeat(257)).problem).toBe(
      'Keep your search to 256 characters.',
    );
  });

  it('answers any text with a query or a sentence', () => {
    const unit = fc.oneof(
      fc.constantFrom(...'"()-+*&|,:@. 019', 'not ', 'or ', 'title:', 'site:'),
      fc.string({ unit: 'binary', maxLength: 2 }),
    );
    fc.assert(
      fc.property(fc.string({ unit, maxLength: 60, size: 'max' }), typed => {
        const { query, problem } = parseQuery(typed);
        expect(query ?? problem).toBeDefined();
      }),
      { seed: 3, numRuns: 2000 },
    );
  });
});

describe('the reading', () => {
  it.each([
    ['a OR b NOT c', 'a OR (b AND NOT c)'],
    ['Audit tax, IFRS', '(Audit AND tax) OR IFRS'],
    ['(a | b) -(c d)', '(a OR b) AND NOT (c AND d)'],
    ['title:(a OR b) “Zoë K', '(title:a OR title:b) AND "Zoë K"'],
    ['a AND b NOT c', null],
    ['a OR b OR', null],
  ])('of %s is %s', (typed, reading) =>
    expect(parseQuery(typed).query.reading).toBe(reading),
  );
});

describe('operators to colour', () => {
  it.each([
    ['(Straße or b) AND not c', ['or', 'AND', 'not']],
    ['title:x -y "a or b"', ['title:', '-']],
    ['R&D 0161-496-0555 e-learning', []],
    ['or', []],
  ])('in %s', (typed, operators) =>
    expect(
      findOperators(typed).map(({ start, end }) => typed.slice(start, end)),
    ).toEqual(operators),
  );
});
