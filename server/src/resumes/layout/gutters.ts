import { isHeading } from './rowKinds';
import { extentOf, type Row } from './rows';

/** A strip of white just left of `x`, running from row `start` up to row `end`. */
export type Gutter = { x: number; start: number; end: number };

const clearance = 2;
const narrowestColumn = 45;
const mostEdgesTried = 16;

/** The x positions at which most fragments start. */
function findLeftEdges(rows: Row[]): number[] {
  const margin = extentOf(rows).left;
  const counts = new Map<number, number>();
  for (const { left } of rows.flatMap(row => row.fragments)) {
    if (left > margin + narrowestColumn) {
      const edge = Math.floor(left / 3) * 3 - 2;
      counts.set(edge, (counts.get(edge) ?? 0) + 1);
    }
  }
  return [...counts]
    .sort(([, one], [, other]) => other - one)
    .slice(0, mostEdgesTried)
    .map(([edge]) => edge);
}

/** A heading alone in the middle, lined up with nothing else, spans the whole width. */
function findCentredHeadings(rows: Row[]): boolean[] {
  const extent = extentOf(rows);
  const middle = (extent.left + extent.right) / 2;
  const isLinedUp = (heading: Row, side: 'left' | 'right'): boolean =>
    rows.filter(row =>
      row.fragments.some(
        fragment => Math.abs(fragment[side] - heading[side]) < 0.5,
      ),
    ).length > 2;
  return rows.map(
    (row, index) =>
      row.fragments.length === 1 &&
      Math.abs((row.left + row.right) / 2 - middle) < 60 &&
      row.left > (rows[index + 1]?.left ?? 0) + narrowestColumn &&
      isHeading(row) &&
      !isLinedUp(row, 'left') &&
      !isLinedUp(row, 'right'),
  );
}

/** Every strip that no text crosses for three rows or more, the tallest first. */
export function findGutters(rows: Row[]): Gutter[] {
  const gutters: Gutter[] = [];
  const isCentredHeading = findCentredHeadings(rows);
  for (const x of findLeftEdges(rows)) {
    let start = 0;
    for (let end = 0; end <= rows.length; end++) {
      const isBlocked =
        rows[end]?.fragments.some(
          ({ left, right }) => left < x && right > x - clearance,
        ) ?? true;
      if (isBlocked || isCentredHeading[end]) {
        if (end - start >= 3) {
          gutters.push({ x, start, end });
        }
        start = end + 1;
      }
    }
  }
  return gutters.sort(
    (one, other) =>
      other.end - other.start - (one.end - one.start) || one.x - other.x,
  );
}
