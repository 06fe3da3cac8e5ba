import type { CandidateFields } from '../candidates/candidate';
import { keyOf } from '../candidates/entries';

type ContactDetails = Pick<
  CandidateFields,
  'email' | 'otherEmails' | 'phone' | 'otherPhones' | 'links'
>;

export const redactionMarker = '[withheld]';

// Every quantifier is bounded, to prevent catastrophic backtracking.
const localPart = '[^\\s@<>()[\\],;:"]{1,64}';
const domainLabel = '[\\p{L}\\p{N}_-]{1,63}';
const buildBracketPattern = (word: string): string =>
  ` ?[[({] ?${word} ?[\\])}] ?`;
const spelledDot = `(?:${buildBracketPattern('dot')}| dot )`;
const domain = `${domainLabel}(?:(?:\\.|${spelledDot})${domainLabel}){1,5}`;
const urlTail = '[^\\s<>()]{0,500}[^\\s<>().,;:!?]';

const addressPattern = new RegExp(
  [
    `${localPart}(?:@|${buildBracketPattern('at')})${domain}`,
    `${localPart} at ${domainLabel}(?:${spelledDot}${domainLabel}){1,5}`,
    `(?:https?://|www\\.)${urlTail}`,
    // Requires a path and excludes .net, .io and .js, so "Booking.com" and "ASP.NET/C#" do not match.
    `[\\w.-]{1,63}\\.(?:com|org|me|dev|co|ee|ly|uk|in)/${urlTail}`,
    '\\B@[a-z_]\\w{1,30}',
  ].join('|'),
  'giu',
);

const digitSequencePattern =
  /(?:\(?\+|\((?=\d{1,5}\)))?\d(?:[ \u00a0()./–-]{0,3}\d){5,40}/g;
const year = '(?:19|20)\\d\\d';
const date = `(?:\\d\\d?[./-]){0,2}${year}|${year}(?:[./-]\\d\\d){1,2}`;
const roundAmount = '[1-9]\\d{0,2}(?:[ .]?\\d00)?[ .]?[05]00';
const dateOrAmountPattern = new RegExp(
  `^(?:${date}|${roundAmount})(?: ?[–/-] ?(?:${date}|${roundAmount}))?$`,
);
/** As in "ISO 9001/14001". A phone number with a slash starts with its 0 or +. */
const standardNumberPattern = /^[1-9]\d{2,4}(?: ?\/ ?\d{4,5})+$/;

const extractDigits = (text: string): string => text.replace(/\D/g, '');
const escapeRegExp = (text: string): string =>
  text.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&');

function isPhoneNumber(digitSequence: string): boolean {
  return (
    extractDigits(digitSequence).length >= 8 &&
    !dateOrAmountPattern.test(digitSequence) &&
    !standardNumberPattern.test(digitSequence)
  );
}

/** Redacts only the email addresses, phone numbers and links stored on `person`. */
export function redactKnownContactDetails(
  text: string,
  person: ContactDetails,
): string {
  const addresses = [person.email ?? '', ...person.otherEmails, ...person.links]
    .map(address => keyOf('links', address, null))
    .filter(address => address.includes('.'));
  // The last digits are the same with or without a country's prefix.
  const phoneSuffixes = [person.phone ?? '', ...person.otherPhones]
    .flatMap(phone => phone.match(digitSequencePattern) ?? [])
    .map(digitSequence => extractDigits(digitSequence).slice(-7));
  return addresses
    .reduce(
      (redactedText, address) =>
        redactedText.replace(
          new RegExp(
            `(?:https?://)?(?:www\\.)?${escapeRegExp(address)}(?:/${urlTail})?`,
            'gi',
          ),
          redactionMarker,
        ),
      text,
    )
    .replace(digitSequencePattern, digitSequence =>
      phoneSuffixes.some(suffix =>
        extractDigits(digitSequence).includes(suffix),
      )
        ? redactionMarker
        : digitSequence,
    );
}

/** Redacts every email address, phone number, link and handle in `text`, stored on `person` or not. */
export function redactContactDetails(
  text: string,
  person: ContactDetails,
): string {
  return redactKnownContactDetails(
    text.replace(addressPattern, redactionMarker),
    person,
  ).replace(digitSequencePattern, digitSequence =>
    isPhoneNumber(digitSequence) ? redactionMarker : digitSequence,
  );
}
