const plainLetters: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  '’': "'",
};

/** Most text is, and then needs none of the slower Unicode handling. */
export function isAscii(text: string): boolean {
  return !/[^\t -~]/.test(text);
}

/** Lower case without accents, for comparing. */
export function fold(text: string): string {
  const lower = text.toLowerCase();
  return isAscii(lower)
    ? lower
    : lower
        .normalize('NFD')
        .replace(/[\u0300-\u036f]/g, '')
        .replace(/[ßæœøłđðþı’]/g, letter => plainLetters[letter] ?? letter);
}

/** The folded words of a text, without digits or punctuation. */
export function wordsOf(text: string): string[] {
  return (
    (isAscii(text)
      ? text.toLowerCase().match(/[a-z]+/g)
      : fold(text).match(/[\p{L}\p{M}]+/gu)) ?? []
  );
}

/** The form in which word lists hold a phrase. */
export function keyOf(text: string): string {
  return wordsOf(text).join(' ');
}

/** A word list from comma-separated phrases. */
export function phraseSet(phrases: string): Set<string> {
  return new Set(phrases.split(',').map(keyOf).filter(Boolean));
}

/** A word list from space-separated words. */
export function wordSet(words: string): Set<string> {
  return new Set(wordsOf(words));
}

export function countWords(text: string): number {
  return text.match(/\S+/g)?.length ?? 0;
}

export function isUpperCase(text: string): boolean {
  return !/\p{Ll}/u.test(text) && /\p{Lu}/u.test(text);
}

export function startsLowerCase(text: string): boolean {
  return /^\p{Ll}(?!\p{Lu})/u.test(text);
}

export function capitalise(text: string): string {
  return text
    .toLowerCase()
    .replace(/(?<![\p{L}\p{M}])\p{L}/gu, letter => letter.toUpperCase());
}

const looseEnds = new Set(' \t,;:|•·/–—-');

/** Drops the separators left at either end of a piece cut from a line. */
export function trimSeparators(text: string): string {
  let start = 0;
  let end = text.length;
  while (start < end && looseEnds.has(text.charAt(start))) {
    start++;
  }
  while (end > start && looseEnds.has(text.charAt(end - 1))) {
    end--;
  }
  return text.slice(start, end);
}
