import type { TriggerEvent } from '@deskhand/core';
import type { Rows } from '../../db/tables';
import type { WriteTx } from '../../db/writeTx';
import { getRecord } from '../records/lookup';
import { getStage } from '../stages/service';
import { stageCause, statusCause } from './causes';
import { fire } from './firing';

type Card = Rows['applications'];

async function listEnabled(
  tx: WriteTx,
  on: { event: TriggerEvent; targetValue?: string },
): Promise<Rows['triggers'][]> {
  return (await tx.list('triggers', on)).filter(({ enabled }) => enabled);
}

async function fireForCard(
  tx: WriteTx,
  trigger: Rows['triggers'],
  card: Card,
  cause: string,
): Promise<void> {
  await fire(tx, trigger, {
    cause,
    candidate: await getRecord(tx, 'candidate', card.candidateId),
    job: await getRecord(tx, 'job', card.jobId),
    applicationId: card.id,
  });
}

export async function fireCandidateCreated(
  tx: WriteTx,
  candidate: Rows['candidates'],
): Promise<void> {
  for (const trigger of await listEnabled(tx, { event: 'candidate_created' })) {
    await fire(tx, trigger, { cause: candidate.id, candidate });
  }
}

/** Every move calls this, so a stage without a trigger costs one query for all `cards`. */
export async function fireStageEntered(
  tx: WriteTx,
  stageId: string,
  cards: Card[],
): Promise<void> {
  const triggers = await listEnabled(tx, {
    event: 'stage_entered',
    targetValue: stageId,
  });
  for (const card of cards) {
    for (const trigger of triggers) {
      await fireForCard(tx, trigger, card, stageCause(card));
    }
  }
}

/** Only those still in the running hear of it: "filled" would alarm the hire. */
export async function fireJobStatusChanged(
  tx: WriteTx,
  job: Rows['jobs'],
): Promise<void> {
  const triggers = await listEnabled(tx, {
    event: 'job_status_changed',
    targetValue: job.status,
  });
  for (const trigger of triggers) {
    for (const card of await tx.list('applications', { jobId: job.id })) {
      if (!card.deletedAt && !(await getStage(tx, card.stageId)).isTerminal) {
        await fireForCard(tx, trigger, card, statusCause(job));
      }
    }
  }
}
