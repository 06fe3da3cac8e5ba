import { isSameStyle } from '../layout/buildLine';
import { maxBy } from '../lists';
import { isContactLine, type Outline } from '../outline/outline';
import type { Piece } from '../outline/pieces';
import type { SectionLine } from '../outline/sections';
import { isPlace } from '../phrases/address';
import { readRole, normalizeTitleCase } from '../phrases/jobTitles';
import { echoOfName } from '../phrases/personName';
import {
  isProse,
  isRoleWord,
  namesRole,
  scoreAsJobTitle,
} from '../phrases/phraseKinds';
import { countWords, keyOf, wordsOf } from '../text';
import { resumeTitle } from '../words/headings';
import type { Job } from './employments';
import { doubtful, foundIn, type Found } from './found';
import type { FoundName } from './name';

/** Whether `lower` holds the last words of a title that wraps from `upper`. */
function isWrappedTitle(upper: SectionLine, lower: SectionLine): boolean {
  return (
    !lower.spaceAbove &&
    !lower.isHeading &&
    isSameStyle(upper, lower) &&
    /^[\p{L} &/-]+$/u.test(upper.text) &&
    countWords(lower.text) <= 2 &&
    !isPlace(upper.text) &&
    scoreAsJobTitle(upper.text) >= 0 &&
    // A line that ends with a role word is a complete title.
    !isRoleWord(wordsOf(upper.text).at(-1) ?? '') &&
    namesRole(lower.text)
  );
}

/** The text of `piece`, joined with the next line if it is a wrapped title. */
function unwrapTitle(piece: Piece, lines: SectionLine[]): string {
  const nextLine = lines[piece.lineIndex + 1];
  return nextLine && isWrappedTitle(piece.line, nextLine)
    ? `${piece.text} ${nextLine.text}`
    : piece.text;
}

/** The role written beside, under or just above the name. */
function findHeadline(
  { ownPieces, lines }: Outline,
  name: FoundName,
): Found | undefined {
  const last = name.pieces.at(-1);
  const offset = (piece: Piece): number =>
    piece.lineIndex - (last?.lineIndex ?? 0);
  const nearby = ownPieces.filter(
    piece =>
      !piece.label &&
      offset(piece) >= -1 &&
      offset(piece) <= 5 &&
      piece.line.section === last?.line.section &&
      !lines
        .slice(last.lineIndex, piece.lineIndex)
        .some(line => line.isHeading),
  );
  for (const piece of [
    ...nearby.filter(near => offset(near) >= 0),
    ...nearby.filter(near => offset(near) < 0),
  ]) {
    const text = name.pieces.includes(piece)
      ? piece.text.replace(/^.*?(?: [-–] |, |$)/, '')
      : unwrapTitle(piece, lines);
    const role = !isProse(text) && readRole(text, 2);
    // A surname such as "Cook" makes a repeated name look like a role.
    if (role && echoOfName(name.value, role) < 2) {
      // A role cut out of a slogan is worth less than the latest job's title.
      const isWhole =
        text.startsWith(role) &&
        /^(?:$| at | [-–@] |, \p{Lu})/u.test(text.slice(role.length));
      return foundIn(
        piece.line,
        role,
        isWhole && offset(piece) <= 2 ? 0.9 : 0.6,
      );
    }
  }
  return undefined;
}

/** A few large words under the name may be a trade that no list holds. */
function findUnknownHeadline(
  { lines, bodySize }: Outline,
  name: FoundName,
): Found | undefined {
  const line = lines[(name.pieces.at(-1)?.lineIndex ?? 0) + 1];
  const standsOut =
    line &&
    !line.isHeading &&
    line.size > bodySize &&
    /^\p{L}+(?: \p{L}+){0,2}$/u.test(line.text);
  return standsOut && !isPlace(line.text) && !resumeTitle.test(line.text)
    ? foundIn(line, line.text, doubtful)
    : undefined;
}

function findLabelled(
  { ownPieces }: Outline,
  label: Piece['label'],
  confidence: number,
): Found | undefined {
  const piece = ownPieces.find(
    own =>
      own.label === label &&
      (isContactLine(own.line) || own.line.section === 'summary') &&
      !/^(?:mrs?|ms|miss|dr)\.?$/i.test(own.text),
  );
  return (
    piece &&
    foundIn(
      piece.line,
      readRole(piece.text, 1) ?? piece.text,
      scoreAsJobTitle(piece.text) > 0 ? confidence : doubtful,
    )
  );
}

function findInSummary({ lines }: Outline): Found | undefined {
  const line = lines.find(
    ({ section, text }) =>
      (section === 'summary' || section === 'top') && isProse(text),
  );
  const role = line && readRole(line.text, 1);
  return role ? foundIn(line, role, 0.4) : undefined;
}

/** What the candidate calls themselves, or else their latest job's title. */
export function findTitle(
  outline: Outline,
  name: FoundName | undefined,
  latest: Job | undefined,
): Found | undefined {
  const { title, employer, start } = latest ?? {};
  const isRepeated =
    title &&
    outline.ownPieces.some(
      piece =>
        isContactLine(piece.line) &&
        piece.line !== title.line &&
        keyOf(piece.text) === keyOf(title.text),
    );
  const isClear =
    title &&
    (isRepeated || (scoreAsJobTitle(title.text) > 0 && (start ?? employer)));
  const candidates = [
    findLabelled(outline, 'title', 0.9),
    name && (findHeadline(outline, name) ?? findUnknownHeadline(outline, name)),
    title && foundIn(title.line, title.text, isClear ? 0.8 : doubtful),
    findLabelled(outline, 'wantedTitle', doubtful),
    findInSummary(outline),
  ].filter(found => found !== undefined);
  const best = maxBy(candidates, found => found.confidence);
  return best && { ...best, value: normalizeTitleCase(best.value) };
}
