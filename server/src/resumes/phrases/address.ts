import { capitalise, isUpperCase } from '../text';
import { regionCodes } from '../words/regions';
import { findTown, readParts, type Part } from './addressParts';
import { scoreAsJobTitle } from './phraseKinds';

/** `place` is the town and region without street or postcode. `signs` counts the marks of an address. */
export type Address = {
  place: string;
  countries: string[];
  signs: number;
  isKnown: boolean;
};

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
    kinds.some(kind => kind !== 'postcode') &&
    kinds.every(
      (kind, index) =>
        ['town', 'region', 'postcode'].includes(kind) ||
        (kind === 'unknown' &&
          text.includes(',') &&
          kinds[index + 1] === 'region'),
    )
  );
}

/** Whether the text is a numbered street, or a town with its region, and so cannot be a firm named after a place. */
export function isAddress(text: string): boolean {
  if (text.length > 80 || !/^\d+\w? \p{L}|, /u.test(text)) {
    return false;
  }
  const [first, ...rest] = readParts(text);
  const opensAddress =
    first?.kind === 'town' ||
    (first?.kind === 'street' &&
      /^(?!(?:19|20)\d\d )\d/.test(text) &&
      scoreAsJobTitle(text) === 0);
  return (
    opensAddress &&
    rest.every(
      ({ kind, text: part }) =>
        kind === 'town' ||
        kind === 'region' ||
        (kind === 'postcode' && part.length > 4),
    )
  );
}
