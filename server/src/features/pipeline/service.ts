import {
  cardCandidateSchema,
  takesCandidates,
  type BodyOf,
} from '@deskhand/core';
import type { AgencyDb } from '../../db/agencyDb';
import type { Rows } from '../../db/tables';
import type { WriteTx } from '../../db/writeTx';
import { conflict, notFound } from '../../errors';
import { logActivity } from '../activity/log';
import { getRecord } from '../records/lookup';
import { listStages } from '../stages/service';
import { shiftJobCount } from './cards';

export async function listApplications(
  db: AgencyDb,
  jobId: string,
): Promise<Rows['applications'][]> {
  await getRecord(db, 'job', jobId);
  return (await db.list('applications', { jobId })).filter(
    card => !card.deletedAt,
  );
}

export async function addToJob(
  tx: WriteTx,
  { id, jobId, candidateId }: BodyOf<'createApplication'>,
): Promise<Rows['applications']> {
  const job = await getRecord(tx, 'job', jobId);
  const candidate = await getRecord(tx, 'candidate', candidateId);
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
    id,
    jobId,
    candidateId,
    stageId: stage.id,
    movedAt: tx.edit.at,
    movedBy: tx.memberId,
    moveId: null,
    reason: null,
    candidate: cardCandidateSchema.parse(candidate),
    deletedAt: null,
    stamps: {},
  });
  await shiftJobCount(tx, job, null, stage.id);
  await logActivity(tx, {
    kind: 'added_to_job',
    recordType: 'candidate',
    recordId: candidateId,
    jobId,
    detail: {
      applicationId: application.id,
      stageId: stage.id,
      stageName: stage.name,
    },
  });
  return application;
}
