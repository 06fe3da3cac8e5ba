import { setImmediate } from 'node:timers/promises';
import type { RecordType } from '@deskhand/core';
import type { TaskContext } from '../../tasks/task';
import { restoreCutoff } from '../records/deletions';
import { tableOf } from '../records/lookup';
import { forgetRecords } from './forget';
import { scrubTraces } from './scrub';

const batchSize = 20;

// A client's contacts and jobs were deleted no later than it was, so they are gone by its turn.
const purgeOrder: RecordType[] = ['candidate', 'contact', 'job', 'client'];

/** Says whether there may be more. */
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
    await forgetRecords(
      tx,
      type,
      expired.map(({ id }) => id),
    );
    return expired.length === batchSize;
  });
}

/** Forgets whatever can no longer be restored, in short writes that others can go between. */
export async function purgeDeletedRecords(context: TaskContext): Promise<void> {
  const cutoff = restoreCutoff(context.services.clock.now());
  for (const type of purgeOrder) {
    while (await purgeBatch(context, type, cutoff)) {
      await setImmediate();
    }
  }
  await scrubTraces(context);
}
