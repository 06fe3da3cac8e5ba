import { keyOf, trimSeparators, wordsOf } from '../text';
import { unnamelyWords } from '../words/names';
import { regionCodes, regions, streetWords, towns } from '../words/regions';
import { scoreAsJobTitle } from './phraseKinds';

export type Part = {
  text: string;
  kind: 'street' | 'postcode' | 'town' | 'region' | 'unknown' | 'other';
  countries?: string[];
};

const postcode =
  /\b(?:[A-Z]{1,2}\d[A-Z\d]? ?\d[A-Z]{2}|[A-Z]\d[A-Z] ?\d[A-Z]\d|[A-Z]\d\d [A-Z\d]{4}|\d{4} ?[A-Z]{2}(?= \p{Lu})|\d\d-\d{3}|\d{3} \d{2,3}|(?:[A-Z]{1,2}-|CEP |C\.?P\.? |PIN )?\d{4,6}(?:-\d{3,4})?|(?<=\p{L} )[A-Z]{1,2}\d\d?[A-Z]?$)\b/u;
const compoundStreet =
  /(?:strasse|str|weg|gasse|platz|allee|straat|laan|gracht|gatan|vagen|vej|gade|veien)$/;

const isStreetWord = (word: string): boolean =>
  streetWords.has(word) || compoundStreet.test(word);

/** The countries that have a town of this name. */
export function findTown(text: string): string[] | undefined {
  const key = keyOf(text);
  if (streetWords.has(key) || key === 'city' || key === 'male') {
    return undefined;
  }
  return (
    towns.get(key) ??
    towns.get(
      key.replace(
        /^(?:(?:greater|central|north|south|east|west|near|al) )+| (?:metropolitan area|metro area|area|region|city|cedex|based)$/g,
        '',
      ),
    )
  );
}

function readKnown(text: string): Part | undefined {
  const countries = regionCodes.get(text) ?? regions.get(keyOf(text));
  if (
    countries ||
    /^(?:Co\.?|County) \p{Lu}\p{L}+$|^\p{Lu}[\p{L} ]+ (?:State|Province|County|District)$/u.test(
      text,
    )
  ) {
    return { text, kind: 'region', countries };
  }
  const townCountries = findTown(text);
  return townCountries && { text, kind: 'town', countries: townCountries };
}

/** Reads what stands between two commas, which may still be several parts: "4 Mill Lane Perth WA". */
function readWords(text: string): Part[] {
  const hasNumber = /\d/.test(text);
  const known =
    (!hasNumber || /^\D+ \d{1,3}$/.test(text)) &&
    readKnown(text.replace(/ \d+$/, ''));
  if (known) {
    return [known];
  }
  const words = text.split(' ');
  const keys = words.map(keyOf);
  const lastStreetWord = keys.findLastIndex(isStreetWord);
  if (words.length > 10) {
    return [{ text, kind: 'other' }];
  }
  for (let index = 1; index < words.length; index++) {
    const ending = words.slice(index).join(' ');
    const tail = !/\d/.test(ending) && readKnown(ending);
    const followsStreet =
      (lastStreetWord > 0 &&
        index > lastStreetWord &&
        keys[lastStreetWord - 1] !== '') ||
      (index > 1 && keys[index - 1] === '');
    if (
      tail &&
      (followsStreet ||
        (tail.kind === 'region' && lastStreetWord < 0 && !hasNumber))
    ) {
      const head = readWords(words.slice(0, index).join(' '));
      return head.at(-1)?.kind === 'other' ? head : [...head, tail];
    }
  }
  if (lastStreetWord >= 0 && (hasNumber || keys[0] !== 'st')) {
    const beyond = words.slice(lastStreetWord + 1).join(' ');
    const endsInTown =
      /^\d/.test(text) &&
      lastStreetWord > 1 &&
      /^\p{Lu}\D{3,}$/u.test(beyond) &&
      !/^(?:north|south|east|west)\w*$/i.test(beyond);
    return [{ text, kind: 'street' }, ...(endsInTown ? readWords(beyond) : [])];
  }
  const isOdd =
    words.length > 4 ||
    /[^\p{L}\p{M}\d .'’/#-]/u.test(text) ||
    wordsOf(text).some(word => word.length > 3 && unnamelyWords.has(word)) ||
    Math.abs(scoreAsJobTitle(text)) > 1;
  if (hasNumber) {
    return [
      {
        text,
        kind:
          !isOdd && /^\d+\w? \p{Lu}|\p{Ll} \d+\w?$/u.test(text)
            ? 'street'
            : 'other',
      },
    ];
  }
  return [
    { text, kind: isOdd || !/^\P{Ll}.{2}/u.test(text) ? 'other' : 'unknown' },
  ];
}

export function readParts(text: string): Part[] {
  return text
    .split(/[,()]| [-–] |\/(?=\p{L})/u)
    .flatMap((item, index, items) => {
      const code = postcode.exec(item);
      const isHouseNumber =
        code &&
        /^\d+$/.test(code[0]) &&
        (wordsOf(item.slice(code.index)).slice(1).some(isStreetWord) ||
          /box $/i.test(item.slice(0, code.index)) ||
          (code.index === 0 && findTown(items[index + 1] ?? '')));
      const read = (words: string): Part[] => {
        const trimmed = trimSeparators(words).replace(/(?<=\p{L}{2})\.$/u, '');
        return trimmed ? readWords(trimmed) : [];
      };
      return code && !isHouseNumber
        ? [
            ...read(item.slice(0, code.index)),
            { text: code[0], kind: 'postcode' as const },
            ...read(item.slice(code.index + code[0].length)),
          ]
        : read(item);
    });
}
