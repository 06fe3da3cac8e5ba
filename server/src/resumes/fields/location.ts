import { maxBy } from '../lists';
import { isContactLine, type Outline } from '../outline/outline';
import type { Piece } from '../outline/pieces';
import { readAddress, type Address } from '../phrases/address';
import { findPeriod } from '../phrases/periods';
import { isProse, roleLeaning } from '../phrases/wording';
import { doubtful, foundIn, type Found } from './found';
import type { FoundName } from './name';

const contactDetail =
  /\S{1,64} ?@ ?\S+|(?:https?:|www\.)\S+|\b[\w-]{1,63}\.(?:com|net|org|io|me)\b\S*|(?:\b(?:tel|phone|mobile|mob|cell|[tmp])\W{0,2})?(?<![\w-])(?!\d{5}-\d{4}\b|\d{4,6} [(+])[+(]{0,2}\d(?:[ .()-]{0,2}\d){8,}|\be-?mail\b:?|\((?:mobile|cell|home|work|[mchw])\)/gi;
const livesIn =
  /\b(?:[Bb]ased|[Ll]iving|[Ll]ives?|[Ll]ocated|[Rr]esiding|[Rr]esident) (?:in|near|of) ((?:\p{Lu}[\p{L}'-]+(?:,? |\b)){1,4})|\b(\p{Lu}\p{L}+)-based\b/u;
const mostPiecesTried = 120;

const withoutContacts = (text: string): string =>
  text
    .replace(contactDetail, ',')
    .replace(/\b(?:(?:open|willing|happy|able|ready) to|relocat).*/i, '')
    .replace(
      /^(?:(?:based|living|lives|located) in|address|location|a(?=:)):? /i,
      '',
    );

/** Joins the lines of each postal address. A label, another detail or a gap starts a new group. */
function groupAddressLines(pieces: Piece[]): Piece[][] {
  const groups: Piece[][] = [];
  let previous: Piece | undefined;
  for (const piece of pieces) {
    const text = withoutContacts(piece.text);
    const isAddress =
      piece.label === 'location' || piece.label === 'secondAddress';
    const isOtherDetail =
      (piece.label && text === piece.text) ||
      /:|\b(?:born|geboren|née?|citizen\w*)\b/i.test(
        text.replace(/\(.*/, ''),
      ) ||
      findPeriod(text)?.start ||
      isProse(text);
    if (!/[\p{L}\d]{2}/u.test(text) || (!isAddress && isOtherDetail)) {
      previous = undefined;
      continue;
    }
    const continues =
      previous &&
      !isAddress &&
      piece.lineIndex - previous.lineIndex <= 1 &&
      Math.abs(piece.size - previous.size) < 1 &&
      roleLeaning(previous.text) < 2;
    if (!continues) {
      groups.push([]);
    }
    groups.at(-1)?.push({ ...piece, text });
    previous = piece;
  }
  return groups;
}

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

/** Where the candidate lives. The towns of employers, schools and birth are never taken for it. */
export function findLocation(
  outline: Outline,
  name: FoundName | undefined,
  email: string | undefined,
): Found<Address> | undefined {
  const emailPieces = outline.ownPieces
    .filter(({ text }) => email && text.toLowerCase().includes(email))
    .slice(0, 3);
  const anchors = [...(name?.pieces ?? []), ...emailPieces];
  const distance = ({ lineIndex, line }: Piece): number =>
    Math.min(
      ...anchors.map(anchor =>
        anchor.line.section === line.section
          ? Math.abs(anchor.lineIndex - lineIndex)
          : Infinity,
      ),
    );
  const isInHistory = ({ line }: Piece): boolean =>
    ['experience', 'education', 'projects', 'references'].includes(
      line.section,
    );
  const pieces = outline.ownPieces
    .filter(
      piece =>
        piece.text.length < 200 &&
        (isContactLine(piece.line) ||
          distance(piece) <= (isInHistory(piece) ? 0 : 2) ||
          (piece.label && !isInHistory(piece))),
    )
    .slice(0, mostPiecesTried)
    .map(piece =>
      name?.pieces.some(({ text }) => text === piece.text)
        ? {
            ...piece,
            text:
              /\S \S.*?(?:,| [-–])( .*)/
                .exec(piece.text)?.[1]
                ?.replace(name.value.first, '') ?? '',
          }
        : piece,
    );

  const scored = groupAddressLines(pieces).flatMap(group => {
    const [first] = group;
    const address = readAddress(group.map(piece => piece.text).join(', '));
    if (!first || !address) {
      return [];
    }
    const [town = ''] = address.place.toLowerCase().split(',');
    const piece =
      group.find(({ text }) => text.toLowerCase().includes(town)) ?? first;
    const isBesideContacts = piece.line.text.search(contactDetail) >= 0;
    const isWorkplace = group
      .slice(0, group.indexOf(piece) + 1)
      .some(({ text }) =>
        text
          .split(',')
          .some(
            part =>
              roleLeaning(part.replace(/.* at /, '')) < -1 &&
              !/\d|house|lodge|farm|^ ?co\b|county/i.test(part),
          ),
      );
    const score =
      Math.min(address.signs, 3) +
      (first.label === 'location'
        ? 3
        : first.label === 'secondAddress'
          ? 1
          : isWorkplace
            ? -2
            : 0) +
      (address.isKnown ? 0.5 : 0) +
      (isBesideContacts
        ? 2
        : distance(piece) <= 4 || piece.line.section === 'contact'
          ? 1
          : 0);
    return [{ address, line: piece.line, score }];
  });
  const best = maxBy(scored, ({ score }) => score);
  return best && best.score >= 2
    ? foundIn(
        best.line,
        best.address,
        best.score >= 2.5 ? Math.min(0.95, 0.5 + best.score / 12) : doubtful,
      )
    : findInSummary(outline);
}
