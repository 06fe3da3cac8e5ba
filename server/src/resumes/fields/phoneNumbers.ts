import {
  isSupportedCountry,
  parsePhoneNumberFromString,
  type PhoneNumber,
} from 'libphonenumber-js';

/** A number as written, with the words before and after it. */
export type WrittenNumber = { number: string; before: string; after: string };

const numberPattern =
  /(?<![\p{L}\d/#=_]|\w[-.](?=\d{1,3}\b)|(?:[-/]\w{1,30}|\b(?!tel|mob|phone|cell)[a-z]{1,30})-)(?:\(?\+ ?)?\(?\d(?:[ .()/–-]{0,3}\d){6,40}(?![\d@%]|\p{L}{2})/gu;
const dates =
  /^\(?(?:(?:\d{1,2} ?[./-] ?){0,2}(?:19|20)\d\d(?:[./-]\d\d){0,2}(?:[ ()/–-]+|$))+$|^\d\d[./]\d\d[./]\d\d\b(?![.]\d)|^\d\d?\/\d\d ?[–-]/;
const otherNumbers =
  /^\d{5}-\d{3,4}$|^\d{3}-\d\d-\d{4}$|^[1-9]\d{0,2}(?:\.\d{3})+(?:-\d\d)?$|[ .]000$/;

export const digitsOf = (text: string): string => text.replace(/\D/g, '');

export function parsePhone(
  number: string,
  country: string | undefined,
): PhoneNumber | undefined {
  return parsePhoneNumberFromString(
    number,
    country && isSupportedCountry(country) ? country : undefined,
  );
}

/** Parts a run of digits that is too long for one number: a postcode and a phone, or two phones. */
function splitRun(run: string, countries: string[]): string[] {
  const isPossible = (text: string): boolean =>
    countries.some(country => parsePhone(text, country)?.isPossible());
  const length = digitsOf(run).length;
  if (length <= (/^\(?(?:\+|00)/.test(run) ? 15 : 13)) {
    return [run];
  }
  for (const { index, 0: gap } of run.matchAll(/ [–-] | ?\/ ?| /g)) {
    const [head, tail] = [run.slice(0, index), run.slice(index + gap.length)];
    const isWhole = (text: string): boolean =>
      digitsOf(text).length >= 9 && (gap !== ' ' || isPossible(text));
    if (
      (/^\d{4,6}$/.test(head) || isWhole(head)) &&
      (isWhole(tail) || /^\(?\d{3}\D{1,2}\d{3}\D\d{4}$/.test(tail))
    ) {
      return [head, tail];
    }
  }
  return [];
}

/** Everything in a text that could be a phone number. Validity is no test, since few plans are known in full. */
export function readNumbers(
  text: string,
  countries: string[],
): WrittenNumber[] {
  let end = 0;
  return [...text.matchAll(numberPattern)]
    .slice(0, 10)
    .flatMap(({ 0: run, index }) => {
      const before = text.slice(Math.max(end, index - 40), index);
      end = index + run.length;
      const after = text.slice(end, end + 12);
      return (
        dates.test(run)
          ? []
          : splitRun(run.replace(/(?<=\d) ?\(0\) ?/, ' '), countries)
      )
        .filter(
          number => digitsOf(number).length >= 7 && !otherNumbers.test(number),
        )
        .map(number => ({
          number: (number.includes(')')
            ? number
            : number.replace('(', '')
          ).replace(/^\((\+\d+)\)/, '$1'),
          before,
          after,
        }));
    });
}
