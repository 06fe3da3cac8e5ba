import { fold, isUpperCase } from '../text';
import { iberianSurnames, leadingSurnames } from '../words/names';
import { isGivenName, isInitial, isParticle, isShouted } from './nameWords';

type Division = [given: string[], surname: string[], isClear: boolean];

const eastAsianSyllables =
  /^(?:(?:[zcstkpn]h|ng|tr|[bcdfghjklmnpqrstvwxyz])?[aeiouy]{1,3}(?:ng|nh|[nmkct])?-?){1,2}$/;

/** Tells the surname by its capitals, its particles, or the custom that it suggests. */
export function divideName(words: string[]): Division {
  const at = (index: number, isClear: boolean): Division => [
    words.slice(0, index),
    words.slice(index),
    isClear,
  ];
  const [opening = '', ...others] = words;
  if (words.length === 1) {
    return at(1, false);
  }
  const capitals = words.filter(word => isShouted(word) && !isInitial(word));
  const rest = words.filter(word => !capitals.includes(word));
  if (
    capitals.join('').length > 2 &&
    rest.some(word => !isUpperCase(word) && !isParticle(word))
  ) {
    const isGivenNameStressed =
      capitals[0] === opening &&
      isGivenName(opening) &&
      !rest.some(isGivenName) &&
      !leadingSurnames.has(fold(opening));
    return isGivenNameStressed
      ? [capitals, rest, true]
      : [rest, capitals, true];
  }
  if (
    leadingSurnames.has(fold(opening)) &&
    !leadingSurnames.has(fold(words.at(-1) ?? '')) &&
    others.every(word => eastAsianSyllables.test(fold(word)))
  ) {
    const isClear =
      others.length > 1 || others.some(word => word.includes('-'));
    return isClear || !/^(?:kim|lee)$/i.test(opening)
      ? [others, [opening], isClear]
      : at(1, false);
  }
  const particle = words.findIndex(
    (word, index) => index > 0 && index < words.length - 1 && isParticle(word),
  );
  const iberian = words.findIndex(
    (word, index) =>
      index > 0 &&
      (iberianSurnames.has(fold(word)) || /.{3}ez$/.test(fold(word))),
  );
  if (particle > 0 || iberian > 0) {
    return at(
      Math.min(...[particle, iberian].filter(index => index > 0)),
      words.length < 5,
    );
  }
  const middles = words.slice(1, -1);
  if (
    middles.length === 2 &&
    !middles.some(isInitial) &&
    !isGivenName(middles[1] ?? '')
  ) {
    return at(2, false);
  }
  return at(
    -1,
    leadingSurnames.has(fold(words.at(-1) ?? '')) ||
      middles.every(word => isInitial(word) || isGivenName(word)),
  );
}
