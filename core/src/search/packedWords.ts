import type { WordsTest } from './condition';
import { tokenizeValue } from './tokenize';

/**
 * Serializes `text` as one string: its space-delimited tokens in order, then its compounds.
 * A phone can store and scan hundreds of these far faster than token arrays.
 */
export function packWords(text: string): string {
  const { words, compounds } = tokenizeValue(text, 'longText');
  const tokenSequence = words.map(word => word.text).join(' ');
  const uniqueCompounds = new Set(compounds.map(word => word.text));
  return ` ${[tokenSequence, ...uniqueCompounds].join(' | ')} `;
}

/** The leading space is checked separately, because `indexOf` is slow when its first character is frequent. */
function includesAtTokenStart(packedWords: string, substring: string): boolean {
  let index = packedWords.indexOf(substring);
  while (index >= 0 && packedWords[index - 1] !== ' ') {
    index = packedWords.indexOf(substring, index + 1);
  }
  return index >= 0;
}

export function hasPackedWords(
  { words, compound }: WordsTest,
  packedWords: string,
): boolean {
  const phrase = words.join(' ');
  const isPrefixSearch = compound === null;
  if (isPrefixSearch) {
    return includesAtTokenStart(packedWords, phrase);
  }
  return (
    includesAtTokenStart(packedWords, `${phrase} `) ||
    (compound !== phrase && includesAtTokenStart(packedWords, `${compound} `))
  );
}
