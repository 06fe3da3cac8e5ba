import { fold, isUpperCase, wordsOf } from '../text';
import {
  givenNames,
  postNominals,
  surnameParticles,
  surnames,
} from '../words/names';

/** Maria and Mohammed, as they are often shortened. */
const shortGivenName = /^(?:ma\.|mo?h?d\b)/i;

const bare = (word: string): string => fold(word).replaceAll('.', '');
export const isInitial = (word: string): boolean =>
  /^(?:\p{L}\.)*\p{L}\.?$/u.test(word) && word !== 'Ó';
export const isParticle = (word: string): boolean =>
  surnameParticles.has(bare(word)) && !isInitial(word);
export const isPostNominal = (word: string): boolean =>
  postNominals.has(bare(word).split(/[-/]/)[0] ?? '');

/** "LEE" and "McKAY" are, but not initials such as "TJ". */
export const isShouted = (word: string): boolean =>
  isUpperCase(word.replace(/^Ma?c|(?<=\p{Lu})[^\0-~](?=\p{Lu})|ß$/gu, '')) &&
  /[aeiouy]|[^\0-~]/i.test(word);

export function isGivenName(word: string): boolean {
  return givenNames.has(wordsOf(word)[0] ?? '') || shortGivenName.test(word);
}

export function isSurname(word: string): boolean {
  return surnames.has(wordsOf(word)[0] ?? '');
}
