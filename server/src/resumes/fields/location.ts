import { maxBy } from '../lists';
import { isContactLine, type Outline } from '../outline/outline';
import type { Piece } from '../outline/pieces';
import { readAddress, type Address } from '../phrases/address';
import { echoOfName } from '../phrases/personName';
import { scoreAsJobTitle } from '../phrases/phraseKinds';
import { groupAddressLines, holdsContactDetail } from './addressLines';
import { doubtful, foundIn, type Found } from './found';
import type { FoundName } from './name';

const livesIn =
  /\b(?:[Bb]ased|[Ll]iving|[Ll]ives?|[Ll]ocated|[Rr]esiding|[Rr]esident) (?:in|near|of) ((?:\p{Lu}[\p{L}'-]+(?:,? |\b)){1,4})|\b(\p{Lu}\p{L}+)-based\b/u;
const historySections = ['experience', 'education', 'projects', 'references'];
const maxPieceCount = 120;
const minScore = 2;
const confidentScore = 2.5;

function findInSummary({ lines }: Outline): Found<Address> | undefined {
  for (const line of lines.filter(
    ({ section }) => section === 'top' || section === 'summary',
  )) {
    const [, after, before] = livesIn.exec(line.text) ?? [];
    const address = readAddress(after ?? before ?? '');
    if (address?.isKnown) {
      return foundIn(line, address, after ? 0.6 : doubtful);
    }
  }
  return undefined;
}

/** How many lines a piece is from the nearest anchor in its section. */
function distance({ lineIndex, line }: Piece, anchors: Piece[]): number {
  return Math.min(
    ...anchors
      .filter(anchor => anchor.line.section === line.section)
      .map(anchor => Math.abs(anchor.lineIndex - lineIndex)),
  );
}

function mayHoldAddress(piece: Piece, anchors: Piece[]): boolean {
  const isNear = historySections.includes(piece.line.section)
    ? distance(piece, anchors) === 0
    : isContactLine(piece.line) ||
      piece.label !== undefined ||
      distance(piece, anchors) <= 2;
  return isNear && piece.text.length < 200;
}

/** People are often named like places, so only what follows the name counts. */
function withoutName(piece: Piece, name: FoundName | undefined): Piece {
  if (!name?.pieces.some(({ text }) => text === piece.text)) {
    return piece;
  }
  const [, rest = ''] = /\S \S.*?(?:,| [-–])( .*)/.exec(piece.text) ?? [];
  return { ...piece, text: rest.replace(name.value.first, '') };
}

function namesWorkplace({ text }: Piece): boolean {
  return text
    .split(',')
    .some(
      part =>
        scoreAsJobTitle(part.replace(/.* at /, '')) < -1 &&
        !/\d|house|lodge|farm|^ ?co\b|county/i.test(part),
    );
}

/** Scores `address` by its label or, without one, by its completeness and its distance from `anchors`. */
function scoreAddress(
  address: Address,
  group: Piece[],
  piece: Piece,
  anchors: Piece[],
): number {
  const label = group[0]?.label;
  if (label === 'secondAddress') {
    return confidentScore;
  }
  const knownTownScore = address.isKnown ? 0.5 : 0;
  if (label === 'location') {
    // The low cap makes the first labelled address win over a later, more complete one.
    return 6 + knownTownScore + Math.min(address.signs, 1);
  }
  const isWorkplace = group
    .slice(0, group.indexOf(piece) + 1)
    .some(namesWorkplace);
  return (
    knownTownScore +
    Math.min(address.signs, 3) +
    scoreProximity(piece, anchors) -
    (isWorkplace ? 2 : 0)
  );
}

function scoreProximity(piece: Piece, anchors: Piece[]): number {
  if (holdsContactDetail(piece.line.text)) {
    return 2;
  }
  const isNear =
    distance(piece, anchors) <= 5 || piece.line.section === 'contact';
  return isNear ? 1 : -1.25;
}

/** Where the candidate lives. The towns of employers, schools and birth are left aside. */
export function findLocation(
  outline: Outline,
  name: FoundName | undefined,
  email: string | undefined,
): Found<Address> | undefined {
  const emailPieces = outline.ownPieces.filter(
    ({ text }) => email && text.toLowerCase().includes(email),
  );
  const anchors = [...(name?.pieces ?? []), ...emailPieces.slice(0, 3)];
  const pieces = outline.ownPieces
    .filter(piece => mayHoldAddress(piece, anchors))
    .slice(0, maxPieceCount)
    .map(piece => withoutName(piece, name));

  const scored = groupAddressLines(pieces).flatMap(group => {
    const address = readAddress(group.map(({ text }) => text).join(', '));
    const [town = ''] = address?.place.toLowerCase().split(',') ?? [];
    const piece =
      group.find(({ text }) => text.toLowerCase().includes(town)) ?? group[0];
    // A profile handle such as "Ann-Lee" has the shape of an unlisted town.
    const isHandle =
      name && !address?.isKnown && echoOfName(name.value, town) === 2;
    if (!address || !piece || isHandle) {
      return [];
    }
    const score = scoreAddress(address, group, piece, anchors);
    return { address, line: piece.line, score };
  });
  const best = maxBy(scored, ({ score }) => score);
  if (!best || best.score < minScore) {
    return findInSummary(outline);
  }
  return foundIn(
    best.line,
    best.address,
    best.score >= confidentScore
      ? Math.min(0.95, 0.5 + best.score / 12)
      : doubtful,
  );
}
