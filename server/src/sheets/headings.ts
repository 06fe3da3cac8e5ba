import { maxLineLength, type ColumnTarget } from '@deskhand/core';
import { wordsOf } from '../resumes/text';
import {
  fillerWords,
  headingPhrases,
  lesserPhrases,
  numberWords,
  otherPartyWords,
  presentWords,
  secondaryWords,
} from './headingWords';

/** Among columns with one target, the lowest `rank` is preferred. */
type Meaning = { target: ColumnTarget; rank: number; lesser: boolean };

const rankStep = 100;

const meanings = new Map(
  [lesserPhrases, headingPhrases].flatMap(phrases =>
    Object.entries(phrases).flatMap(([target, list]) =>
      list.split(',').map((phrase, rank): [string, Meaning] => [
        wordsOf(phrase).join(''),
        {
          target: target as ColumnTarget,
          rank,
          lesser: phrases === lesserPhrases,
        },
      ]),
    ),
  ),
);

const headingWords = (heading: string): string[] =>
  wordsOf(heading.replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2'));

/** Two words for one thing, as in "Tel. mobil" or "Location city", mean the better of the two. */
function lookUpSynonyms(words: string[]): Meaning | undefined {
  const found = words.flatMap(word => meanings.get(word) ?? []);
  const [best] = found.sort((a, b) => a.rank - b.rank);
  return found.length === words.length &&
    found.every(({ target, lesser }) => target === best?.target && !lesser)
    ? best
    : undefined;
}

/** Every word must be accounted for, so "Referee email" and "Email type" are not taken for the email. */
function lookUp(phrase: string): Meaning | undefined {
  const words = headingWords(phrase);
  const has = (set: Set<string>): boolean => words.some(word => set.has(word));
  const without = (...sets: Set<string>[]): string[] =>
    words.filter(word => !sets.some(set => set.has(word)));
  const main = without(secondaryWords, presentWords);
  const bare = without(secondaryWords, presentWords, fillerWords, numberWords);
  const meaning =
    [words, main, bare]
      .map(kept => meanings.get(kept.join('')))
      .find(Boolean) ?? lookUpSynonyms(bare);
  if (!meaning || (has(numberWords) && meaning.target !== 'phone')) {
    return undefined;
  }
  const steps = Number(has(secondaryWords)) - Number(has(presentWords));
  return { ...meaning, rank: meaning.rank + steps * rankStep };
}

/**
 * Tries the whole heading, then what comes before a remark or an alternative: "Phone (day)", "Town/County".
 * Last comes what follows a report's name for its table: "Account: Account Name".
 */
export function readHeading(heading: string): Meaning | undefined {
  if (heading.length > maxLineLength) {
    return undefined;
  }
  const [opening = ''] = heading.split(/[(/[&]| or | and /i);
  const [table = '', field = ''] = heading.split(': ');
  return (
    lookUp(heading) ??
    (namesOtherParty(heading) ? undefined : lookUp(opening)) ??
    (field.startsWith(table) ? lookUp(field) : undefined)
  );
}

export function namesOtherParty(heading: string): boolean {
  return headingWords(heading).some(word => otherPartyWords.has(word));
}

export function isSurnameFirst(heading: string): boolean {
  return /\b(last|surname|nachname|name|nom|apellidos|cognome|nazwisko)\b.* (first( name)?|forename|vorname|prenom|nombre|nome|imie)$|^surname .*name$|^фио$/.test(
    wordsOf(heading).join(' '),
  );
}
