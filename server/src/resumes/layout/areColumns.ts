import { shareOf } from '../lists';
import { isHeading, kindOfRow } from './rowKinds';
import type { Row } from './rows';

const isDate = (row: Row): boolean => kindOfRow(row) === 'date';
const isLevelWith = (row: Row, others: Row[]): boolean =>
  others.some(other => Math.abs(other.baseline - row.baseline) < 2.5);
const isLabelFor = (row: Row, others: Row[]): boolean =>
  kindOfRow(row) === 'label' &&
  row.fragments.length === 1 &&
  isLevelWith(row, others);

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

/** Whether a heading has text of its own under it. A centred one above right-aligned dates has not. */
function headsText(heading: Row, next: Row | undefined): boolean {
  return (
    next !== undefined &&
    next.baseline - heading.baseline < 4 * heading.size &&
    next.left < heading.right
  );
}

/**
 * White between two blocks of text does not make them columns: dates, labels and headings in a margin belong
 * to what stands beside them.
 */
export function areColumns(left: Row[], right: Row[]): boolean {
  const leftBeside = findBeside(left, right);
  const rightBeside = findBeside(right, left).filter(
    row => kindOfRow(row) !== 'ornament',
  );
  if (leftBeside.length < 2 || rightBeside.length < 2) {
    return false;
  }
  const labels = left.map(row => isLabelFor(row, right));
  if (
    labels.some(
      (isLabel, index) => isLabel && labels[index + 1] && labels[index + 2],
    )
  ) {
    return false;
  }
  const bareHeadings = left.filter((row, index) => {
    const next = left[index + 1];
    return (
      isHeading(row) &&
      (!next ||
        !headsText(row, next) ||
        isHeading(next) ||
        isDate(next) ||
        labels[index + 1])
    );
  });
  const captions =
    (bareHeadings.length +
      left.filter(isDate).length +
      labels.filter(Boolean).length) /
    left.length;
  if (
    right.some(
      (row, index) => isHeading(row) && headsText(row, right[index + 1]),
    )
  ) {
    return captions < 0.6;
  }
  const hasLeftMargin =
    captions >= 0.45 || bareHeadings.length > left.filter(isHeading).length / 2;
  if (
    hasLeftMargin ||
    shareOf(rightBeside, row => isDate(row) && isLevelWith(row, left)) >= 0.3
  ) {
    return false;
  }
  const areLists = [left, right].every(
    rows => shareOf(rows, row => kindOfRow(row) === 'bullet') > 0.4,
  );
  const [shorter, longer] =
    leftBeside.length < rightBeside.length
      ? [leftBeside, right]
      : [rightBeside, left];
  return areLists || shareOf(shorter, row => isLevelWith(row, longer)) < 0.6;
}
