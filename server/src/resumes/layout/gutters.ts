import type { Row } from './rows';

/** A strip of white just left of `x`, running from row `start` up to row `end`. */
export type Gutter = { x: number; start: number; end: number };

const clearance = 2;
const narrowestColumn = 45;
const mostEdgesTried = 16;

/** The x positions at which most fragments start. */
function findLeftEdges(rows: Row[]): number[] {
  const margin = rows.reduce(
    (least, row) => Math.min(least, row.left),
    Infinity,
  );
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

/** Every strip that no text crosses for three rows or more, the tallest first. */
export function findGutters(rows: Row[]): Gutter[] {
  const gutters: Gutter[] = [];
  for (const x of findLeftEdges(rows)) {
    let start = 0;
    for (let end = 0; end <= rows.length; end++) {
      const isBlocked =
        rows[end]?.fragments.some(
          ({ left, right }) => left < x && right > x - clearance,
        ) ?? true;
      if (isBlocked) {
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
