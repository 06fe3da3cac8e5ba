import { maxBy } from '../lists';
import type { Piece } from '../outline/pieces';
import { isPlace } from '../phrases/address';
import { isCjkName } from '../phrases/cjkName';
import { isGivenName } from '../phrases/nameWords';
import { isPeriod } from '../phrases/periods';
import { readPersonName, type PersonName } from '../phrases/personName';
import { namesRole } from '../phrases/phraseKinds';
import { countWords, keyOf, wordsOf } from '../text';

/** Text shaped like a name. `piece` is the largest of the `pieces` that it is written in. */
type Mention = {
  name: PersonName;
  piece: Piece;
  pieces: Piece[];
  isLabelled: boolean;
};

/** Evenly spaced letters, or two weights set close, run a name together; its owner's address shows the join. */
function restoreSpace(text: string, addresses: string[]): string {
  const [given = ''] =
    addresses
      .map(wordsOf)
      .find(
        words => words.length > 1 && words.join('').startsWith(keyOf(text)),
      ) ?? [];
  const isRunTogether =
    /^\p{Lu}\p{L}{6,}$/u.test(text) && given.length < text.length - 1;
  return given && isRunTogether
    ? `${text.slice(0, given.length)} ${text.slice(given.length)}`
    : text;
}

/** "Ruiz Vega, Ana" is one name, where "Ann Lee, Florence" is a name and a town. */
function isInverted(text: string): boolean {
  const [, given = ''] = text.split(', ');
  return (
    isGivenName(given) &&
    !/[\d@]/.test(text) &&
    !namesRole(given) &&
    !isPlace(given)
  );
}

/** The name may share its piece with a title or an address: "Ann Lee - Welder", "Ann Lee, Welder". */
function readMentions(piece: Piece, addresses: string[]): Mention[] {
  const isLabelled = ['name', 'reversedName', 'firstName', 'lastName'].includes(
    piece.label ?? '',
  );
  if (
    (piece.label && !isLabelled) ||
    /^\D+ \d{1,3}[a-z]?$/.test(piece.text) ||
    isPeriod(piece.text)
  ) {
    return [];
  }
  const parts = piece.text.split(/ [-–] |: /).slice(0, 3);
  const texts = new Set(
    parts.flatMap(part => [
      part,
      isInverted(part)
        ? part
        : (part.split(/,| and | (?=[+(]?\d|\S+@)/, 1)[0] ?? ''),
    ]),
  );
  return [...texts].flatMap(text => {
    const name = readPersonName(restoreSpace(text, addresses), {
      isReversed: piece.label === 'reversedName',
      addresses,
    });
    return name ? [{ name, piece, pieces: [piece], isLabelled }] : [];
  });
}

/** A name set over two lines or two cells, or under separate labels. */
function readSplitMentions(pieces: Piece[], bodySize: number): Mention[] {
  const given =
    pieces.find(piece => piece.label === 'firstName') ??
    pieces.find(piece => piece.label === 'name');
  const family =
    pieces.find(piece => piece.label === 'lastName') ??
    pieces.find(piece => piece.label === 'name');
  const labelledName =
    given &&
    family &&
    given !== family &&
    readPersonName(`${family.text}, ${given.text}`);
  const mentions = labelledName
    ? [
        {
          name: labelledName,
          piece: given,
          pieces: [given, family],
          isLabelled: true,
        },
      ]
    : [];

  const large = pieces.filter(
    piece =>
      !piece.label &&
      (piece.size > 1.35 * bodySize ||
        (piece.lineIndex < 2 && countWords(piece.text) === 1)),
  );
  large.forEach((piece, index) => {
    // A CJK name may span cells, but not lines.
    const maxLineGap = isCjkName(piece.text) ? 0 : 3;
    for (const group of [
      large.slice(index, index + 2),
      large.slice(index, index + 3),
    ]) {
      const isOneName = group.every(
        (next, offset) =>
          next.lineIndex - piece.lineIndex <= maxLineGap * offset &&
          (Math.abs(next.size / piece.size - 1) < 0.15 ||
            (countWords(piece.text) === 1 && countWords(next.text) === 1)),
      );
      const name =
        group.length > 1 &&
        isOneName &&
        readPersonName(
          group
            .map(next => next.text)
            .join(' ')
            .replace('- ', '-'),
        );
      if (name) {
        const isEven = group.every(
          next => Math.abs(next.size / piece.size - 1) < 0.3,
        );
        mentions.push({
          name: { ...name, isClear: name.isClear && isEven },
          piece: maxBy(group, next => next.size) ?? piece,
          pieces: group,
          isLabelled: false,
        });
      }
    }
  });
  return mentions;
}

export function findNameMentions(
  pieces: Piece[],
  addresses: string[],
  bodySize: number,
): Mention[] {
  return [
    ...readSplitMentions(pieces, bodySize),
    ...pieces.flatMap(piece => readMentions(piece, addresses)),
  ];
}
