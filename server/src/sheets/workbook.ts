import readXlsxFile from 'read-excel-file/node';
import type { Grid } from './types';
import { readWorkbookLinks } from './workbookLinks';

function asText(cell: unknown): string {
  return cell instanceof Date
    ? (cell.toJSON() ?? '').replace('T00:00:00.000Z', '')
    : String(cell ?? '');
}

/** A workbook holds 13.52 as 13.520000000000001. Anything else keeps every digit, since it may be a phone. */
const asShown = (digits: string): string =>
  /\.\d{9,}$/.test(digits)
    ? String(Number(Number(digits).toPrecision(15)))
    : digits;

export async function readWorkbook(bytes: Uint8Array): Promise<Grid[]> {
  const links = readWorkbookLinks(bytes);
  const sheets = await readXlsxFile(Buffer.from(bytes), {
    parseNumber: asShown,
  });
  // A tab that is only a chart has no data.
  return sheets.map(({ sheet: name, data = [] }) => ({
    name,
    rows: data.map(row => row.map(asText)),
    links: links.get(name) ?? new Map(),
  }));
}
