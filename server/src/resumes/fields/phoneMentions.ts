import type { Piece } from '../outline/pieces';
import { findLabelKind } from '../phrases/labels';
import {
  digitsOf,
  parsePhone,
  readNumbers,
  type WrittenNumber,
} from '../phrases/phoneNumbers';
import { wordsOf } from '../text';
import { labelPhrases, numberLabels } from '../words/labels';

export type Mention = WrittenNumber & { piece: Piece; isAlone: boolean };

const mostNumbersTried = 40;

/** What the nearest telling word calls the number. */
export function readKind({
  before,
  after,
  piece: { label },
}: Mention): 'mobile' | 'phone' | 'other' | undefined {
  const words = [
    ...wordsOf(before).slice(-4),
    ...wordsOf(/^ ?\((\p{L}+)\)(?! ?[\d(+])/u.exec(after)?.[1] ?? ''),
  ].reverse();
  for (const [distance, word] of words.entries()) {
    if (word.length > 1 || distance === 0) {
      if (labelPhrases.mobile.has(word)) {
        return 'mobile';
      }
      if (
        labelPhrases.phone.has(word) ||
        word === 'contact' ||
        word === 'home'
      ) {
        return 'phone';
      }
      if (labelPhrases.fax.has(word) || numberLabels.has(word)) {
        return 'other';
      }
    }
  }
  if (label === 'mobile' || label === 'phone') {
    return label;
  }
  return label === 'fax' || label === 'detail' || label === 'period'
    ? 'other'
    : undefined;
}

/** A narrow cell pushes the last digits of a number onto the next line. */
function withWrappedDigits(
  { text, lineIndex }: Piece,
  following: Piece[],
  countries: string[],
): string {
  const [start] = /(?<![\d-])[+(0][\d ()-]{3,14}$/.exec(text) ?? [];
  const rest = following.find(
    next =>
      next.lineIndex === lineIndex + 1 && /^\d[\d -]{1,9}$/.test(next.text),
  );
  const isCutShort =
    rest &&
    start &&
    digitsOf(start).length < 10 &&
    !countries.some(country => parsePhone(start, country)?.isValid());
  return isCutShort ? `${text} ${rest.text}` : text;
}

export function findPhoneMentions(
  pieces: Piece[],
  countries: string[],
): Mention[] {
  return pieces
    .flatMap((piece, index) => {
      // The cell before may be a label that no list holds: "Union card", "Tel (evenings)".
      const previous = pieces[index - 1];
      const hasCaption =
        previous?.line === piece.line &&
        piece.line.cells.length > 1 &&
        !piece.label &&
        !/[\d@]/.test(previous.text);
      return (
        /\d(?:\D{0,3}\d){4}/.test(piece.text)
          ? readNumbers(
              withWrappedDigits(
                piece,
                pieces.slice(index + 1, index + 5),
                countries,
              ),
              countries,
            )
          : []
      ).map(written => ({
        ...written,
        piece,
        before: written.before || (hasCaption ? previous.text : ''),
        isAlone: !/\p{L}/u.test(written.before),
      }));
    })
    .filter(
      ({ piece, before, isSuspect }) =>
        !isSuspect ||
        ['mobile', 'phone'].includes(
          piece.label ?? findLabelKind(before) ?? '',
        ),
    )
    .slice(0, mostNumbersTried);
}
