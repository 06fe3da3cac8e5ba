import { isFilledBy, settleEdit, type BodyOf } from '@deskhand/core';
import type { WriteTx } from '../../db/writeTx';
import { notFound, recordDeleted } from '../../errors';
import type { Result } from '../../http/handlers';
import { logActivity } from '../activity/log';
import { changeJobStatus } from '../jobs/status';
import { getRecord } from '../records/lookup';
import { getStage } from '../stages/service';
import { shiftJobCount } from './cards';

export async function moveApplication(
  tx: WriteTx,
  id: string,
  { stageId, moveId, reason = null, fillJob }: BodyOf<'moveApplication'>,
): Promise<Result<'moveApplication'>> {
  const before = await tx.find('applications', id);
  if (!before) {
    throw notFound('This candidate is no longer in this job.');
  }
  if (before.deletedAt) {
    throw recordDeleted('This candidate has been deleted.');
  }
  let job = await getRecord(tx, 'job', before.jobId);
  const stage = await getStage(tx, stageId);
  const { changes, stamps, overwritten } = settleEdit(
    before,
    { stageId },
    tx.edit,
  );
  if (before.stageId === stageId) {
    return { application: before, job, fillsJob: false, overwritten };
  }
  const move = await logActivity(tx, {
    id: moveId,
    kind: changes.stageId ? 'stage_moved' : 'move_overtaken',
    tally: changes.stageId ? 'stageMoves' : null,
    recordType: 'candidate',
    recordId: before.candidateId,
    jobId: job.id,
    detail: {
      applicationId: id,
      stageId,
      stageName: stage.name,
      reason,
      previous: {
        stageId: before.stageId,
        movedAt: before.movedAt,
        movedBy: before.movedBy,
        moveId: before.moveId,
        reason: before.reason,
      },
    },
  });
  if (!changes.stageId) {
    return { application: before, job, fillsJob: false, overwritten };
  }
  const application = await tx.update('applications', before, {
    stageId,
    movedAt: move.at,
    movedBy: tx.memberId,
    moveId: move.id,
    reason,
    stamps,
  });
  job = await shiftJobCount(tx, job, before.stageId, stageId);
  const fillsJob =
    stage.kind === 'placed' && isFilledBy(job, job.stageCounts[stageId] ?? 0);
  if (fillsJob && fillJob) {
    job = await changeJobStatus(tx, job, 'filled');
  }
  return { application, job, fillsJob, overwritten };
}
