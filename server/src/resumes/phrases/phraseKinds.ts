import { countWords, wordsOf } from '../text';
import { legalForm, organisationWords } from '../words/organisations';
import {
  roleEnding,
  roleWords,
  titleWords,
  tradeSurnames,
} from '../words/roles';

export function isRoleWord(word: string): boolean {
  return roleWords.has(word) || (word.length > 5 && roleEnding.test(word));
}

export function namesRole(text: string): boolean {
  const words = wordsOf(text);
  return (
    words.some(isRoleWord) ||
    tradeSurnames.has(words.at(-1) ?? '') ||
    words[0] === 'head'
  );
}

/** Above 0 for what reads like a job title, below 0 for an employer. The last word counts most: "Bank Nurse", "Driver Hire Group". */
export function scoreAsJobTitle(text: string): number {
  const words = wordsOf(text.replace(/\([^()]*\)/g, ''));
  const last = words.at(-1) ?? '';
  const opensWithRole =
    isRoleWord(words[0] ?? '') || /^(?:head|chief) of/.test(words.join(' '));
  const role = isRoleWord(last)
    ? 3
    : opensWithRole
      ? 2.5
      : words.some(isRoleWord)
        ? 2.2
        : Number(
            words.some(word => tradeSurnames.has(word) || titleWords.has(word)),
          );
  const organisation =
    organisationWords.has(last) ||
    (words[1] === 'of' && organisationWords.has(words[0] ?? ''))
      ? 2
      : words.some(word => organisationWords.has(word))
        ? 0.8
        : 0;
  return role - (legalForm.test(text) ? 4 : organisation);
}

export const opensWithVerb =
  /^(?:\p{Lu}\p{Ll}{2,}ed|Led|Ran|Built|Wrote|Took|Kept|Made|Gave|Drove|Won|Cut|Set|Grew|Taught|Sold|Met|Did|Put|Dealt|Oversaw|Responsible|Duties|Working|Currently|I|My|We) [\p{Ll}\d]/u;

function isUpperCaseSentence(text: string): boolean {
  return (
    /\p{Lu}{5}\.$/u.test(text.slice(-6)) &&
    countWords(text) > 3 &&
    !/\d/.test(text) &&
    !legalForm.test(text)
  );
}

/** Whether the text is a sentence, as opposed to a name, a title or a list of them. */
export function isProse(text: string): boolean {
  const lowerCaseWordCount = text.match(/(?<= )\p{Ll}{3,}/gu)?.length ?? 0;
  const wordCount = countWords(text);
  return (
    wordCount > 22 ||
    isUpperCaseSentence(text) ||
    /^(?:currently )?work(?:ed|ing) (?:as|with|at|in|for) /i.test(text) ||
    lowerCaseWordCount > 5 ||
    (lowerCaseWordCount >= 2 &&
      (opensWithVerb.test(text) || /\p{Ll}{4}\.$/u.test(text.slice(-5)))) ||
    (lowerCaseWordCount >= 4 && lowerCaseWordCount > wordCount * 0.6)
  );
}
