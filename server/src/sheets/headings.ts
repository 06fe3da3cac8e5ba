import { maxLineLength, type ColumnTarget } from '@deskhand/core';
import { wordsOf } from '../resumes/text';
import {
  fillerWords,
  headingPhrases,
  lesserPhrases,
  otherPartyWords,
  secondaryWords,
} from './headingWords';

/** Among columns with one target, the lowest `rank` is preferred. */
type Meaning = { target: ColumnTarget; rank: number; lesser: boolean };

const secondaryRank = 100;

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

/** Every word must be accounted for, so "Referee email" and "Email type" are not taken for the email. */
function lookUp(phrase: string): Meaning | undefined {
  const words = headingWords(phrase);
  const main = words.filter(word => !secondaryWords.has(word));
  const meaning = [words, main, main.filter(word => !fillerWords.has(word))]
    .map(kept => meanings.get(kept.join('')))
    .find(Boolean);
  return meaning && main.length < words.length
    ? { ...meaning, rank: meaning.rank + secondaryRank }
    : meaning;
}

/** Tries the whole heading, then what comes before a remark or an alternative: "Phone (day)", "Town/County". */
export function readHeading(heading: string): Meaning | undefined {
  if (heading.length > maxLineLength) {
    return undefined;
  }
  const [opening = ''] = heading.split(/[(/[&]| or | and /i);
  return (
    lookUp(heading) ?? (namesOtherParty(heading) ? undefined : lookUp(opening))
  );
}

export function namesOtherParty(heading: string): boolean {
  return headingWords(heading).some(word => otherPartyWords.has(word));
}

export function isSurnameFirst(heading: string): boolean {
  return /\b(last|surname|nachname|name|nom|apellidos|cognome|nazwisko)\b.* (first( name)?|forename|vorname|prenom|nombre|nome|imie)$|^surname .*name$/.test(
    wordsOf(heading).join(' '),
  );
}
