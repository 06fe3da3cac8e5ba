import { fold, trimSeparators, wordSet, wordsOf } from '../text';
import {
  monthNames,
  presentWords,
  seasons,
  sinceWords,
  untilWords,
} from '../words/calendar';

/** Dates are 'YYYY' or 'YYYY-MM'. A lone date is an end. `rest` is the text with a tab in the period's place. */
export type Period = { start: string | null; end: string | null; rest: string };

const monthNumbers = new Map(
  monthNames.flatMap((names, index) =>
    names.map(name => [fold(name), index + 1] as const),
  ),
);

const periodWords = wordSet(
  [
    monthNames,
    seasons,
    presentWords,
    sinceWords,
    untilWords,
    'st nd rd th de onwards year years yr yrs month months mo mos',
  ].join(),
);

const year = '(?:19[5-9]\\d|20[0-4]\\d)';
const monthName = `(?:${[...monthNames.flat(), ...seasons].join('|')})\\.?`;
const day = '\\d{1,2}(?:st|nd|rd|th|\\.)?';
const date = [
  `(?:${day} )?${monthName}(?: ${day},| de|,)?[ /-]?${year}`,
  `${monthName} ?['’‘ -]\\d\\d`,
  `(?:\\d{1,2} ?[./] ?|\\d\\d-){1,2}${year}`,
  `${year}(?:[.-]| ?/ ?)(?:0[1-9]|1[0-2])(?:[./-]\\d\\d)?(?![./]?\\d)`,
  year,
].join('|');
const shortDate = '(?:0?[1-9]|1[0-2])[/.]\\d\\d';
const until = `(?:\\s?[-–—~→]{1,2}\\s?(?:(?:to|till) )?|\\s(?:${untilWords.join('|')})\\s)`;
const periodPattern = new RegExp(
  `(?<![a-zà-ž\\d/])(?:(?<since>${sinceWords.join('|')}):? )?` +
    `(?:(?<start>${date}|${shortDate}|${monthName})${until}(?:(?<end>${date}|${shortDate}|\\d\\d)|(?<present>${presentWords.join('|')}))` +
    `|(?<only>${date})(?<open> ?[-–—](?=\\t|\\)|$)| onwards)?)(?![a-zà-ž\\d@])`,
  'gi',
);
/** How far before its first digit a period can start. */
const longestOpening = 40;
const mayHoldDate = /(?:19|20)\d\d|[a-z.] ?['’‘ -]\d\d\b|\d\/\d\d/i;

function toDate(text: string, fallbackYear?: string): string | null {
  const numbers: string[] = text.match(/\d+/g) ?? [];
  const fullYear = numbers.find(number => number.length === 4);
  const shortYear = numbers.at(-1);
  const yearText =
    fullYear ??
    (shortYear
      ? (Number(shortYear) < 50 ? '20' : '19') + shortYear
      : fallbackYear);
  const others = numbers
    .toSpliced(fullYear ? numbers.indexOf(fullYear) : -1, 1)
    .map(Number);
  // 03/04/2020 is March or April depending on the writer, so it gives only its year.
  const possible = new Set(
    (numbers[0] === fullYear ? others.slice(0, 1) : others).filter(
      number => number >= 1 && number <= 12,
    ),
  );
  const month =
    wordsOf(text)
      .map(word => monthNumbers.get(word))
      .find(Boolean) ?? (possible.size === 1 ? [...possible][0] : undefined);
  return yearText
    ? yearText + (month ? `-${String(month).padStart(2, '0')}` : '')
    : null;
}

function readDates({
  since,
  start,
  end,
  only = '',
  open,
}: Record<string, string | undefined>): Omit<Period, 'rest'> {
  if (start) {
    const endDate = end ? toDate(end) : 'present';
    const startDate = toDate(start, end && endDate?.slice(0, 4));
    const runsBackwards =
      startDate && endDate && endDate < startDate.slice(0, 4);
    return runsBackwards
      ? { start: null, end: startDate }
      : { start: startDate, end: endDate };
  }
  const [, from, to] = /^(20\d\d)[-/](\d\d)$/.exec(only) ?? [];
  if (from && to && `20${to}` > from) {
    return { start: from, end: `20${to}` };
  }
  return since || open
    ? { start: toDate(only), end: 'present' }
    : { start: null, end: toDate(only) };
}

/** `matchAll` would copy this large pattern on every call. */
function findBestMatch(text: string): RegExpExecArray | undefined {
  let last: RegExpExecArray | undefined;
  periodPattern.lastIndex = Math.max(0, text.search(/\d/) - longestOpening);
  for (let match; (match = periodPattern.exec(text));) {
    if (match.groups?.start ?? match.groups?.since) {
      return match;
    }
    last = match;
  }
  return last;
}

/** The first span of time in a text, or else its last lone date. */
export function findPeriod(text: string): Period | undefined {
  const match = mayHoldDate.test(text) ? findBestMatch(text) : undefined;
  if (!match?.groups) {
    return undefined;
  }
  const before = trimSeparators(text.slice(0, match.index)).replace(
    /[([]$/,
    '',
  );
  const after = text
    .slice(match.index + match[0].length)
    .replace(
      /^\s?[·(,]?\s?(?:(?:\d+|less than a) (?:years?|yrs?|months?|mos?),? ?){1,2}\)?/i,
      '',
    )
    .replace(/^ ?[)\]]?\.?/, '');
  return {
    ...readDates(match.groups),
    rest: [before, after].map(trimSeparators).filter(Boolean).join('\t'),
  };
}

/** Whether the text is a date or a span of time and nothing more. */
export function isPeriod(text: string): boolean {
  return (
    text.length < 60 &&
    /\d\d/.test(text) &&
    wordsOf(text).every(word => periodWords.has(word)) &&
    findPeriod(text)?.rest === ''
  );
}
