import { setImmediate } from 'node:timers/promises';
import { scrubStorage } from '../../db/scrubStorage';
import type { WriteTx } from '../../db/writeTx';
import { extractUuids } from '../../extractUuids';
import type { Task, TaskContext } from '../../tasks/task';

const batchSize = 500;

/** Notes which rows this write removed, so that the scrub finds their traces even after a crash. */
export async function leaveForScrub(tx: WriteTx): Promise<void> {
  const removed = new Set<string>();
  for (const [table, ids] of tx.touched) {
    // Some rows are keyed by their text, such as a skill, which must not be kept here.
    for (const id of extractUuids([...ids].join())) {
      if (!(await tx.find(table, id)) && !(await tx.find('forgottenIds', id))) {
        removed.add(id);
      }
    }
  }
  for (const id of removed) {
    await tx.insert('forgottenIds', { id });
  }
}

/** The key stays taken, so a create that is sent again is refused instead of bringing the person back. */
async function blankReceipts(
  { db, write }: TaskContext,
  forgotten: Set<string>,
): Promise<void> {
  let after: string | undefined = '';
  while (after !== undefined) {
    const receipts = await db
      .selectFrom('receipts')
      .selectAll()
      .where('id', '>', after)
      .orderBy('id')
      .limit(batchSize)
      .execute();
    const telling = receipts.filter(({ answer }) =>
      extractUuids(answer).some(id => forgotten.has(id)),
    );
    if (telling.length > 0) {
      await write(async tx => {
        for (const receipt of telling) {
          await tx.update('receipts', receipt, { answer: '', requestHash: '' });
        }
      });
    }
    after = receipts.at(-1)?.id;
    await setImmediate();
  }
}

/** Clears what forgotten rows left in receipts, the search index and the database's own files. */
export async function scrubTraces(context: TaskContext): Promise<void> {
  const { db, write } = context;
  const ids = (await db.list('forgottenIds')).map(({ id }) => id);
  if (ids.length === 0) {
    return;
  }
  await blankReceipts(context, new Set(ids));
  await scrubStorage(db);
  while (ids.length > 0) {
    await write(async tx => {
      for (const id of ids.splice(-batchSize)) {
        await tx.remove('forgottenIds', id);
      }
    });
    await setImmediate();
  }
}

export const scrub: Task<object> = {
  kind: 'scrub',
  slots: 1,
  run: scrubTraces,
};
