import { unescape } from 'node:querystring';
import { importLimits, maxLineLength } from '@deskhand/core';
import { fold } from '../resumes/text';
import { cleanCell, isPlaceholder, kindOfValue } from './cells';
import { refuseOver } from './fileRefusal';
import { findHeader, holdsAddress } from './header';
import { readHeading } from './headings';
import { surnameEndings, surnameOpenings } from './headingWords';
import type { Grid, SheetRow, Table } from './types';

const sampleSize = 100;

/** Matches a "Total" label followed only by numbers. The sum of a phone column would otherwise parse as a phone. */
function isTotalsRow({ cells }: SheetRow): boolean {
  const [label = '', ...values] = cells.filter(Boolean);
  return (
    /^(grand |sub)?totals?:?$/i.test(label) &&
    values.every(value => /^[1-9][\d.,]*$|^0$/.test(value))
  );
}

/** Matches a repeated header, a separator line, a totals row or a report footer. */
function isNonDataRow(row: SheetRow, header: SheetRow | undefined): boolean {
  return (
    row.cells.every((cell, column) => cell === header?.cells[column]) ||
    isTotalsRow(row) ||
    !row.cells.some(cell => /[\p{L}\p{N}]/u.test(cell)) ||
    (/^(#\s|((grand |sub)?totals?|count)[\s:]*($|\d)|(generated|exported|printed) (on|by|at)\b|page \d+ of|copyright |©|confidential information)/i.test(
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

/** Dutch lists keep "van der" in a column of its own, and Spanish ones the second surname. */
function joinSurnames({ headings, rows }: Table): void {
  const [opening = -1, ending = -1] = [surnameOpenings, surnameEndings].map(
    part => headings.findIndex(heading => part.test(fold(heading))),
  );
  const main = headings.findIndex(
    (heading, column) =>
      column !== ending && readHeading(heading)?.target === 'lastName',
  );
  const parts = [opening, main, ending].filter(column => column >= 0);
  if (main < 0 || parts.length === 1) {
    return;
  }
  for (const { cells } of rows) {
    const surname = parts
      .flatMap(column => cells[column] || [])
      .filter(part => !isPlaceholder(part))
      .join(' ');
    parts.forEach(column => cells.fill('', column, column + 1));
    cells[main] = surname;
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
      row => row.number > (header?.number ?? 0) && !isNonDataRow(row, header),
    ),
  };
  revealLinks(table, grid.links);
  joinSurnames(table);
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
