import { unescape } from 'node:querystring';
import { importLimits, maxLineLength } from '@deskhand/core';
import { cleanCell, kindOfValue } from './cells';
import { refuseOver } from './fileRefusal';
import { readHeading } from './headings';
import type { Grid, SheetRow, Table } from './types';

const rowsAboveHeader = 50;
const sampleSize = 100;

const countFilled = (cells: string[]): number => cells.filter(Boolean).length;

const holdsAddress = ({ cells }: SheetRow): boolean => cells.some(kindOfValue);

function countKnownHeadings(row: SheetRow): number {
  const targets = row.cells.flatMap(cell => readHeading(cell)?.target ?? []);
  return holdsAddress(row) ? 0 : new Set(targets).size;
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

/** A header repeated on each printed page, a line of totals, or a remark on the file. */
function isFurniture(row: SheetRow, header: SheetRow | undefined): boolean {
  return (
    row.cells.every((cell, column) => cell === header?.cells[column]) ||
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
