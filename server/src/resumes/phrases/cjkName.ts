import { cjkSurnames } from '../words/cjkSurnames';

type CjkName = { first: string; last: string; isClear: boolean };

/** A Japanese given name may be in kana. A line that starts in kana is a reading aid. */
const hanName =
  /^\p{sc=Han}[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}ー]{1,6}$/u;
const hangulName = /^\p{sc=Hangul}{2,4}$/u;

export function isCjkName(text: string): boolean {
  const unspaced = text.replaceAll(' ', '');
  return hanName.test(unspaced) || hangulName.test(unspaced);
}

/** Splits `text`, for which `isCjkName` holds, after the surname that it starts with. */
export function splitCjkName(text: string): CjkName {
  const words = text.split(/ +/);
  if (words.length === 2) {
    const [last = '', first = ''] = words;
    return { first, last, isClear: true };
  }
  const characters = [...words.join('')];
  const getPrefix = (length: number): string =>
    characters.slice(0, length).join('');
  // A one-character surname is followed by at most two characters.
  const knownLength = (characters.length > 3 ? [3, 2] : [2, 1]).find(
    length => length < characters.length && cjkSurnames.has(getPrefix(length)),
  );
  const surnameLength = knownLength ?? (characters.length > 2 ? 2 : 1);
  return {
    first: characters.slice(surnameLength).join(''),
    last: getPrefix(surnameLength),
    isClear: knownLength !== undefined,
  };
}
