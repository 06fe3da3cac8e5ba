import type { AgencyDb } from '../../db/agencyDb';
import type { Rows } from '../../db/tables';
import type { WriteTx } from '../../db/writeTx';
import { scheduleTask, type Task } from '../../tasks/task';
import { cancelEmail, releaseEmail } from '../outgoing/queue';
import { getStage } from '../stages/service';
import { stageCause, statusCause } from './causes';
import { agencyDay, countLeft, msUntilNextMorning } from './dailyLimit';
import { logSkip, whyUnreachable } from './skips';

type FiringRow = Rows['firings'];

async function hasMovedOn(
  db: AgencyDb,
  { event, cause, applicationId }: FiringRow,
): Promise<boolean> {
  if (!applicationId) {
    return false;
  }
  const card = await db.find('applications', applicationId);
  const job = card && (await db.find('jobs', card.jobId));
  if (!job || job.deletedAt) {
    return true;
  }
  const stage = await getStage(db, card.stageId);
  if (event === 'job_status_changed') {
    return stage.isTerminal || statusCause(job) !== cause;
  }
  // A rejection still stands once the job has stopped; an invitation does not.
  const stoppedSince =
    job.status !== 'open' && (job.stamps.status?.at ?? '') > card.movedAt;
  return stageCause(card) !== cause || (stoppedSince && !stage.isTerminal);
}

/** Yesterday's invitation must not follow today's rejection. */
async function whyOutdated(
  db: AgencyDb,
  firing: FiringRow,
  { to }: Rows['emails'],
): Promise<string | undefined> {
  const candidate = await db.find('candidates', firing.candidateId);
  if (!candidate || candidate.deletedAt) {
    return 'The candidate was deleted while it was paused';
  }
  if (!(await db.find('triggers', firing.triggerId))?.enabled) {
    return 'The trigger was switched off while it was paused';
  }
  if (await hasMovedOn(db, firing)) {
    return 'The candidate or job moved on while it was paused';
  }
  if (candidate.email?.toLowerCase() !== to[0]) {
    return 'Their address changed while it was paused';
  }
  return whyUnreachable(db, candidate);
}

/** Answers whether the mail is now on its way. */
async function resume(tx: WriteTx, firing: FiringRow): Promise<boolean> {
  const email = await tx.find('emails', firing.id);
  if (!email) {
    await tx.update('firings', firing, { outcome: 'cancelled' });
    return false;
  }
  const reason = await whyOutdated(tx, firing, email);
  if (reason) {
    await cancelEmail(tx, email.id);
    await tx.update('firings', firing, { outcome: 'skipped', reason });
    await logSkip(tx, firing, { subject: firing.templateName, reason });
    return false;
  }
  await releaseEmail(tx, email);
  await tx.update('firings', firing, {
    outcome: 'queued',
    countedOn: agencyDay(tx, tx.now),
  });
  return true;
}

async function resumeOldestFirst(tx: WriteTx, memberId: string): Promise<void> {
  const paused = await tx.list('firings', { memberId, outcome: 'paused' });
  let left = await countLeft(tx, memberId, tx.now);
  for (const firing of paused.sort((a, b) =>
    a.position < b.position ? -1 : 1,
  )) {
    if (left <= 0) {
      await resumeTomorrow(tx, memberId);
      return;
    }
    if (await resume(tx, firing)) {
      left -= 1;
    }
  }
}

export const resumeTriggerMail: Task<{ memberId: string }> = {
  kind: 'resumeTriggerMail',
  slots: 1,
  run: ({ write }, { memberId }) =>
    write(tx => resumeOldestFirst(tx, memberId), memberId),
};

export async function resumeTomorrow(
  tx: WriteTx,
  memberId: string,
): Promise<void> {
  const id = `resume ${memberId} ${agencyDay(tx, tx.now)}`;
  if (!(await tx.find('tasks', id))) {
    const delayMs = msUntilNextMorning(tx, tx.now);
    await scheduleTask(tx, resumeTriggerMail, { memberId }, { id, delayMs });
  }
}
