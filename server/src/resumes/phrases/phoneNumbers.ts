import {
  isSupportedCountry,
  parsePhoneNumberFromString,
  type PhoneNumber,
} from 'libphonenumber-js/min';

/** A number as written, with the words before and after it. */
export type WrittenNumber = {
  number: string;
  before: string;
  after: string;
  /** Shaped like a date, a postcode or a sum of money. */
  isSuspect: boolean;
};

const numberPattern =
  /(?<![\d/#=_]|\p{L}(?<![Tt]el|[Mm]ob|[Pp]hone)|\w[-.](?=\d{1,3}\b)|(?:[-/]\w{1,30}|\b(?!tel|mob|phone|cell)[a-z]{1,30})-)(?:\(?\+ ?)?\(?\d(?:[ .()/–-]{0,3}\d){6,40}(?![\d@%]|\p{L}{2})/gu;
const dates =
  /^\(?(?:(?:\d{1,2} ?[./-] ?){0,2}(?:19|20)\d\d(?:[./-]\d\d){0,2}(?:[ ()/–-]+|$))+$|^\d\d[./]\d\d[./]\d\d\b(?![.]\d)|^\d\d?\/\d\d ?[–-]/;
const otherNumbers =
  /^\d{5}-\d{3,4}$|^\d{3}-\d\d-\d{4}$|^[1-9]\d{0,2}(?:\.\d{3})+(?:-\d\d)?$|^[1-9].*[ .]000$/;

const northAmerican = /^\(?\d{3}\D{1,2}\d{3}\D\d{4}$/;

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

/** Parts digits that run on from a phone: a postcode before it, a second phone or a house number after it. */
function splitRun(run: string, after: string, countries: string[]): string[] {
  const isPossible = (text: string): boolean =>
    countries.some(country => parsePhone(text, country)?.isPossible());
  const isTooLong =
    digitsOf(run).length > (/^\(?(?:\+|00)/.test(run) ? 15 : 13);
  const [, beforeHouse = ''] = /^(.*\d)[ –-]+\d{1,4}$/.exec(run) ?? [];
  if (
    /^ \p{Lu}/u.test(after) &&
    digitsOf(beforeHouse).length >= 10 &&
    isPossible(beforeHouse) &&
    !isPossible(run)
  ) {
    return [beforeHouse];
  }
  if (!isTooLong) {
    return [run];
  }
  for (const { index, 0: gap } of run.matchAll(/ [–-] | ?\/ ?| /g)) {
    const [head, tail] = [run.slice(0, index), run.slice(index + gap.length)];
    const isWhole = (text: string): boolean =>
      digitsOf(text).length >= 9 &&
      (gap !== ' ' || northAmerican.test(text) || isPossible(text));
    if (
      (/^\d{4,6}(?:-\d{4})?$/.test(head) || isWhole(head)) &&
      (isWhole(tail) || (gap !== ' ' && isWhole(head)))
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
      return splitRun(run.replace(/(?<=\d) ?\(0\) ?/, ' '), after, countries)
        .filter(
          number =>
            digitsOf(number).length >= 7 && digitsOf(number).length <= 15,
        )
        .map(number => ({
          number: (number.includes(')')
            ? number
            : number.replace('(', '')
          ).replace(/^\((\+\d+)\)/, '$1'),
          before,
          after,
          isSuspect: dates.test(run) || otherNumbers.test(number),
        }));
    });
}
