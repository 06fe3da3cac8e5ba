import type { Run } from '../document';

/** Words that stand close together on a page. Positions are in points, with y growing downwards. */
export type Fragment = {
  runs: Run[];
  left: number;
  right: number;
  baseline: number;
  size: number;
};

/** The fragments at one height, from left to right. */
export type Row = Omit<Fragment, 'runs'> & { fragments: Fragment[] };

export function groupIntoRows(fragments: Fragment[]): Row[] {
  const rows: Row[] = [];
  for (const fragment of fragments.toSorted(
    (one, other) => one.baseline - other.baseline,
  )) {
    const { left, right, baseline, size } = fragment;
    const row = rows.at(-1);
    // A large heading in the margin lines up with the top of its text, and so sits lower.
    const isInMargin = row && right < row.left && size < 2 * row.size;
    if (
      row &&
      baseline - row.baseline <
        0.5 * (isInMargin ? size : Math.min(size, row.size))
    ) {
      row.fragments.push(fragment);
      row.left = Math.min(row.left, left);
      row.right = Math.max(row.right, right);
      row.size = Math.max(row.size, size);
    } else {
      rows.push({ fragments: [fragment], left, right, baseline, size });
    }
  }
  rows.forEach(row =>
    row.fragments.sort((one, other) => one.left - other.left),
  );
  return rows;
}

export function textOf(fragment: Fragment | undefined): string {
  return (
    fragment?.runs
      .map(run => run.text)
      .join('')
      .trim() ?? ''
  );
}

export function fragmentsOf(rows: Row[]): Fragment[] {
  return rows.flatMap(row => row.fragments);
}

export function extentOf(rows: Row[]): { left: number; right: number } {
  return {
    left: rows.reduce((least, row) => Math.min(least, row.left), Infinity),
    right: rows.reduce((most, row) => Math.max(most, row.right), -Infinity),
  };
}
