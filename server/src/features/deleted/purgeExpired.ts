import { setImmediate } from 'node:timers/promises';
import type { RecordType } from '@deskhand/core';
import type { TaskContext } from '../../tasks/task';
import { restoreCutoff } from '../records/deletions';
import { tableOf } from '../records/lookup';
import { purgeRecords } from './purgeRecords';
import { scrubTraces } from './scrub';

const batchSize = 20;

// A client's contacts and jobs were deleted no later than it was, so they are gone by its turn.
const purgeOrder: RecordType[] = ['candidate', 'contact', 'job', 'client'];

/** Returns true if more expired records may remain. */
function purgeBatch(
  { write }: TaskContext,
  type: RecordType,
  cutoff: string,
): Promise<boolean> {
  return write(async tx => {
    const expired = await tx
      .selectFrom(tableOf(type))
      .select('id')
      .where('deletedAt', '<=', cutoff)
      .limit(batchSize)
      .execute();
    await purgeRecords(
      tx,
      type,
      expired.map(({ id }) => id),
    );
    return expired.length === batchSize;
  });
}

/** Purges records past the restore period, in short transactions that do not block other writes. */
export async function purgeDeletedRecords(context: TaskContext): Promise<void> {
  const cutoff = restoreCutoff(context.services.clock.now());
  for (const type of purgeOrder) {
    while (await purgeBatch(context, type, cutoff)) {
      await setImmediate();
    }
  }
  await scrubTraces(context);
}
