import { unescape } from 'node:querystring';
import { importLimits, maxLineLength } from '@deskhand/core';
import { cleanCell, kindOfValue } from './cells';
import { refuseOver } from './fileRefusal';
import { readHeading } from './headings';
import type { Grid, SheetRow, Table } from './types';

const rowsAboveHeader = 50;
const openingLength = 100_000;
const sampleSize = 100;

const countFilled = (cells: string[]): number => cells.filter(Boolean).length;

const holdsAddress = ({ cells }: Pick<SheetRow, 'cells'>): boolean =>
  cells.some(kindOfValue);

function countKnownHeadings(row: Pick<SheetRow, 'cells'>): number {
  return holdsAddress(row) ? 0 : new Set(row.cells.filter(readHeading)).size;
}

/** The row with the most headings that we know; in another language, the fullest row above the first person. */
function findHeader(rows: SheetRow[]): SheetRow | undefined {
  const opening = rows.slice(0, rowsAboveHeader);
  const known = opening.map(countKnownHeadings);
  const most = Math.max(...known);
  if (most > 1) {
    return opening[known.indexOf(most)];
  }
  const widest = Math.max(...opening.map(row => countFilled(row.cells)));
  const wide = opening.filter(row => countFilled(row.cells) > widest / 2);
  if (widest === 1) {
    return wide.find(countKnownHeadings);
  }
  return wide[0] && holdsAddress(wide[0]) ? undefined : wide[0];
}

/** The opening of a text file, from its headings on. */
export function withoutTitle(text: string): string {
  const lines = text.slice(0, openingLength).split('\n', rowsAboveHeader);
  const header = lines.findIndex(
    line => countKnownHeadings({ cells: line.split(/[^\p{L} -]+/u) }) > 1,
  );
  return lines.slice(Math.max(header, 0)).join('\n');
}

/** A header repeated on each printed page, a rule, a line of totals, or a remark on the file. */
function isFurniture(row: SheetRow, header: SheetRow | undefined): boolean {
  return (
    row.cells.every((cell, column) => cell === header?.cells[column]) ||
    !row.cells.some(cell => /[\p{L}\p{N}]/u.test(cell)) ||
    (/^(#\s|((grand |sub)?totals?|count)[\s:]*($|\d)|(generated|exported|printed) (on|by|at)\b)/i.test(
      row.cells.find(Boolean) ?? '',
    ) &&
      !holdsAddress(row))
  );
}

const addressIn = (link: string): string =>
  /^(mailto|tel):/i.test(link)
    ? unescape(link.replace(/^\w+:|\?.*/g, ''))
    : link;

/** A link stands in for words such as "Email her". Behind a name or other data, it gets a column of its own. */
function revealLinks({ headings, rows }: Table, links: Grid['links']): void {
  for (const [column, byRow] of links) {
    const heading = headings[column];
    const hiding = rows.filter(
      row => byRow.has(row.number - 1) && !kindOfValue(row.cells[column] ?? ''),
    );
    if (heading === undefined || hiding.length === 0) {
      continue;
    }
    const isForAddresses = ['email', 'phone', 'links', 'website'].includes(
      readHeading(heading)?.target ?? '',
    );
    const into = isForAddresses
      ? column
      : headings.push(`Linked from ${heading}`) - 1;
    for (const row of hiding) {
      row.cells[into] = addressIn(byRow.get(row.number - 1) ?? '');
    }
  }
}

/** The headings and the rows of data, without titles or empty rows. */
export function findTable(grid: Grid): Table {
  const filled: SheetRow[] = [];
  let width = 0;
  grid.rows.forEach((typed, index) => {
    const cells = typed.map(cleanCell);
    cells.length = cells.findLastIndex(Boolean) + 1;
    if (cells.length > 0) {
      filled.push({ number: index + 1, cells });
      width = Math.max(width, cells.length);
    }
  });
  refuseOver(importLimits.columns, width, 'columns');
  const header = findHeader(filled);
  const table = {
    headings: Array.from(
      { length: width },
      (_, column) =>
        header?.cells[column]?.slice(0, maxLineLength).replace(/\s+/g, ' ') ||
        `Column ${column + 1}`,
    ),
    // In a workbook, a cell cannot slip into the wrong column.
    mostCells:
      header && !grid.name
        ? (grid.rows[header.number - 1]?.length ?? 0)
        : Infinity,
    rows: filled.filter(
      row => row.number > (header?.number ?? 0) && !isFurniture(row, header),
    ),
  };
  revealLinks(table, grid.links);
  return table;
}

/** A column's first values, leaving out blanks. */
export function sampleColumn({ rows }: Table, column: number): string[] {
  const values: string[] = [];
  for (const { cells } of rows) {
    const value = cells[column];
    if (value && values.push(value) === sampleSize) {
      break;
    }
  }
  return values;
}
