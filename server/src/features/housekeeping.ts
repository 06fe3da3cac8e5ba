import { dayMs } from '../clock';
import { pruneJournal } from '../db/prune';
import type { WriteTx } from '../db/writeTx';
import { scheduleTask, type Task } from '../tasks/task';
import { purgeDeletedRecords } from './deleted/purgeExpired';
import { expireMerges } from './duplicates/purge';
import { sweepUploads } from './files/sweep';

/** Each agency has one of these, for as long as it exists. */
export const housekeeping: Task<object> = {
  kind: 'housekeeping',
  slots: 1,
  async run(context) {
    await context.write(expireMerges);
    await context.write(sweepUploads);
    await purgeDeletedRecords(context);
    await context.write(pruneJournal);
    return { againInMs: dayMs };
  },
};

export function scheduleHousekeeping(tx: WriteTx): Promise<void> {
  return scheduleTask(tx, housekeeping, {}, { delayMs: dayMs });
}
