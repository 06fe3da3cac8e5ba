import { maxBy } from '../lists';
import { fold, isUpperCase, keyOf } from '../text';
import { iberianSurnames, leadingSurnames } from '../words/names';
import {
  isGivenName,
  isInitial,
  isParticle,
  isShouted,
  isSurname,
} from './nameWords';

type Division = [given: string[], surname: string[], isClear: boolean];

const eastAsianSyllables =
  /^(?:(?:[zcstkpn]h|ng|tr|[bcdfghjklmnpqrstvwxyz])?[aeiouy]{1,3}(?:ng|nh|[nmkct])?-?){1,2}$/;

const divideAt = (
  words: string[],
  index: number,
  isClear: boolean,
): Division => [words.slice(0, index), words.slice(index), isClear];

/** "SOBCZAK Agnieszka" */
function divideByCapitals(words: string[]): Division | undefined {
  const [opening = ''] = words;
  const capitals = words.filter(word => isShouted(word) && !isInitial(word));
  const rest = words.filter(word => !capitals.includes(word));
  if (
    capitals.join('').length <= 2 ||
    rest.every(word => isUpperCase(word) || isParticle(word))
  ) {
    return undefined;
  }
  const isGivenNameStressed =
    capitals[0] === opening &&
    isGivenName(opening) &&
    !rest.some(isGivenName) &&
    !leadingSurnames.has(fold(opening));
  return isGivenNameStressed ? [capitals, rest, true] : [rest, capitals, true];
}

/** "Tran Thi Hoa", "De Luca Paolo", and "Adeyemi Tunde" whose address is tunde.adeyemi@. */
function divideSurnameFirst(
  words: string[],
  echoed: string[],
): Division | undefined {
  const [opening = '', ...others] = words;
  const [second = ''] = others;
  if (
    leadingSurnames.has(fold(opening)) &&
    !leadingSurnames.has(fold(words.at(-1) ?? '')) &&
    others.every(word => eastAsianSyllables.test(fold(word)))
  ) {
    const isClear = others.length > 1 || second.includes('-');
    return isClear || !/^(?:kim|lee)$/i.test(opening)
      ? [others, [opening], isClear]
      : divideAt(words, 1, isSurname(second));
  }
  const surnameEnd = words.findIndex(word => !isParticle(word)) + 1;
  const given = words.slice(surnameEnd);
  if (
    surnameEnd > 1 &&
    given.length > 0 &&
    given.every(isGivenName) &&
    !/^(?:al|ben)$/i.test(opening)
  ) {
    return [given, words.slice(0, surnameEnd), !isGivenName(opening)];
  }
  if (
    isInitial(opening) ||
    isInitial(second) ||
    isParticle(second) ||
    (echoed[0] === opening && echoed.length > 1)
  ) {
    return undefined;
  }
  const leaning = (word: string): number =>
    Number(isSurname(word)) - Number(isGivenName(word));
  // An address may put the surname first, but it would hardly leave it out.
  const fromAddress =
    echoed.indexOf(opening) < 1
      ? 0
      : echoed.includes(words.at(-1) ?? '')
        ? 1
        : 3;
  const evidence =
    leaning(opening) - Math.max(...others.map(leaning)) + fromAddress;
  return evidence >= 2 ? [others, [opening], evidence >= 3] : undefined;
}

function divideSurnameLast(words: string[], echoed: string[]): Division {
  const [opening = '', closing = ''] = [words[0], words.at(-1)];
  const surnameStart = words.findIndex(
    (word, index) =>
      index > 0 &&
      ((index < words.length - 1 && isParticle(word)) ||
        iberianSurnames.has(fold(word)) ||
        /.{3}ez$/.test(fold(word))),
  );
  if (surnameStart > 0) {
    return divideAt(words, surnameStart, words.length < 5);
  }
  if (words.length < 4 && echoed.join() === `${opening},${closing}`) {
    return divideAt(words, -1, true);
  }
  const middles = words.slice(1, -1);
  if (
    middles.length === 2 &&
    !middles.some(isInitial) &&
    !isGivenName(middles[1] ?? '')
  ) {
    return divideAt(words, 2, false);
  }
  const mayBeReversed =
    !isInitial(opening) &&
    !isGivenName(opening) &&
    isGivenName(closing) &&
    !isSurname(closing);
  return divideAt(
    words,
    -1,
    leadingSurnames.has(fold(closing)) ||
      (!mayBeReversed &&
        middles.filter(word => !isInitial(word)).length < 2 &&
        middles.every(word => isInitial(word) || isGivenName(word))),
  );
}

/** The words of a name that one of its owner's addresses repeats, in the address's order. */
function findEchoed(words: string[], addresses: string[]): string[] {
  const letters = (text: string): string => keyOf(text).replaceAll(' ', '');
  const echoes = addresses.map(letters).map(address => {
    const position = (word: string): number => address.indexOf(letters(word));
    return words
      .filter(
        word => word.length > 2 && !isInitial(word) && position(word) >= 0,
      )
      .sort((one, other) => position(one) - position(other));
  });
  return maxBy(echoes, echoed => echoed.length) ?? [];
}

/** Tells the surname by its capitals, its particles, the custom that it suggests, or its owner's addresses. */
export function divideName(words: string[], addresses: string[]): Division {
  if (words.length === 1) {
    return divideAt(words, 1, false);
  }
  const echoed = findEchoed(words, addresses);
  return (
    divideByCapitals(words) ??
    divideSurnameFirst(words, echoed) ??
    divideSurnameLast(words, echoed)
  );
}
