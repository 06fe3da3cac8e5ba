import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';

const unambiguous = ['yyyy M d', 'd MMMM yy', 'd MMMM yyyy', 'MMMM d yyyy'];
const dayFirst = ['d M yy', 'd M yyyy'];
const monthFirst = ['M d yy', 'M d yyyy'];

function readAs(patterns: string[], text: string): string[] {
  const spaced = text
    .slice(0, 40)
    .replace(/[T ]\d\d?:\d\d.*|(?<=\d)(st|nd|rd|th)/g, '')
    .replace(/[\s,./-]+/g, ' ');
  const days = patterns
    .map(pattern => parse(spaced, pattern, new Date()))
    .filter(date => date.getFullYear() > 1900)
    .map(date => format(date, 'yyyy-MM-dd'));
  return [...new Set(days)];
}

/** Gives each day that a cell could mean. One date such as 25/03/2027 settles the order for its whole column. */
export function createDayReader(column: string[]): (text: string) => string[] {
  const shows = (order: string[], other: string[]): boolean =>
    column.some(
      text => readAs(order, text).length > readAs(other, text).length,
    );
  const isMonthFirst = shows(monthFirst, dayFirst);
  // Where dates are written with full stops, the day comes first.
  const isDotted = column.some(text => /^\d\d?\.\d\d?\.\d/.test(text));
  const isDayFirst = shows(dayFirst, monthFirst) || (isDotted && !isMonthFirst);
  const patterns = [
    ...unambiguous,
    ...(isDayFirst || !isMonthFirst ? dayFirst : []),
    ...(isMonthFirst || !isDayFirst ? monthFirst : []),
  ];
  return text => readAs(patterns, text);
}
