import { importLimits } from '@deskhand/core';
import { FileRefusal, refuseOver } from './fileRefusal';
import { readGrids } from './grids';
import { createRowReader } from './rowReader';
import { suggestMapping } from './suggestMapping';
import { findTable, sampleColumn } from './table';
import type { ReadRow, SheetOptions, SheetOutline, Table } from './types';

export type OpenSheet = {
  outline: SheetOutline;
  read(from: number, count: number): ReadRow[];
};

const trialRows = 200;
const exampleLength = 80;

/** The sheet whose opening rows give the most. */
function chooseSheet(tables: Table[], options: SheetOptions): number {
  const yields = tables.map(table =>
    table.rows
      .slice(0, trialRows)
      .map(createRowReader(table, suggestMapping(table, options.type), options))
      .reduce(
        (sum, row) =>
          sum + ('fields' in row ? Object.keys(row.fields).length : 0),
        Math.sign(table.rows.length),
      ),
  );
  return yields.indexOf(Math.max(...yields));
}

export async function openSheet(
  bytes: Uint8Array,
  options: SheetOptions,
): Promise<OpenSheet> {
  const grids = await readGrids(bytes, options.type);
  const tables = grids.map(findTable);
  const sheet = options.sheet ?? chooseSheet(tables, options);
  const table = tables[sheet];
  if (!table?.rows.length) {
    throw new FileRefusal('This sheet has no rows to import.');
  }
  refuseOver(importLimits.rows, table.rows.length, 'rows');
  const mapping = options.mapping ?? suggestMapping(table, options.type);
  const readRow = createRowReader(table, mapping, options);
  return {
    outline: {
      sheet,
      sheetNames: grids.map(grid => grid.name),
      mapping,
      rowCount: table.rows.length,
      columns: table.headings.map((heading, column) => ({
        heading,
        examples: [...new Set(sampleColumn(table, column))]
          .slice(0, 3)
          .map(text => text.slice(0, exampleLength).replace(/\s+/g, ' ')),
      })),
    },
    read: (from, count) => table.rows.slice(from, from + count).map(readRow),
  };
}
