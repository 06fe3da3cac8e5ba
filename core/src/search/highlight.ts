import { toOriginalSpans, type Span } from './clean';
import { listWantedTests, type Test } from './condition';
import type { SearchDocument } from './document';
import type { WordField } from './fields';
import { findNameStarts, findWords, meets } from './matcher';
import type { SearchQuery } from './query';
import { tokenizeDocument, tokenizeValue } from './tokenize';

export type TextPart = { text: string; marked: boolean };

// A row shows about 90 characters of a line, so the match has to come early.
const CONTEXT_BEFORE = 30;
const CONTEXT_AFTER = 90;

/** Where tests pass in the cleaned text, from left to right. */
function locate(tests: Test[], field: WordField, text: string): Span[] {
  const value = tokenizeValue(text, field);
  return tests
    .flatMap(test => {
      if (test.kind === 'words' && test.fields.includes(field)) {
        return findWords(test, value);
      }
      return test.kind === 'nameStart' && field === 'name'
        ? findNameStarts(test.text, value)
        : [];
    })
    .sort((a, b) => a.start - b.start || b.end - a.end);
}

/** Cuts text at ordered spans, which may overlap. */
export function splitAtSpans(text: string, spans: Span[]): TextPart[] {
  const parts: TextPart[] = [];
  let position = 0;
  const cutAt = (end: number, marked: boolean): void => {
    if (end > position) {
      parts.push({ text: text.slice(position, end), marked });
      position = end;
    }
  };
  for (const { start, end } of spans) {
    cutAt(start, false);
    cutAt(end, true);
  }
  cutAt(text.length, false);
  return parts;
}

/** A field's text, with the words that the query asked for marked. */
export function markMatches(
  query: SearchQuery,
  field: WordField,
  text: string,
): TextPart[] {
  if (!query.hasTerms) {
    return splitAtSpans(text, []);
  }
  const spans = locate(listWantedTests(query.tiers.longText), field, text);
  return splitAtSpans(text, toOriginalSpans(text, spans));
}

function lineAround(text: string, { start, end }: Span): string {
  const lineStart = text.lastIndexOf('\n', start) + 1;
  const lineBreak = text.indexOf('\n', end);
  const lineEnd = lineBreak < 0 ? text.length : lineBreak;
  const before =
    start - lineStart > CONTEXT_BEFORE
      ? text.slice(start - CONTEXT_BEFORE, start).replace(/^\S*\s?/, '…')
      : text.slice(lineStart, start);
  const after =
    lineEnd - end > CONTEXT_AFTER
      ? text.slice(end, end + CONTEXT_AFTER).replace(/\s?\S*$/, '…')
      : text.slice(end, lineEnd);
  return (before + text.slice(start, end) + after).replace(/\s+/g, ' ').trim();
}

/** The lines in which a wanted word is spelt just as it was typed. */
function likelyLines(tests: Test[], text: string): string[] {
  const words = tests.flatMap(test =>
    test.kind === 'words' ? test.words.slice(0, 1) : [],
  );
  return text.split('\n').filter(line => {
    const lowered = line.toLowerCase();
    return words.some(word => lowered.includes(word));
  });
}

/** A line of long text that has a wanted word the other fields lack. */
export function findMatchingLine(
  query: SearchQuery,
  document: SearchDocument,
): string | null {
  const text = document.longText ?? '';
  const otherFields = tokenizeDocument({ ...document, longText: null });
  const missing = listWantedTests(query.tiers.longText).filter(
    test => !meets(test, otherFields),
  );
  // Tokenizing a whole resume for every row would take longer than the search.
  for (const passage of [...likelyLines(missing, text), text]) {
    const first = locate(missing, 'longText', passage).slice(0, 1);
    const [match] = toOriginalSpans(passage, first);
    if (match) {
      return lineAround(passage, match);
    }
  }
  return null;
}
