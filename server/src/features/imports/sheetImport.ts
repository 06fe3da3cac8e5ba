import { findMappingGap } from '@deskhand/core';
import type { ImportRow } from '../../db/tables/imports';
import { invalid } from '../../errors';
import type { TaskContext } from '../../tasks/task';
import { saveInBatches } from './batches';
import { readClientIds } from './matching';
import { rejectRow } from './rejectedRows';
import { saveRow } from './savingRows';
import { withSheet } from './sheet';

export function importSheet(
  context: TaskContext,
  run: ImportRow,
): Promise<void> {
  return withSheet(context, run, async ({ type, outline, pages }) => {
    const { sheet, mapping, columns, rowCount: total } = outline;
    const gap = findMappingGap(type, mapping);
    if (gap) {
      throw invalid('mapping', gap);
    }
    const { duplicates = 'fill' } = run.choices;
    await context.write(tx =>
      tx.update('imports', run, {
        total,
        choices: { sheet, mapping, duplicates },
        headings: columns.map(column => column.heading),
      }),
    );
    const rules = { duplicates, clientIds: await readClientIds(context.db) };
    await saveInBatches(
      context,
      run,
      pages(run.processed, total),
      (batch, row) =>
        'reason' in row
          ? rejectRow(batch.tx, run.id, row)
          : saveRow[type](batch, row, rules),
    );
  });
}
