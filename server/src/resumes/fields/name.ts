import { maxBy } from '../lists';
import { isContactLine, type Outline } from '../outline/outline';
import type { Piece } from '../outline/pieces';
import { echoOfName, type PersonName } from '../phrases/personName';
import type { ResumeHints } from '../types';
import { doubtful, foundIn, type Found } from './found';
import { findNameMentions } from './nameMentions';
import { scoreJoin, scoreWording } from './nameScores';

/** `pieces` are where the name is written. */
export type FoundName = Found<PersonName> & { pieces: Piece[] };

type ScoredName = {
  name: PersonName;
  pieces: Piece[];
  score: number;
  isOddlyWorded: boolean;
};

const leastScore = 2.5;
const sureScore = 4.5;
const mostPiecesTried = 150;

/** The mailboxes and profile names in which people tend to repeat their own name. */
function findHandles(contacts: Piece[], { links }: Outline): string[] {
  return [
    ...contacts.map(piece => piece.text),
    ...links.slice(0, 10).map(link => link.target),
  ].flatMap(text => text.match(/[^\s:@]{1,64} ?(?=@)|(?<=\/in\/)\S+/) ?? []);
}

/** Weighs everything shaped like a name by its size, its place, its words and the addresses that repeat it. */
function scoreMentions(outline: Outline, hints: ResumeHints): ScoredName[] {
  const { ownPieces, lines, bodySize } = outline;
  const contacts = ownPieces
    .filter(piece => /@|\d{3}[ .-]?\d{3}|linkedin\.com/.test(piece.text))
    .slice(0, 10);
  // Without sizes to go by, a name that follows a sidebar shows by standing just above the main sections.
  const firstMain = lines.findIndex(
    ({ section }) => section === 'summary' || section === 'experience',
  );
  const opensColumn = ({ lineIndex }: Piece): boolean =>
    lineIndex < firstMain && lineIndex >= firstMain - 3;
  const isWellPlaced = (piece: Piece): boolean =>
    opensColumn(piece) ||
    contacts.some(
      ({ lineIndex }) => Math.abs(lineIndex - piece.lineIndex - 1) <= 3,
    );
  const pieces = ownPieces
    .filter(piece => piece.text.length < 120)
    .filter(
      piece =>
        isContactLine(piece.line) ||
        piece.size > 1.35 * bodySize ||
        (/name$/i.test(piece.label ?? '') &&
          piece.line.section !== 'projects') ||
        isWellPlaced(piece),
    )
    .slice(0, mostPiecesTried);
  const addresses = findHandles(contacts, outline);
  const mentions = findNameMentions(pieces, addresses, bodySize).map(
    mention => ({ ...mention, wording: scoreWording(mention.name) }),
  );
  const plausible = mentions.filter(mention => mention.wording >= 0);
  const largest = Math.max(...plausible.map(({ piece }) => piece.size));
  const earliest = Math.min(...plausible.map(({ piece }) => piece.lineIndex));
  const isNamelessOnTop = !lines.some(
    line => isContactLine(line) && line.flow === 'body',
  );
  const outside = [
    hints.sender?.name,
    hints.sender?.email.split('@')[0],
    hints.fileName,
  ].filter(text => text !== undefined);
  const echo = (name: PersonName, texts: string[]): number =>
    Math.max(0, ...texts.map(text => echoOfName(name, text)));

  return mentions.map(mention => {
    const { name, piece, isLabelled, wording } = mention;
    const isLargest = piece.size >= largest && piece.size > 1.15 * bodySize;
    const isFirst =
      piece.lineIndex <= Math.min(earliest, 4) && isContactLine(piece.line);
    const isBuried =
      !isContactLine(piece.line) &&
      !isLargest &&
      !opensColumn(piece) &&
      !(isNamelessOnTop && isWellPlaced(piece));
    const size = isLargest ? (piece.size > 1.45 * bodySize ? 4 : 2.5) : 0;
    const place =
      2 * Number(isFirst) +
      Number(isWellPlaced(piece)) -
      2 * Number(isBuried) -
      Number(piece.line.page > 1);
    const join = mention.pieces.length > 1 ? scoreJoin(mention.pieces) : 0;
    const echoes = 1.75 * echo(name, addresses) + 0.75 * echo(name, outside);
    return {
      ...mention,
      score: wording + size + place + join + echoes + (isLabelled ? 5 : 0),
      isOddlyWorded: wording < -1 && echoes === 0,
    };
  });
}

export function findName(
  outline: Outline,
  hints: ResumeHints,
): FoundName | undefined {
  const scored = scoreMentions(outline, hints);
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
    !best.isOddlyWorded;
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
