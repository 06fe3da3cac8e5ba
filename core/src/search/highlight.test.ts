import { describe, expect, it } from 'vitest';
import { blankDocument } from './document';
import { findMatchingLine, markMatches } from './highlight';
import { parseQuery } from './query';

describe('marked matches', () => {
  it.each([
    ['tax -senior', 'title', 'Senior Tax Advisor', 'Senior [Tax] Advisor'],
    ['frontend OR end', 'title', 'Front-End Lead', '[Front-End] Lead'],
    ['"tax adv*"', 'title', 'Tax Advisor, VAT', '[Tax Advisor], VAT'],
    ['koln', 'location', 'Große Straße, Köln', 'Große Straße, [Köln]'],
    ['rene', 'name', '🙂 Rene\u0301 Roy', '🙂 [Rene\u0301] Roy'],
    ['dso', 'name', "Al D'Souza", "Al [D'Souza]"],
    ['name:york', 'location', 'York', 'York'],
  ])('of %s in a %s', (typed, field, text, expected) => {
    const parts = markMatches(parseQuery(typed).query, field, text);
    expect(
      parts.map(part => (part.marked ? `[${part.text}]` : part.text)).join(''),
    ).toBe(expected);
  });
});

describe('the matching line', () => {
  const lineFor = (typed, fields) =>
    findMatchingLine(parseQuery(typed).query, { ...blankDocument, ...fields });

  it('shows the word that no other field has', () => {
    const longText = 'Tax advisor\n  Led the move\tto Xero.\nXero again';
    expect(lineFor('tax xero', { title: 'Tax', longText })).toBe(
      'Led the move to Xero.',
    );
  });

  it('cuts a long line at whole words round the match', () => {
    const longText = `${'before '.repeat(40)}Xero${' after'.repeat(40)}`;
    expect(lineFor('xero', { longText })).toMatch(
      /^…(before ){3,5}Xero( after){10,15}…$/,
    );
  });
});
