import type { SheetType } from '@deskhand/core';
import { ensureString } from 'ensure-string';
import Papa from 'papaparse';
import { listEntries, unpackEntry } from './archive';
import { FileRefusal } from './fileRefusal';
import type { Grid } from './types';
import { readWorkbook } from './workbook';

/** All that a spreadsheet can hold, so nothing real lies beyond it. */
const mostLines = 2 ** 20;

const notASheet =
  "This isn't a CSV or XLSX file. Save it as one of those, without a password.";

function readText(bytes: Uint8Array): Grid {
  const text = ensureString(bytes);
  if (text.slice(0, 1024).includes('\0') || text.startsWith('%PDF-')) {
    throw new FileRefusal(notASheet);
  }
  // Papa guesses well only without empty lines, but rows are numbered with them.
  const { delimiter } = Papa.parse(text, {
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
  return { name: '', rows: data, links: new Map() };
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
    return readWorkbook(bytes);
  }
  const exported = unpackEntry(bytes, `${type}.csv`);
  if (!exported) {
    throw new FileRefusal(notASheet);
  }
  return [readText(exported)];
}
