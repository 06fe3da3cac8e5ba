import type { Line } from '../document';
import { areColumns } from './areColumns';
import { joinColumns } from './flows';
import { findGutters, type Gutter } from './gutters';
import { toParagraphs } from './paragraphs';
import { isHeading } from './rowKinds';
import { fragmentsOf, groupIntoRows, type Fragment, type Row } from './rows';

const deepestSplit = 6;

function splitAt(
  { x, start, end }: Gutter,
  rows: Row[],
): [left: Row[], right: Row[]] {
  const band = fragmentsOf(rows.slice(start, end));
  return [
    groupIntoRows(band.filter(({ left }) => left < x)),
    groupIntoRows(band.filter(({ left }) => left >= x)),
  ];
}

/** A gutter within one section, such as a list in two columns, often runs on past the next section's heading. */
function trimToSection(gutter: Gutter, rows: Row[]): Gutter {
  const [, right] = splitAt(gutter, rows);
  const [top, bottom] = [right[0]?.baseline ?? 0, right.at(-1)?.baseline ?? 0];
  const isSidebar =
    gutter.start === 0 ||
    bottom - top > 250 ||
    right.some(
      (row, index) =>
        isHeading(row) && (right[index + 1]?.left ?? Infinity) < row.right,
    );
  const headings = rows.flatMap((row, index) =>
    index >= gutter.start &&
    index < gutter.end &&
    row.fragments.length === 1 &&
    isHeading(row)
      ? { index, isAbove: row.baseline < top }
      : [],
  );
  if (isSidebar) {
    return {
      ...gutter,
      end:
        headings.at(-1)?.index === gutter.end - 1 ? gutter.end - 1 : gutter.end,
    };
  }
  return {
    x: gutter.x,
    start:
      (headings.findLast(heading => heading.isAbove)?.index ??
        gutter.start - 1) + 1,
    end: headings.find(heading => !heading.isAbove)?.index ?? gutter.end,
  };
}

/** Puts fragments in reading order by cutting at the tallest gutter between columns, then within each part. */
export function readColumns(fragments: Fragment[], depth = 0): Line[] {
  const rows = groupIntoRows(fragments);
  const read = (part: Row[]): Line[] =>
    readColumns(fragmentsOf(part), depth + 1);

  for (const strip of depth < deepestSplit ? findGutters(rows) : []) {
    const gutter = trimToSection(strip, rows);
    const [left, right] = splitAt(gutter, rows);
    if (areColumns(left, right)) {
      return [
        ...read(rows.slice(0, gutter.start)),
        ...joinColumns([read(left), read(right)]),
        ...read(rows.slice(gutter.end)),
      ];
    }
  }
  return toParagraphs(rows);
}
