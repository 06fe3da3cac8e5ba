import type { Line } from '../document';
import { findHeadingKind } from '../phrases/headings';
import { findLabelKind } from '../phrases/labels';
import { withCells } from './buildLine';
import { joinColumns } from './flows';

/** The lines of each cell. */
type TableRow = Line[][];

const isCaption = ([line, ...more]: Line[]): boolean =>
  line !== undefined &&
  more.length === 0 &&
  Boolean(findHeadingKind(line.text) ?? findLabelKind(line.text));

/** Single lines side by side are one line; longer cells are columns. */
function layOutRow(row: TableRow): Line[] {
  const filled = row.filter(cell => cell.length > 0);
  const [first, second, ...rest] = filled.flat();
  if (!first || !second) {
    return filled.flat();
  }
  if (filled.every(cell => cell.length === 1)) {
    return [
      withCells(
        first,
        filled.flat().flatMap(line => line.cells),
      ),
    ];
  }
  if (isCaption(filled[0] ?? [])) {
    return [withCells(first, [...first.cells, ...second.cells]), ...rest];
  }
  return joinColumns(filled).map((line, index) =>
    index === 0 ? { ...line, spaceAbove: true } : line,
  );
}

const isRowOfHeadings = (row: TableRow): boolean =>
  row.flat().length > 1 &&
  row.every(cell => cell.length <= 1) &&
  row.flat().every(line => findHeadingKind(line.text));

/** Reads a Word table, whether it holds data or only arranges the page. */
export function layOutTable(rows: TableRow[]): Line[] {
  const headsNextRow = rows.map(
    (row, index) =>
      isRowOfHeadings(row) &&
      rows[index + 1]?.length === row.length &&
      !isRowOfHeadings(rows[index + 1] ?? []),
  );
  return rows.flatMap((row, index) => {
    const headings = headsNextRow[index - 1] ? rows[index - 1] : undefined;
    return headsNextRow[index]
      ? []
      : layOutRow(
          row.map((cell, column) => [...(headings?.[column] ?? []), ...cell]),
        );
  });
}
