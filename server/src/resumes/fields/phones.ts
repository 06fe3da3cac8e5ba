import { uniqueBy } from '../lists';
import { isContactLine, type Outline } from '../outline/outline';
import { digitsOf, parsePhone } from '../phrases/phoneNumbers';
import { doubtful, foundIn, type Found } from './found';
import { findPhoneMentions, readKind, type Mention } from './phoneMentions';

/** `home` are the countries that the candidate's address could be in. */
type Countries = { agency: string; home: string[] };

const minScore = 1.5;
const confidentScore = 3;
const minInternationalDigits = 9;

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

/** Whether an international `number` is too short to dial, as a partly redacted one is. */
function isTruncated(number: string): boolean {
  return (
    number.startsWith('+') && digitsOf(number).length < minInternationalDigits
  );
}

function scoreMention(
  mention: Mention,
  isByEmail: boolean,
  countries: string[],
): number {
  const {
    number,
    piece: { line },
    isAlone,
  } = mention;
  const kind = readKind(mention);
  const isValid = countries.some(country =>
    parsePhone(number, country)?.isValid(),
  );
  const place = isByEmail
    ? 2.5
    : isContactLine(line)
      ? 2
      : ['experience', 'references'].includes(line.section)
        ? -3
        : -1;
  const wording = kind || /^(?:\+|00)/.test(number) ? 2 : Number(isAlone);
  const shape =
    digitsOf(number).length < 9 && !isValid
      ? -2
      : /^0|^\(\d{3}\)/.test(number)
        ? 0.5
        : 0;
  return kind === 'other' ? 0 : place + wording + shape + Number(isValid);
}

/** The candidate's own numbers: those beside their email first, then mobiles before landlines. */
export function findPhones(
  { ownPieces }: Outline,
  email: string | undefined,
  countries: Countries,
): Found[] {
  const likelyCountries = [
    ...new Set([...countries.home.slice(0, 4), countries.agency]),
  ];
  const emailPieces = ownPieces.filter(
    ({ text }) =>
      email && text.includes('@') && text.toLowerCase().includes(email),
  );

  const scored = findPhoneMentions(ownPieces, likelyCountries)
    .map(mention => {
      const { line, lineIndex } = mention.piece;
      const isByEmail = emailPieces.some(
        near =>
          near.line.section === line.section &&
          Math.abs(near.lineIndex - lineIndex) <= 2,
      );
      const score = scoreMention(mention, isByEmail, likelyCountries);
      const rank =
        Math.min(score, 3.5) +
        (isByEmail ? 0.4 : 0) +
        (readKind(mention) === 'mobile' ? 0.3 : 0);
      return { number: mention.number, line, score, rank };
    })
    .filter(({ score }) => score >= minScore)
    .sort((one, other) => other.rank - one.rank);

  return uniqueBy(scored, ({ number }) => digitsOf(number).slice(-9))
    .filter(({ score }, index) => index === 0 || score >= confidentScore)
    .map(({ number, line, score }) =>
      foundIn(
        line,
        makeDiallable(number, countries),
        score >= confidentScore && !isTruncated(number)
          ? Math.min(0.98, 0.5 + score / 12)
          : doubtful,
      ),
    );
}
