import type { WriteTx } from '../../db/writeTx';
import { cancelEmail } from '../outgoing/queue';

/** Whether any trigger mail was stopped, and whether any had already gone. */
export type MailFate = { mailStopped: boolean; mailSent: boolean };

export async function stopTriggerMail(
  tx: WriteTx,
  of: { cause: string } | { candidateId: string; applicationId: string },
  reason: string,
): Promise<MailFate> {
  const fate = { mailStopped: false, mailSent: false };
  for (const firing of await tx.list('firings', of)) {
    if (firing.outcome !== 'queued' && firing.outcome !== 'paused') {
      continue;
    }
    if (await cancelEmail(tx, firing.id)) {
      await tx.update('firings', firing, { outcome: 'cancelled', reason });
      fate.mailStopped = true;
    } else {
      fate.mailSent = true;
    }
  }
  return fate;
}
