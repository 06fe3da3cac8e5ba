import { Readable } from 'node:stream';

export const csvMime = 'text/csv; charset=utf-8';

/** Text that already has an apostrophe there gets one more, since importing takes one away. */
const formulaStart = /^('*[=+\-@]|[\t\r])/;

async function* csvChunks(
  headings: string[],
  pages: AsyncIterable<string[][]>,
): AsyncGenerator<Buffer> {
  const { default: Papa } = await import('papaparse');
  const lines = (rows: string[][]): string =>
    `${Papa.unparse(rows, {
      escapeFormulae: formulaStart,
      // Where Excel divides at semicolons, what follows one would start a cell.
      quotes: (cell: string) => /[;\t]/.test(cell),
    })}\r\n`;
  // Without the byte order mark, Excel garbles accents.
  yield Buffer.from(`\ufeff${lines([headings])}`);
  for await (const rows of pages) {
    if (rows.length > 0) {
      yield Buffer.from(lines(rows));
    }
  }
}

/** A CSV file in which no cell runs as a formula, written as fast as it is read. */
export function csvStream(
  headings: string[],
  pages: AsyncIterable<string[][]>,
): Readable {
  return Readable.from(csvChunks(headings, pages), { objectMode: false });
}
