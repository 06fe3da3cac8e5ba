import type { Pattern, Phrase } from '../search/pattern';
import { EVERY_RECORD } from '../search/tokens';
import type { Fragment } from '../statement';

/** A lexeme may have 2,046 bytes. No word of a query comes near that. */
export function shortenTokens(tokens: string): string {
  return tokens.replace(/(?<![^ ])([^ ]{500})[^ ]+/gu, '$1');
}

// Tokens hold no quote marks or backslashes, so nothing typed can become tsquery syntax.
function allLexemes({ tokens, isPrefix }: Phrase): string {
  const lexemes = tokens.map(token => `'${shortenTokens(token)}'`);
  return lexemes.join(' & ') + (isPrefix ? ':*' : '');
}

/** The index knows no positions, so it cannot tell alone whether a record has such a pattern. */
export function dependsOnOrder(pattern: Pattern): boolean {
  switch (pattern.kind) {
    case 'phrase':
      return pattern.tokens.length > 1;
    case 'any':
      return pattern.parts.some(dependsOnOrder);
    case 'all':
      return [...pattern.wanted, ...pattern.unwanted].some(dependsOnOrder);
  }
}

/** Finds every record that fits, and those that would if their words stood in another order. */
export function toTsquery(pattern: Pattern): string {
  switch (pattern.kind) {
    case 'phrase':
      return allLexemes(pattern);
    case 'any':
      return `(${pattern.parts.map(toTsquery).join(' | ')})`;
    case 'all':
      return (
        [
          ...pattern.wanted.map(toTsquery),
          ...pattern.unwanted
            .filter(phrase => !dependsOnOrder(phrase))
            .map(phrase => `!${allLexemes(phrase)}`),
        ].join(' & ') || `'${EVERY_RECORD}'`
      );
  }
}

/**
 * The exact test, on `spaced`: a record's tokens with a space at each end. A tsvector's own
 * phrases miss silently past position 16,383 and after a word's 256th use.
 */
export function toTextTest(whole: Pattern): Fragment {
  const values: string[] = [];
  function compile(pattern: Pattern): string {
    switch (pattern.kind) {
      case 'phrase':
        values.push(
          ` ${shortenTokens(pattern.tokens.join(' '))}${pattern.isPrefix ? '' : ' '}`,
        );
        return 'strpos(spaced, ?) > 0';
      case 'any':
        return `(${pattern.parts.map(compile).join(' or ')})`;
      case 'all':
        return [
          ...pattern.wanted.map(compile),
          ...pattern.unwanted.map(phrase => `not ${compile(phrase)}`),
        ].join(' and ');
    }
  }
  return { sql: compile(whole), values };
}
