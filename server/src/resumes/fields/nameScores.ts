import type { Piece } from '../outline/pieces';
import { isPlace } from '../phrases/address';
import { isCjkName } from '../phrases/cjkName';
import { guessHeadingKind } from '../phrases/headings';
import { isGivenName } from '../phrases/nameWords';
import type { PersonName } from '../phrases/personName';
import { isKnownSkill } from '../phrases/skillVocabulary';
import { isRoleWord } from '../phrases/phraseKinds';
import { keyOf, wordsOf } from '../text';
import { cjkSurnames } from '../words/cjkSurnames';
import { unnamelyWords } from '../words/names';
import { legalForm, organisationWords } from '../words/organisations';
import { regions, streetWords, towns } from '../words/regions';

/** Two lines are one name unless either is a whole name already, or a monogram. */
export function scoreJoin([first, second]: Piece[]): number {
  const [given = '', ...others] = first?.text.split(' ') ?? [];
  const isWhole =
    others.length > 0 &&
    !others.every(word => isGivenName(word) || word.length < 3);
  return /^[A-Z]{1,2}$/.test(given) &&
    others.length === 0 &&
    !isGivenName(given)
    ? -1
    : isWhole && second?.line.spaceAbove
      ? -0.5
      : 0.75;
}

/** What the words themselves say for or against being a person. */
export function scoreWording({ first, last, isClear }: PersonName): number {
  if (isCjkName(last + first)) {
    // Without a known surname or a space, any short word has the shape of a name.
    return cjkSurnames.has(last) ? 1.5 : isClear ? 0 : -3;
  }
  const text = `${first} ${last}`;
  const words = wordsOf(text);
  const isGiven = isGivenName(first);
  const oddWords = words.filter(
    word =>
      unnamelyWords.has(word) ||
      isRoleWord(word) ||
      organisationWords.has(word),
  ).length;
  const isSomethingElse =
    towns.has(keyOf(text)) ||
    regions.has(keyOf(text)) ||
    (!isGiven && isPlace(text)) ||
    isKnownSkill(text) ||
    guessHeadingKind(text) ||
    legalForm.test(last);
  const hasLowerCaseEnds =
    /^\p{Ll}/u.test(first) || /(?:^| )\p{Ll}+$/u.test(text.trim());
  return (
    (isGiven ? 1.5 : 0) -
    oddWords * (isGiven ? 3.5 : 5) -
    (isSomethingElse ? 4 : 0) -
    (hasLowerCaseEnds ? 3 : 0) -
    (!oddWords && words.some(word => word.length > 2 && streetWords.has(word))
      ? 2
      : 0) -
    (last ? 0 : 3) -
    (first.length < 3 && !isGiven ? 1 : 0)
  );
}
