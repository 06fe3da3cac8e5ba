import type { SheetType } from '@deskhand/core';
import { ensureString } from 'ensure-string';
import Papa from 'papaparse';
import { listEntries, unpackEntry } from './archive';
import { FileRefusal } from './fileRefusal';
import { isHeaderLine, withoutTitle } from './header';
import type { Grid } from './types';
import { readWorkbook } from './workbook';

/** All that a spreadsheet can hold, so nothing real lies beyond it. */
const mostLines = 2 ** 20;

const mostStrayNulls = 8;

/** Some trackers give a web page the ending .xls. */
const otherFormats =
  /^\s*(%PDF-|BEGIN:VCARD|\{\\rtf|<(\?xml|!doctype|html|head|meta|table))/i;

const notASheet =
  "This isn't a CSV or XLSX file. Save it as one of those, without a password.";

function splitText(text: string): string[][] {
  // Titles and empty lines spoil Papa's guess, but rows are numbered with them.
  const { delimiter } = Papa.parse(withoutTitle(text), {
    preview: 1,
    skipEmptyLines: 'greedy',
    fastMode: false,
  }).meta;
  const { data, errors, meta } = Papa.parse<string[]>(text, {
    delimiter,
    preview: mostLines + 2,
    fastMode: false,
  });
  if (meta.truncated) {
    throw new FileRefusal('This file has too many rows. Split it up.');
  }
  const [error] = errors;
  if (error) {
    throw new FileRefusal(
      `Row ${(error.row ?? 0) + 1} has a stray quotation mark ("), so it isn't clear where its cells end. Remove it and choose the file again.`,
    );
  }
  return data;
}

/** Excel opens a CSV file from another country with each line in one cell, and saves it that way. */
function splitLoneColumn(grid: Grid): Grid {
  if (grid.rows.some(cells => cells.findLastIndex(Boolean) > 0)) {
    return grid;
  }
  const lines = grid.rows.map(([line = '']) => line);
  const header = lines.find(Boolean) ?? '';
  return /[,;\t]/.test(header) && isHeaderLine(header)
    ? { ...grid, rows: splitText(lines.join('\n')) }
    : grid;
}

function readText(bytes: Uint8Array): Grid {
  // Papa takes one kind of line ending for the whole file, and lists pasted together have several.
  const text = ensureString(bytes).replace(/\r\n?/g, '\n');
  const opening = text.slice(0, 1024);
  if (
    opening.split('\0').length > mostStrayNulls ||
    otherFormats.test(opening)
  ) {
    throw new FileRefusal(notASheet);
  }
  return splitLoneColumn({ name: '', rows: splitText(text), links: new Map() });
}

/** The sheets of a text file, a workbook, or the archive of an agency. */
export async function readGrids(
  bytes: Uint8Array,
  type: SheetType,
): Promise<Grid[]> {
  if (!Buffer.from('PK\x03\x04').equals(bytes.subarray(0, 4))) {
    return [readText(bytes)];
  }
  if (listEntries(bytes).some(({ name }) => name === 'xl/workbook.xml')) {
    return (await readWorkbook(bytes)).map(splitLoneColumn);
  }
  const exported = unpackEntry(bytes, `${type}.csv`);
  if (!exported) {
    throw new FileRefusal(notASheet);
  }
  return [readText(exported)];
}
