/** A stretch of text: `start` is inside it and `end` just past it. */
export type Span = { start: number; end: number };

const NOT_PLAIN_ASCII = /[^ -~]/gu;
const INVISIBLE = /\p{Cf}|[\ufe00-\ufe0f]/u;
const SPACE = /[\s\p{Cc}\p{Cs}]/u;
const DASH = /[\p{Pd}\u2043\u2212]/u;
const DOUBLE_QUOTE = /[“”„‟«»″]/;
const SINGLE_QUOTE = /[‘’‚‛ʻʼ]/;
// Symbols stay whole: taking ™ apart would turn "Java™" into "javatm".
const DECOMPOSABLE = /[\p{L}\p{N}\p{M}\uff01-\uff5e]/u;
// Latin, Greek and Cyrillic accents, and Hebrew and Arabic vowel points.
// Other marks, such as Hindi's vowels, are part of the spelling.
const ACCENTS =
  /[\u0300-\u036f\u0591-\u05c7\u064b-\u065f\u1ab0-\u1aff\u1dc0-\u1dff\u20d0-\u20ff]/g;

const PLAIN_SPELLINGS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  ß: 'ss',
  đ: 'd',
  ð: 'd',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ı: 'i',
  ħ: 'h',
  ς: 'σ',
};

function cleanCharacter(character: string): string {
  if (INVISIBLE.test(character)) {
    return '';
  }
  if (SPACE.test(character)) {
    return ' ';
  }
  if (DASH.test(character)) {
    return '-';
  }
  if (DOUBLE_QUOTE.test(character)) {
    return '"';
  }
  if (SINGLE_QUOTE.test(character)) {
    return "'";
  }
  if (!DECOMPOSABLE.test(character)) {
    return character;
  }
  return character
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(NOT_PLAIN_ASCII, letter => PLAIN_SPELLINGS[letter] ?? letter);
}

/** Drops what search ignores: case, accents and typographic variants. */
export function cleanText(text: string): string {
  return text.replace(NOT_PLAIN_ASCII, cleanCharacter).toLowerCase();
}

/** Moves spans of `cleanText(text)` to the places in `text` they came from. */
export function toOriginalSpans<T extends Span>(text: string, spans: T[]): T[] {
  if (spans.length === 0) {
    return spans;
  }
  const resizes: { cleanedEnd: number; shift: number }[] = [];
  let shift = 0;
  for (const { 0: character, index } of text.matchAll(NOT_PLAIN_ASCII)) {
    const lost = character.length - cleanCharacter(character).length;
    if (lost !== 0) {
      shift += lost;
      resizes.push({ cleanedEnd: index + character.length - shift, shift });
    }
  }
  resizes.reverse();
  const toOriginal = (offset: number): number =>
    offset + (resizes.find(resize => resize.cleanedEnd <= offset)?.shift ?? 0);
  return spans.map(span => ({
    ...span,
    start: toOriginal(span.start),
    end: toOriginal(span.end),
  }));
}
