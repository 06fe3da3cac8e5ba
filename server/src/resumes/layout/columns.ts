import type { Line } from '../document';
import { shareOf } from '../lists';
import { findHeadingKind } from '../phrases/headings';
import { findLabelKind } from '../phrases/labels';
import { isPeriod } from '../phrases/periods';
import { isUpperCase } from '../text';
import { presentWords } from '../words/calendar';
import { joinColumns } from './flows';
import { findGutters } from './gutters';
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
  wordsOfRow(row).endsWith(':') ||
  (findLabelKind(wordsOfRow(row)) ?? 'link') !== 'link';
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

/** The rows that have one of the others at about their height. */
function findBeside(rows: Row[], others: Row[]): Row[] {
  return rows.filter(row =>
    others.some(
      other =>
        Math.abs(other.baseline - row.baseline) <
        1.5 * Math.max(row.size, other.size),
    ),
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

/** Labels one under another have their values beside them, not below. */
function isRunOfLabels(left: Row[], right: Row[]): boolean {
  const labels = left.map(
    row =>
      isLabel(row) && row.fragments.length === 1 && isLevelWith(row, right),
  );
  return labels.some(
    (_, index) => labels[index] && labels[index + 1] && labels[index + 2],
  );
}

/**
 * White between two blocks of text does not make them columns: dates, labels and headings in a margin belong
 * to what stands beside them.
 */
function areColumns(left: Row[], right: Row[]): boolean {
  const [leftBeside, rightBeside] = [
    findBeside(left, right),
    findBeside(right, left),
  ];
  if (leftBeside.length < 2 || rightBeside.length < 2) {
    return false;
  }
  const bareHeadings = left.filter(
    (row, index) => isHeading(row) && !isHeadedBy(row, left[index + 1]),
  );
  const captions = shareOf(
    left,
    row =>
      bareHeadings.includes(row) ||
      isDate(row) ||
      (isLabel(row) && isLevelWith(row, right)),
  );
  const rightHeadings = right.filter(
    row => isHeading(row) && !wordsOfRow(row).endsWith(':'),
  );
  if (rightHeadings.length > 0) {
    return captions < 0.6 && !isRunOfLabels(left, right);
  }
  const isMargin =
    captions >= 0.45 ||
    isRunOfLabels(left, right) ||
    bareHeadings.length > left.filter(isHeading).length / 2;
  if (
    isMargin ||
    shareOf(rightBeside, row => isDate(row) && isLevelWith(row, left)) >= 0.3
  ) {
    return false;
  }
  const [shorter, longer] =
    leftBeside.length < rightBeside.length
      ? [leftBeside, right]
      : [rightBeside, left];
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
