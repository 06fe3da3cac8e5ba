import { uniqueBy } from '../lists';
import { isContactLine, type Outline } from '../outline/outline';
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
import { doubtful, foundIn, type Found } from './found';

/** `home` are the countries that the candidate's address could be in. */
type Countries = { agency: string; home: string[] };

const mostNumbersTried = 40;

/** What the nearest telling word calls the number. */
function readKind(
  { before, after }: WrittenNumber,
  { label }: Piece,
): 'mobile' | 'phone' | 'other' | undefined {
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

/** A national number from abroad gains its country code, or the agency would dial it as one of its own. */
function makeDiallable(number: string, { agency, home }: Countries): string {
  if (number.startsWith('+') || home.includes(agency)) {
    return number;
  }
  const readings = new Set(
    home
      .map(country => parsePhone(number, country))
      .filter(phone => phone?.isValid())
      .map(phone => phone?.formatInternational()),
  );
  return (readings.size === 1 && [...readings][0]) || number;
}

/** The candidate's own numbers, the likeliest first and mobiles before landlines. */
export function findPhones(
  { ownPieces }: Outline,
  email: string | undefined,
  countries: Countries,
): Found[] {
  const likelyCountries = [...countries.home.slice(0, 4), countries.agency];
  const emailLines = ownPieces
    .filter(({ text }) => email && text.toLowerCase().includes(email))
    .map(piece => piece.lineIndex);

  const scored = ownPieces
    .flatMap((piece, index) => {
      // The cell before may be a label that no list holds: "Union card", "Tel (evenings)".
      const previous = ownPieces[index - 1];
      const caption =
        previous?.line === piece.line &&
        piece.line.cells.length > 1 &&
        !piece.label &&
        !/[\d@]/.test(previous.text)
          ? previous.text
          : '';
      return (
        /\d\d/.test(piece.text) ? readNumbers(piece.text, likelyCountries) : []
      ).map(written => ({
        piece,
        written: { ...written, before: written.before || caption },
        isAlone: !/\p{L}/u.test(written.before),
      }));
    })
    .filter(
      ({ piece, written }) =>
        !written.isSuspect ||
        ['mobile', 'phone'].includes(
          piece.label ?? findLabelKind(written.before) ?? '',
        ),
    )
    .slice(0, mostNumbersTried)
    .map(({ piece, written, isAlone }) => {
      const { number } = written;
      const kind = readKind(written, piece);
      const isInternational = /^(?:\+|00)/.test(number);
      const isValid = likelyCountries.some(country =>
        parsePhone(number, country)?.isValid(),
      );
      const isByEmail = emailLines.some(
        lineIndex => Math.abs(lineIndex - piece.lineIndex) <= 2,
      );
      const isPlaced = isContactLine(piece.line) || isByEmail;
      const score =
        (isPlaced
          ? 2
          : ['experience', 'references'].includes(piece.line.section)
            ? -3
            : -1) +
        (isByEmail ? 0.5 : 0) +
        (kind || isInternational ? 2 : isAlone ? 1 : 0) +
        (isValid ? 1 : 0) +
        (digitsOf(number).length < 9 && !isValid
          ? -1.5
          : /^0|^\(\d{3}\)/.test(number)
            ? 0.5
            : 0);
      return {
        number,
        line: piece.line,
        score: kind === 'other' ? 0 : score,
        rank: Math.min(score, 3.5) + (kind === 'mobile' && isPlaced ? 1 : 0),
      };
    })
    .filter(({ score }) => score >= 2)
    .sort((one, other) => other.rank - one.rank);

  return uniqueBy(scored, ({ number }) => digitsOf(number).slice(-9))
    .filter(({ score }, index) => index === 0 || score >= 3)
    .map(({ number, line, score }) =>
      foundIn(
        line,
        makeDiallable(number, countries),
        score >= 3 ? Math.min(0.98, 0.5 + score / 12) : doubtful,
      ),
    );
}
