import {
  blankApplication,
  blankJob,
  shiftCount,
  type BodyOf,
} from '@deskhand/core';
import type { Rows } from '../../db/tables';
import type { WriteTx } from '../../db/writeTx';
import { logActivity } from '../records/activityLog';
import { getRecord } from '../records/lookup';
import { listStages } from '../stages/service';
import { jobs } from './repository';

/** Each card keeps its stage, its age and its reason. Nobody enters a stage, so no mail is due. */
async function copyUnplacedCards(
  tx: WriteTx,
  from: Rows['jobs'],
  to: Rows['jobs'],
): Promise<Rows['jobs']> {
  const stages = await listStages(tx);
  let { stageCounts } = to;
  for (const card of await tx.list('applications', { jobId: from.id })) {
    const stage = stages.find(({ id }) => id === card.stageId);
    if (card.deletedAt || !stage || stage.kind === 'placed') {
      continue;
    }
    const copy = await tx.insert('applications', {
      ...card,
      ...blankApplication,
      id: undefined,
      jobId: to.id,
      reason: card.reason,
      stamps: {},
    });
    stageCounts = shiftCount(stageCounts, null, stage.id);
    await logActivity(tx, {
      kind: 'added_to_job',
      recordType: 'candidate',
      recordId: card.candidateId,
      jobId: to.id,
      detail: {
        applicationId: copy.id,
        stageId: stage.id,
        stageName: stage.name,
      },
    });
  }
  return tx.update('jobs', to, { stageCounts });
}

export async function createJob(
  tx: WriteTx,
  { candidatesFrom, ...fields }: BodyOf<'createJob'>,
): Promise<Rows['jobs']> {
  const original =
    candidatesFrom && (await getRecord(tx, 'job', candidatesFrom));
  const job = await jobs.create(tx, {
    ...blankJob(tx.agency.currency),
    ...fields,
  });
  return original ? copyUnplacedCards(tx, original, job) : job;
}
