import {
  blankApplication,
  cardCandidateSchema,
  takesCandidates,
  type BodyOf,
} from '@deskhand/core';
import type { Rows } from '../../db/tables';
import type { WriteTx } from '../../db/writeTx';
import { conflict, notFound } from '../../errors';
import type { Result } from '../../http/handlers';
import { cancelApplicationInterviews } from '../interviews/service';
import { getCardInJob } from '../records/cardLookup';
import { getRecord } from '../records/lookup';
import { listStages } from '../stages/service';
import { fireStageEntered } from '../triggers/events';
import { stopTriggerMail } from '../triggers/stopping';
import { shiftJobCount } from './cards';
import { logCardActivity, logStageEntry } from './history';

export async function addToJob(
  tx: WriteTx,
  { id, jobId, candidateId: namedId }: BodyOf<'createApplication'>,
): Promise<Rows['applications']> {
  const job = await getRecord(tx, 'job', jobId);
  const candidate = await getRecord(tx, 'candidate', namedId);
  const candidateId = candidate.id;
  const [existing] = await tx.list('applications', { jobId, candidateId });
  if (existing) {
    throw conflict(
      'duplicate_application',
      'This candidate is already in this job.',
      existing.id,
    );
  }
  if (!takesCandidates(job.status)) {
    throw conflict(
      'job_not_open',
      `This job is ${job.status}, so it takes no new candidates.`,
    );
  }
  const stage = (await listStages(tx)).find(({ kind }) => kind === 'active');
  if (!stage) {
    throw notFound('This agency has no stage to add candidates to.');
  }
  const application = await tx.insert('applications', {
    ...blankApplication,
    id,
    jobId,
    candidateId,
    stageId: stage.id,
    movedAt: tx.edit.at,
    movedBy: tx.memberId,
    candidate: cardCandidateSchema.parse(candidate),
    deletedAt: null,
    stamps: {},
  });
  await shiftJobCount(tx, job, null, stage.id);
  await logStageEntry(tx, application, stage);
  await fireStageEntered(tx, stage.id, [application]);
  return application;
}

export async function removeFromJob(
  tx: WriteTx,
  id: string,
): Promise<Result<'removeApplication'>> {
  const { card, job } = await getCardInJob(tx, id);
  await tx.remove('applications', card.id);
  await logCardActivity(tx, card, { kind: 'removed_from_job' });
  await cancelApplicationInterviews(tx, card);
  await stopTriggerMail(
    tx,
    { candidateId: card.candidateId, applicationId: card.id },
    'Removed from the job',
  );
  return {
    application: { ...card, version: tx.agency.version, deletedAt: tx.now },
    job: await shiftJobCount(tx, job, card.stageId, null),
  };
}
