import type { Line } from '../document';
import { median } from '../lists';
import { buildLine, withCells } from './buildLine';
import { extentOf, textOf, type Row } from './rows';
import { findJoiner, type Joiner, type PlacedLine } from './wrapping';

function place(row: Row): PlacedLine[] {
  const line = buildLine(
    row.fragments.flatMap(({ runs }, index) =>
      runs.map((run, position) =>
        index > 0 && position === 0 ? { ...run, text: `\t${run.text}` } : run,
      ),
    ),
  );
  return line ? [{ line, row }] : [];
}

function append(
  paragraph: Line,
  joiner: Joiner,
  text: string,
  cellIndex = paragraph.cells.length - 1,
): Line {
  const join = (start: string): string =>
    (joiner === 'syllable' ? start.slice(0, -1) : start + joiner) + text;
  return withCells(
    paragraph,
    paragraph.cells.map((cell, index) =>
      index === cellIndex ? { ...cell, text: join(cell.text) } : cell,
    ),
  );
}

/** In a dated table row, what overflows a cell is set under that cell. */
function appendToCells(
  start: PlacedLine,
  { line, row }: PlacedLine,
): Line | undefined {
  const columns = start.row.fragments;
  const isTableRow =
    columns.length >= 3 &&
    columns.length === start.line.cells.length &&
    /\b(?:19|20)\d\d\b/.test(start.line.text) &&
    !/[@:]/.test(start.line.text);
  const isUnfinished =
    row.fragments.length < columns.length ||
    /[-–]\t|[-–]$/.test(start.line.text);
  if (!isTableRow || !isUnfinished || line.spaceAbove || line.bullet) {
    return undefined;
  }
  let joined = start.line;
  for (const fragment of row.fragments) {
    const index = columns.findIndex(
      column =>
        Math.abs(column.left - fragment.left) < 2 ||
        Math.abs(column.left + column.right - fragment.left - fragment.right) <
          4,
    );
    const column = columns[index];
    const limit = columns[index + 1]?.left ?? Infinity;
    const wouldHaveFitted =
      column &&
      limit < Infinity &&
      column.right + fragment.right - fragment.left + 2 * row.size < limit;
    if (
      !column ||
      wouldHaveFitted ||
      fragment.right > limit ||
      column.runs[0]?.bold !== fragment.runs[0]?.bold
    ) {
      return undefined;
    }
    joined = append(joined, ' ', textOf(fragment), index);
  }
  return joined;
}

/** Turns one column's rows into lines, rejoining the text that the column's width wrapped. */
export function toParagraphs(rows: Row[]): Line[] {
  const placed = rows.flatMap(place);
  const column = extentOf(rows);
  const leadings = placed.map(
    ({ row }, index) =>
      (row.baseline - (placed[index - 1]?.row.baseline ?? -Infinity)) /
      row.size,
  );
  const usualLeading = Math.min(median(leadings), 1.6);
  const paragraphs: PlacedLine[] = [];

  placed.forEach((below, index) => {
    below.line.spaceAbove = (leadings[index] ?? 0) > usualLeading * 1.25;
    const above = placed[index - 1];
    const start = paragraphs.at(-1);
    if (above && start) {
      const isJustified =
        placed
          .slice(Math.max(0, index - 10), index + 10)
          .filter(({ row }) => Math.abs(row.right - above.row.right) < 1)
          .length > 2;
      const joiner = findJoiner({
        paragraph: start.line,
        above,
        below,
        following: placed[index + 1]?.line,
        column,
        isJustified,
      });
      const joined =
        appendToCells(start, below) ??
        (joiner !== null && append(start.line, joiner, below.line.text));
      if (joined) {
        start.line = joined;
        return;
      }
    }
    paragraphs.push({ ...below });
  });
  return paragraphs.map(({ line }) => line);
}
