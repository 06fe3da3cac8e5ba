import type { Line } from '../document';
import { findLabelKind } from '../fields/labels';
import { isPeriod } from '../fields/periods';
import { shareOf } from '../lists';
import { isUpperCase } from '../text';
import { presentWords } from '../words/calendar';
import { joinColumns } from './flows';
import { findGutters } from './gutters';
import { findHeadingKind } from './headings';
import { toParagraphs } from './paragraphs';
import {
  fragmentsOf,
  groupIntoRows,
  textOf,
  type Fragment,
  type Row,
} from './rows';

const deepestSplit = 6;

const wordsOfRow = (row: Row): string =>
  row.fragments.map(textOf).find(text => /[\p{L}\d]/u.test(text)) ?? '';
const isBulleted = (row: Row): boolean =>
  /^[•·▪●◦-]/.test(textOf(row.fragments[0]));
const isDate = (row: Row): boolean =>
  isPeriod(wordsOfRow(row)) ||
  presentWords.includes(wordsOfRow(row).toLowerCase());
const isLabel = (row: Row): boolean =>
  wordsOfRow(row).endsWith(':') || findLabelKind(wordsOfRow(row)) !== undefined;
const isLevelWith = (row: Row, others: Row[]): boolean =>
  others.some(other => Math.abs(other.baseline - row.baseline) < 2.5);

/** In plain type "Training" or "Projects" is as likely an item of a list. */
function isHeading(row: Row): boolean {
  const words = wordsOfRow(row);
  const kind = isBulleted(row) ? undefined : findHeadingKind(words);
  const isStyled =
    row.size > 12 ||
    isUpperCase(words) ||
    row.fragments.some(({ runs }) => runs[0]?.bold);
  return (
    kind !== undefined &&
    (isStyled || !['certificates', 'projects', 'other'].includes(kind))
  );
}

/** Whether two rows or more lie within the height of the others. */
function standBeside(rows: Row[], others: Row[]): boolean {
  const top = (others[0]?.baseline ?? Infinity) - 30;
  const bottom = (others.at(-1)?.baseline ?? 0) + 30;
  return (
    rows.filter(row => row.baseline > top && row.baseline < bottom).length >= 2
  );
}

function isHeadedBy(heading: Row, next: Row | undefined): boolean {
  return (
    next !== undefined &&
    next.baseline - heading.baseline < 3.5 * heading.size &&
    !isHeading(next) &&
    !isDate(next) &&
    !isLabel(next)
  );
}

/**
 * White between two blocks of text does not make them columns: dates, labels and headings in a margin belong
 * to what stands beside them.
 */
function areColumns(left: Row[], right: Row[]): boolean {
  if (!standBeside(left, right) || !standBeside(right, left)) {
    return false;
  }
  const bareHeadings = left.filter(
    (row, index) => isHeading(row) && !isHeadedBy(row, left[index + 1]),
  );
  const captions = shareOf(
    left,
    row =>
      bareHeadings.includes(row) ||
      ((isDate(row) || isLabel(row)) && isLevelWith(row, right)),
  );
  if (right.some(row => isHeading(row) && !wordsOfRow(row).endsWith(':'))) {
    return captions < 0.6;
  }
  const isMargin =
    captions >= (left.length > 12 ? 0.25 : 0.45) ||
    bareHeadings.length > left.filter(isHeading).length / 2;
  if (
    isMargin ||
    shareOf(right, row => isDate(row) && isLevelWith(row, left)) >= 0.3
  ) {
    return false;
  }
  const [shorter, longer] =
    left.length < right.length ? [left, right] : [right, left];
  const areLists =
    shareOf(left, isBulleted) > 0.4 && shareOf(right, isBulleted) > 0.4;
  return areLists || shareOf(shorter, row => isLevelWith(row, longer)) < 0.6;
}

/** Puts fragments in reading order by cutting at the tallest gutter between columns, then within each part. */
export function readColumns(fragments: Fragment[], depth = 0): Line[] {
  const rows = groupIntoRows(fragments);
  const read = (part: Row[]): Line[] =>
    readColumns(fragmentsOf(part), depth + 1);

  for (const { x, start, end: bottom } of depth < deepestSplit
    ? findGutters(rows)
    : []) {
    // A heading on the last row belongs to the text below the columns.
    const end = rows.slice(bottom - 1, bottom).some(isHeading)
      ? bottom - 1
      : bottom;
    const band = fragmentsOf(rows.slice(start, end));
    const right = groupIntoRows(band.filter(fragment => fragment.left >= x));
    const left = groupIntoRows(band.filter(fragment => fragment.left < x));
    if (areColumns(left, right)) {
      return [
        ...read(rows.slice(0, start)),
        ...joinColumns([read(left), read(right)]),
        ...read(rows.slice(end)),
      ];
    }
  }
  return toParagraphs(rows);
}
