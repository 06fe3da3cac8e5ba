import type { BodyOf } from '@deskhand/core';
import type { Rows } from '../../db/tables';
import type { WriteTx } from '../../db/writeTx';
import type { Result } from '../../http/handlers';
import { addToJob } from './service';
import { findSurviving, getRecord } from '../records/lookup';

/** Someone a teammate has just added or deleted is passed over, rather than holding up the rest. */
export async function addCandidates(
  tx: WriteTx,
  jobId: string,
  { cards }: BodyOf<'addCandidates'>,
): Promise<Result<'addCandidates'>> {
  const applications: Rows['applications'][] = [];
  for (const { id, candidateId: namedId } of cards) {
    const candidate = await findSurviving(tx, 'candidates', namedId);
    const candidateId = candidate?.id ?? namedId;
    const [existing] = await tx.list('applications', { jobId, candidateId });
    if (!candidate?.deletedAt) {
      applications.push(
        existing ?? (await addToJob(tx, { id, jobId, candidateId })),
      );
    }
  }
  return { applications, job: await getRecord(tx, 'job', jobId) };
}
