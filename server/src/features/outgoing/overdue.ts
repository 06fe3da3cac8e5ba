import type { WriteTx } from '../../db/writeTx';
import { sendEmailTask } from './sending';

export async function markDeliveryUnknown(
  tx: WriteTx,
  emailId: string,
): Promise<void> {
  const email = await tx.find('emails', emailId);
  if (email && email.status !== 'sent') {
    await tx.update('emails', email, {
      status: 'failed',
      reached: 'unknown',
      failure:
        'May have been delivered: the server was restored from a backup made while it was waiting. Retry could send it twice.',
    });
  }
}

/** Runs after a restore: the source server may have sent any mail that became due after the backup. */
export async function failOverdueMail(tx: WriteTx): Promise<void> {
  for (const task of await tx.list('tasks', { kind: sendEmailTask.kind })) {
    if (task.runAt <= tx.now || task.attempts > 0) {
      await markDeliveryUnknown(tx, task.id);
      await tx.remove('tasks', task.id);
    }
  }
}
