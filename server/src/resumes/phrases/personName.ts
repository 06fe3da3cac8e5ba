import {
  capitalise,
  isUpperCase,
  keyOf,
  trimSeparators,
  wordsOf,
} from '../text';
import { resumeTitle } from '../words/headings';
import { honorifics } from '../words/names';
import { isCjkName, splitCjkName } from './cjkName';
import { divideName } from './nameOrder';
import {
  isGivenName,
  isInitial,
  isPostNominal,
  isShouted,
  isSurname,
} from './nameWords';

/** `isClear` is false where the words could be divided another way. */
export type PersonName = { first: string; last: string; isClear: boolean };

/** `addresses` are mailboxes and profile names that may repeat the name. */
type NameClues = { isReversed?: boolean; addresses?: string[] };

const nameWord = /^(?:['’][st]|\p{L}[\p{L}\p{M}'’-]*\.?|(?:\p{L}\.)+\p{L}?)$/u;
const domainEnding = /\.(?:com|org|net|io)\b/;
/** Degrees, and grades of membership: "MRCVS", "FCIPS", "GradIOSH", "MInstLM". */
const unlistedLetters =
  /^(?:[BM][AS]|(?!SCH)[B-DF-HJ-NP-TV-Z]{3}[A-Z]{0,3}|(?:[AC]?M|[AF])C?I[A-Z]{1,3}|(?:Dip|Cert|Grad|Tech|Assoc|Eng|A?M|F|PG)[A-Z]+[a-z]+[A-Z]*|(?:Dip|Cert|Grad|Tech|Assoc)[A-Z]+)$/;
const titleBeforeName = new RegExp(
  `${resumeTitle.source}(?: (?:of|for|de|von|di)\\b)?|^(?:.{2,12}[,!]? )?i(?:['’]m| am)\\b|^my name is`,
  'giu',
);

/** Keeps the owner's own capitals, unless the word is all in one case. */
function normalizeCase(words: string[], isAllLowerCase: boolean): string {
  return words
    .map(word =>
      isAllLowerCase || isShouted(word)
        ? capitalise(word)
            .replace(
              /\bMc(\p{L})/gu,
              (_, letter: string) => `Mc${letter.toUpperCase()}`,
            )
            .replaceAll('i̇', 'i')
            .normalize()
        : word,
    )
    .join(' ');
}

function toWords(text: string): string[] {
  const allWords = text
    .replace(/\.(?=\p{L}{2}\p{L}*(?: |$))/gu, '. ')
    .split(' ')
    .filter(Boolean);
  // A name may be repeated in its owner's own script.
  const latinWords = allWords.filter(
    word => /\p{sc=Latin}/u.test(word) || !/\p{L}/u.test(word),
  );
  const words = latinWords.length > 1 ? latinWords : allWords;
  while (words.length > 1 && honorifics.has(wordsOf(words[0] ?? '')[0] ?? '')) {
    words.shift();
  }
  const isInMixedCase = words.slice(0, 2).every(word => /\p{Ll}/u.test(word));
  const isUnlistedLetters = (word: string): boolean =>
    isInMixedCase &&
    unlistedLetters.test(word) &&
    !(word.length > 2 && isSurname(word));
  while (
    words.length > 2 &&
    [isPostNominal, isUnlistedLetters].some(test => test(words.at(-1) ?? ''))
  ) {
    words.pop();
  }
  return words;
}

/** Reads text that has the shape of a person's name, leaving out titles, letters after it and nicknames. */
export function readPersonName(
  text: string,
  { isReversed = false, addresses = [] }: NameClues = {},
): PersonName | undefined {
  const stripped = trimSeparators(
    text
      .replace(/['’]s (?=cv|resum)/i, ' ')
      .replace(titleBeforeName, '')
      .replace(
        /\([^()]*\)|["“][^"“”]*["”]|\b(?:s?he|they)\/\w+|\b20\d\d$/gi,
        ' ',
      ),
  );
  if (isCjkName(stripped)) {
    return splitCjkName(stripped);
  }
  const [beforeComma = '', ...afterCommas] = stripped
    .split(',')
    .map(part => part.trim());
  const isLetters = (part: string): boolean =>
    part
      .split(' ')
      .every(
        word =>
          isPostNominal(word) ||
          (beforeComma.includes(' ') &&
            /^[A-Z][A-Za-z.-]{0,5}[A-Z]\.?$/.test(word) &&
            !isGivenName(word)),
      );
  const [given, ...excess] = afterCommas
    .filter(part => !isLetters(part))
    .map(toWords);
  const words = toWords(beforeComma);
  const allWords = [...words, ...(given ?? [])];
  if (
    domainEnding.test(stripped) ||
    excess.length > 0 ||
    allWords.length > 6 ||
    allWords.every(isInitial) ||
    !allWords.every(word => nameWord.test(word))
  ) {
    return undefined;
  }
  const hasCapitalSurname =
    words.some(isUpperCase) && !words.every(isUpperCase);
  const [first, last, isClear] = given
    ? [given, words, true]
    : isReversed &&
        words.length > 1 &&
        !hasCapitalSurname &&
        (!isGivenName(words[0] ?? '') || isGivenName(words.at(-1) ?? ''))
      ? [words.slice(1), words.slice(0, 1), words.length === 2]
      : divideName(words, addresses);
  const isAllLowerCase = !/\p{Lu}/u.test(stripped);
  const spoken = first.filter(word => !isInitial(word));
  return {
    first: normalizeCase(spoken.length > 0 ? spoken : first, isAllLowerCase),
    last: normalizeCase(last, isAllLowerCase).replace(/(?<=\p{L}{3})\.$/u, ''),
    isClear: isClear && spoken.length > 0,
  };
}

/** How much of a name shows in an address or file name: 2 for both ends of it, 1 for one, 0 for none. */
export function echoOfName({ first, last }: PersonName, text: string): number {
  if (isCjkName(last + first)) {
    return Number(text.includes(first)) + Number(text.includes(last));
  }
  const letters = keyOf(text).replaceAll(' ', '');
  const spellings = [letters, letters.replace(/([aou])e/g, '$1')];
  const shows = (part: string): boolean =>
    wordsOf(part).some(word =>
      word.length > 2
        ? spellings.some(spelling => spelling.includes(word.slice(0, 7)))
        : word.length > 1 && wordsOf(text).includes(word),
    );
  return Number(shows(first)) + Number(shows(last));
}
