import type { WriteTx } from '../../db/writeTx';
import { markDeliveryUnknown } from '../outgoing/overdue';
import { resumeTriggerMail } from './resuming';

/** Runs after a restore: if a pause expired after the backup, the source server may have sent the paused mail. */
export async function failOverduePausedMail(tx: WriteTx): Promise<void> {
  const pauses = await tx.list('tasks', { kind: resumeTriggerMail.kind });
  if (pauses.some(({ runAt }) => runAt <= tx.now)) {
    for (const firing of await tx.list('firings', { outcome: 'paused' })) {
      await markDeliveryUnknown(tx, firing.id);
      await tx.update('firings', firing, { outcome: 'queued' });
    }
  }
}
