import { setImmediate as nextTurn } from 'node:timers/promises';
import { isClosing } from '../../db/isClosing';
import { mergeSearchIndex } from '../../db/search/indexWriter';
import type { ImportedRecord, ImportRow } from '../../db/tables/imports';
import type { WriteTx } from '../../db/writeTx';
import type { TaskContext } from '../../tasks/task';
import { getImport } from './service';

export type Outcome =
  'created' | 'updated' | 'skipped' | 'rejected' | 'waiting';

/** One transaction of an import, and what Undo will need to know of it. */
export type Batch = {
  tx: WriteTx;
  records: ImportedRecord[];
  waitingFileIds: string[];
};

export type Save<Item> = (batch: Batch, item: Item) => Promise<Outcome>;

/** How long an import keeps everybody else's requests waiting at a time. */
const batchMs = 15;

/** Progress commits with the records, so a restart goes on from exactly there. */
async function saveBatch<Item>(
  tx: WriteTx,
  before: ImportRow,
  queue: Item[],
  save: Save<Item>,
): Promise<ImportRow> {
  const {
    id: importId,
    processed,
    created,
    updated,
    skipped,
    rejected,
    waiting,
  } = before;
  const counts = { processed, created, updated, skipped, rejected, waiting };
  const saved: Omit<Batch, 'tx'> = { records: [], waitingFileIds: [] };
  const batch = { tx, ...saved };
  const deadline = performance.now() + batchMs;
  do {
    counts[await save(batch, queue.shift() as Item)] += 1;
    counts.processed += 1;
  } while (queue.length > 0 && performance.now() < deadline);
  await mergeSearchIndex(tx);
  await tx.insert('importBatches', {
    ...saved,
    id: `${importId}:${String(processed).padStart(7, '0')}`,
    importId,
    savedAt: tx.now,
  });
  return tx.update('imports', before, counts);
}

/** Breaks off when the server is stopping, or the import has been undone or taken over by another process. */
export async function saveInBatches<Item>(
  { db, write }: TaskContext,
  run: ImportRow,
  pages: AsyncIterable<Item[]>,
  save: Save<Item>,
): Promise<void> {
  let { processed } = run;
  for await (const queue of pages) {
    while (queue.length > 0) {
      const after = await write(async tx => {
        const now = await getImport(tx, run.id);
        const isOurs = now.status === 'running' && now.processed === processed;
        return isOurs ? saveBatch(tx, now, queue, save) : undefined;
      }, run.memberId);
      if (!after || isClosing(db)) {
        return;
      }
      processed = after.processed;
      await nextTurn();
    }
  }
}
