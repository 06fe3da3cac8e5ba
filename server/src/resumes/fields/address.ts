import {
  capitalise,
  isUpperCase,
  keyOf,
  trimSeparators,
  wordsOf,
} from '../text';
import { unnamelyWords } from '../words/names';
import { regionCodes, regions, streetWords, towns } from '../words/regions';
import { roleLeaning } from './wording';

/** `place` is the town and region without street or postcode. `signs` counts the marks of an address. */
export type Address = {
  place: string;
  countries: string[];
  signs: number;
  isKnown: boolean;
};

type Part = {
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

function findTown(text: string): string[] | undefined {
  const key = keyOf(text);
  return (
    towns.get(key) ??
    towns.get(
      key.replace(
        /^(?:(?:greater|central|north|south|east|west|near) )+| (?:metropolitan area|metro area|area|region|city|cedex|based)$/g,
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
    return [{ text, kind: 'street' }];
  }
  const isOdd =
    words.length > 4 ||
    /[^\p{L}\p{M}\d .'’/#-]/u.test(text) ||
    wordsOf(text).some(word => word.length > 3 && unnamelyWords.has(word)) ||
    Math.abs(roleLeaning(text)) > 1;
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

function readParts(text: string): Part[] {
  return text.split(/[,()]| [-–] |\/(?=\p{L})/u).flatMap(item => {
    const code = postcode.exec(item);
    const isHouseNumber =
      code &&
      /^\d+$/.test(code[0]) &&
      (wordsOf(item.slice(code.index)).slice(1).some(isStreetWord) ||
        /box $/i.test(item.slice(0, code.index)));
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

/** A town that no list holds is known by its neighbours: a region or a postcode, or a street before it. */
function findTownIndex(parts: Part[]): number {
  const kindAt = (index: number): string => parts[index]?.kind ?? '';
  const tests: ((part: Part, index: number) => boolean)[] = [
    ({ kind }) => kind === 'town',
    ({ kind }, index) =>
      kind === 'unknown' &&
      kindAt(index + 1) === 'region' &&
      !(
        index === 1 &&
        kindAt(0) === 'postcode' &&
        findTown(parts[2]?.text ?? '')
      ),
    ({ kind }, index) => kind === 'unknown' && kindAt(index + 1) === 'postcode',
    ({ kind, text }) => kind === 'region' && !regionCodes.has(text),
    ({ kind }, index) =>
      kind === 'unknown' && ['postcode', 'street'].includes(kindAt(index - 1)),
    ({ kind }) => kind === 'unknown' && parts.length <= 2,
  ];
  return (
    tests.map(test => parts.findIndex(test)).find(index => index >= 0) ?? -1
  );
}

/** Finds the place in anything from "Leeds" to a full postal address. */
export function readAddress(text: string): Address | undefined {
  const parts = readParts(text);
  const start = findTownIndex(parts);
  const following = start < 0 ? [] : parts.slice(start);
  const end = following.findIndex(({ kind }) => kind === 'other');
  const named = following
    .slice(0, end < 0 ? undefined : end)
    .filter(
      ({ kind }, index) => index === 0 || kind === 'town' || kind === 'region',
    );
  if (named.length === 0) {
    return undefined;
  }
  const tidy = ({ text: name, kind }: Part): string =>
    (isUpperCase(name) &&
      (kind !== 'region' || name.length > 4) &&
      name.length > 3) ||
    !/\p{Lu}/u.test(name)
      ? capitalise(name)
      : name;
  const possibleCountries = named.flatMap(({ countries }) =>
    countries ? [countries] : [],
  );
  const agreed = possibleCountries
    .at(-1)
    ?.filter(country =>
      possibleCountries.every(countries => countries.includes(country)),
    );
  return {
    place: [...new Set(named.map(tidy))].join(', '),
    countries: agreed?.length ? agreed : (possibleCountries.at(-1) ?? []),
    signs:
      named.length -
      Number(named[0]?.kind === 'unknown' && named.length === 1) +
      ['street', 'postcode'].filter(sign =>
        parts.some(({ kind }) => kind === sign),
      ).length,
    isKnown: named.some(({ kind }) => kind !== 'unknown'),
  };
}

/** Whether the text names a town, region or country and nothing else. */
export function isPlace(text: string): boolean {
  const kinds = text.length < 60 ? readParts(text).map(part => part.kind) : [];
  return (
    kinds.length > 0 &&
    kinds.every(
      (kind, index) =>
        ['town', 'region', 'postcode'].includes(kind) ||
        (kind === 'unknown' &&
          text.includes(',') &&
          kinds[index + 1] === 'region'),
    )
  );
}
