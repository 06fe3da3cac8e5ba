import type { Piece } from '../outline/pieces';
import { findPeriod } from '../phrases/periods';
import { isProse, scoreAsJobTitle } from '../phrases/phraseKinds';

const email = /\S{1,64} ?@ ?\S+|\be-?mail\b:?/;
const webAddress =
  /(?:https?:|www\.)\S+|\b[\w-]{1,63}\.(?:com|net|org|io|me)\b\S*/;
const phone =
  /(?:\b(?:tel|phone|mobile|mob|cell|[tmp])\W{0,2})?(?<![\w-])(?!\d{5}-\d{4}\b|\d{4,6} [(+])[+(]{0,2}\d(?:[ .()-]{0,2}\d){8,}/;
const phoneRemark = /\((?:mobile|cell|home|work|[mchw])\)/;
const contactDetail = new RegExp(
  [email, webAddress, phone, phoneRemark]
    .map(pattern => pattern.source)
    .join('|'),
  'gi',
);

export function holdsContactDetail(text: string): boolean {
  return text.search(contactDetail) >= 0;
}

const removeContactDetails = (text: string): string =>
  text
    .replace(contactDetail, ',')
    .replace(/\b(?:(?:open|willing|happy|able|ready) to|relocat).*/i, '')
    .replace(
      /^(?:(?:based|living|lives|located) in|address|location|a(?=:| \w)):? /i,
      '',
    );

/** Joins the lines of each postal address. A label, another detail or a gap starts a new group. */
export function groupAddressLines(pieces: Piece[]): Piece[][] {
  const groups: Piece[][] = [];
  let previous: Piece | undefined;
  for (const piece of pieces) {
    const text = removeContactDetails(piece.text);
    const isAddress =
      piece.label === 'location' || piece.label === 'secondAddress';
    // A contact line can be long enough to look like prose, so only its piece is tested.
    const isInSentence = isProse(
      holdsContactDetail(piece.line.text) ? text : piece.line.text,
    );
    const isOtherDetail =
      (piece.label && text === piece.text) ||
      /:|\b(?:born|geboren|née?|citizen\w*)\b/i.test(
        text.replace(/\(.*/, ''),
      ) ||
      findPeriod(text)?.start ||
      isInSentence;
    if (!/[\p{L}\d]{2}/u.test(text) || (!isAddress && isOtherDetail)) {
      // A phone or email may stand to the right of each line of an address.
      previous =
        previous?.line === piece.line && piece.line.cells.length === 2
          ? previous
          : undefined;
      continue;
    }
    const continues =
      previous &&
      !isAddress &&
      piece.lineIndex - previous.lineIndex <= 1 &&
      Math.abs(piece.size - previous.size) < 1 &&
      scoreAsJobTitle(previous.text) < 2;
    if (!continues) {
      groups.push([]);
    }
    groups.at(-1)?.push({ ...piece, text });
    previous = piece;
  }
  return groups;
}
