import { triggerHoldMs } from '@deskhand/core';
import type { Rows } from '../../db/tables';
import type { WriteTx } from '../../db/writeTx';
import { positionIn } from '../records/activityLog';
import { queueEmail } from '../outgoing/queue';
import { getTemplate } from '../templates/service';
import { agencyDay, countLeft, pausedSentence } from './dailyLimit';
import { resumeTomorrow } from './resuming';
import { logSkip } from './skips';
import { personalise } from './personalise';

type Occasion = {
  cause: string;
  candidate: Rows['candidates'];
  job?: Rows['jobs'];
  applicationId?: string;
};

/** Runs in the write that caused it, which is why a repeated request cannot fire it twice. */
export async function fire(
  tx: WriteTx,
  trigger: Rows['triggers'],
  { cause, candidate, job, applicationId }: Occasion,
): Promise<void> {
  const sender = await tx.find('members', tx.memberId ?? '');
  // Nobody on the team did this, so nobody has checked the address: a website application, say.
  if (!sender) {
    return;
  }
  const template = await getTemplate(tx, trigger.templateId);
  const firing = {
    triggerId: trigger.id,
    event: trigger.event,
    cause,
    templateName: template.name,
    memberId: sender.id,
    candidateId: candidate.id,
    jobId: job?.id ?? null,
    applicationId: applicationId ?? null,
    reason: null,
    countedOn: null,
    createdAt: tx.now,
    position: positionIn(tx, 'firings'),
  };
  const copy = await personalise(tx, template, { sender, candidate, job });

  if ('reason' in copy) {
    await tx.insert('firings', { ...firing, ...copy, outcome: 'skipped' });
    await logSkip(tx, firing, { ...copy, subject: template.name });
  } else if ((await countLeft(tx, sender.id, tx.now)) > 0) {
    const { id } = await queueEmail(tx, {
      ...copy.mail,
      automatic: true,
      holdMs: triggerHoldMs,
    });
    await tx.insert('firings', {
      ...firing,
      id,
      outcome: 'queued',
      countedOn: agencyDay(tx, tx.now),
    });
  } else {
    const { id } = await queueEmail(tx, {
      ...copy.mail,
      automatic: true,
      pausedBecause: pausedSentence,
    });
    await tx.insert('firings', { ...firing, id, outcome: 'paused' });
    await resumeTomorrow(tx, sender.id);
  }
}
