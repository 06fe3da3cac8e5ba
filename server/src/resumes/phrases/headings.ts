import { wordsOf } from '../text';
import {
  headingHints,
  headingModifiers,
  headingNouns,
  headingPhrases,
  type HeadingKind,
} from '../words/headings';

const longestHeading = 60;
const numbering = /^\(?(?:[A-H]|[IVX]{1,4})[.)] /;

function indexByKind(
  lists: Partial<Record<HeadingKind, Set<string>>>,
): Map<string, HeadingKind> {
  return new Map(
    Object.entries(lists).flatMap(([kind, phrases]) =>
      [...phrases].map(phrase => [
        phrase.replace(/ and | /g, ''),
        kind as HeadingKind,
      ]),
    ),
  );
}

const kindOfNoun = indexByKind(headingNouns);
const kindOfPhrase = indexByKind(headingPhrases);

/** The section that these words would head, judged by the words alone. */
export function findHeadingKind(text: string): HeadingKind | undefined {
  if (
    text.length > longestHeading ||
    /[@\t]|[a-z]\W*\d|:\W*\w|[a-z]\.$/i.test(text)
  ) {
    return undefined;
  }
  const words = wordsOf(text.replace(numbering, '')).filter(
    word => word !== 'and',
  );
  const joined = words.join('');
  // "Skills and interests" is a heading, and "Toolbox talks" is not.
  const subjects = new Set(
    words
      .filter(word => !headingModifiers.has(word))
      .map(word => kindOfNoun.get(word)),
  );
  const isMadeOfHeadingWords =
    !subjects.has(undefined) &&
    (subjects.size < 2 ||
      /[&,/+]| (?:and|und|et|y|e|en|of) |summary|profile|overview/i.test(text));
  return (
    kindOfPhrase.get(joined) ??
    kindOfNoun.get(joined) ??
    (isMadeOfHeadingWords ? guessHeadingKind(text) : undefined)
  );
}

/** For text that is styled as a heading, one telling noun is enough. */
export function guessHeadingKind(text: string): HeadingKind | undefined {
  const kinds = wordsOf(text).flatMap(word => kindOfNoun.get(word) ?? []);
  return kinds.find(kind => kind === 'skills') ?? kinds[0];
}

/** A last resort for headings in the writer's own words. */
export function readHeadingHint(text: string): HeadingKind | undefined {
  return headingHints.find(([, hint]) => hint.test(text))?.[0];
}
