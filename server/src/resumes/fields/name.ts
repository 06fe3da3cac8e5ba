import { maxBy } from '../lists';
import { isContactLine, type Outline } from '../outline/outline';
import type { Piece } from '../outline/pieces';
import { isPlace } from '../phrases/address';
import { guessHeadingKind } from '../phrases/headings';
import {
  echoOfName,
  isGivenName,
  type PersonName,
} from '../phrases/personName';
import { isKnownSkill } from '../phrases/skillVocabulary';
import { isRoleWord } from '../phrases/wording';
import { keyOf, wordsOf } from '../text';
import type { ResumeHints } from '../types';
import { unnamelyWords } from '../words/names';
import { legalForm, organisationWords } from '../words/organisations';
import { regions, streetWords, towns } from '../words/regions';
import { doubtful, foundIn, type Found } from './found';
import { findNameMentions } from './nameMentions';

/** `pieces` are where the name is written. */
export type FoundName = Found<PersonName> & { pieces: Piece[] };

const leastScore = 2.5;
const sureScore = 4.5;
const mostPiecesTried = 150;

/** Two lines are one name unless either is a whole name already, or a monogram. */
function scoreJoin([first, second]: Piece[]): number {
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
function scoreWording({ first, last }: PersonName): number {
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

/** Weighs everything shaped like a name by its size, its place, its words and the addresses that repeat it. */
export function findName(
  { ownPieces, lines, links, bodySize }: Outline,
  hints: ResumeHints,
): FoundName | undefined {
  const contacts = ownPieces
    .filter(piece => /@|\d{3}[ .-]?\d{3}|linkedin\.com/.test(piece.text))
    .slice(0, 10);
  const isNearContacts = (piece: Piece): boolean =>
    contacts.some(
      ({ lineIndex }) => Math.abs(lineIndex - piece.lineIndex - 1) <= 3,
    );
  // Without sizes to go by, a name that follows a sidebar shows by standing just above the main sections.
  const firstMain = lines.findIndex(
    ({ section }) => section === 'summary' || section === 'experience',
  );
  const opensColumn = ({ lineIndex }: Piece): boolean =>
    lineIndex < firstMain && lineIndex >= firstMain - 3;
  const pieces = ownPieces
    .filter(
      piece =>
        piece.text.length < 120 &&
        (isContactLine(piece.line) ||
          piece.size > 1.35 * bodySize ||
          (piece.label && piece.line.section !== 'projects') ||
          isNearContacts(piece) ||
          opensColumn(piece)),
    )
    .slice(0, mostPiecesTried);
  const addresses = [
    ...contacts.map(piece => piece.text),
    ...links.slice(0, 10).map(link => link.target),
  ].flatMap(text => text.match(/[^\s:@]{1,64} ?(?=@)|(?<=\/in\/)\S+/) ?? []);
  const mentions = findNameMentions(pieces, addresses, bodySize).map(
    mention => ({ ...mention, wording: scoreWording(mention.name) }),
  );
  const plausible = mentions.filter(mention => mention.wording >= 0);
  const largest = Math.max(...plausible.map(({ piece }) => piece.size));
  const earliest = Math.min(...plausible.map(({ piece }) => piece.lineIndex));
  const outside = [
    hints.sender?.name,
    hints.sender?.email.split('@')[0],
    hints.fileName,
  ].filter(text => text !== undefined);
  const echo = (name: PersonName, texts: string[]): number =>
    Math.max(0, ...texts.map(text => echoOfName(name, text)));

  const scored = mentions.map(mention => {
    const { name, piece, isLabelled, wording } = mention;
    const isLargest = piece.size >= largest && piece.size > 1.15 * bodySize;
    const score =
      wording +
      (isLabelled ? 5 : 0) +
      (isLargest ? (piece.size > 1.45 * bodySize ? 4 : 2.5) : 0) +
      (piece.lineIndex <= earliest &&
      piece.lineIndex < 5 &&
      isContactLine(piece.line)
        ? 2
        : 0) +
      (isNearContacts(piece) || opensColumn(piece) ? 1 : 0) +
      (mention.pieces.length > 1 ? scoreJoin(mention.pieces) : 0) +
      1.75 * echo(name, addresses) +
      0.75 * echo(name, outside) -
      (isContactLine(piece.line) || isLargest || opensColumn(piece) ? 0 : 2) -
      (piece.line.page > 1 ? 1 : 0);
    return { ...mention, score };
  });
  const best = maxBy(scored, mention => mention.score);
  if (!best || best.score < leastScore) {
    return undefined;
  }
  const hasRival = scored.some(
    ({ name, score }) =>
      score > best.score - 1.5 &&
      echoOfName(best.name, `${name.first} ${name.last}`) === 0,
  );
  const isSure =
    best.score >= sureScore &&
    best.name.isClear &&
    !hasRival &&
    (best.wording >= -1 || echo(best.name, [...addresses, ...outside]) > 0);
  const source = {
    text: [...new Set(best.pieces.map(piece => piece.line.text))].join(' '),
  };
  return {
    ...foundIn(
      source,
      best.name,
      isSure ? Math.min(0.98, 0.5 + best.score / 25) : doubtful,
    ),
    pieces: best.pieces,
  };
}
