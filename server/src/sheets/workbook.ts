import readXlsxFile from 'read-excel-file/node';
import type { Grid } from './types';
import { readWorkbookLinks } from './workbookLinks';

function asText(cell: unknown): string {
  return cell instanceof Date
    ? (cell.toJSON() ?? '').replace('T00:00:00.000Z', '')
    : String(cell ?? '');
}

export async function readWorkbook(bytes: Uint8Array): Promise<Grid[]> {
  const links = readWorkbookLinks(bytes);
  const sheets = await readXlsxFile(Buffer.from(bytes), {
    // Keeps every digit of a phone number.
    parseNumber: digits => digits,
  });
  return sheets.map(({ sheet: name, data }) => ({
    name,
    rows: data.map(row => row.map(asText)),
    links: links.get(name) ?? new Map(),
  }));
}
