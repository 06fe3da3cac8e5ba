import { nextStatuses, settleEdit, type JobStatus } from '@deskhand/core';
import type { Rows } from '../../db/tables';
import type { WriteTx } from '../../db/writeTx';
import { conflict } from '../../errors';
import type { Edited } from '../records/recordRepository';
import { fireJobStatusChanged } from '../triggers/events';
import { jobs } from './repository';

const described: Record<JobStatus, string> = {
  draft: 'a draft',
  open: 'open',
  on_hold: 'on hold',
  filled: 'filled',
  closed: 'closed',
};

export async function changeJobStatus(
  tx: WriteTx,
  job: Rows['jobs'],
  status: JobStatus,
): Promise<Edited<'job'>> {
  const takesEffect = settleEdit(job, { status }, tx.edit).changes.status;
  if (takesEffect && !nextStatuses[job.status].some(next => next === status)) {
    throw conflict(
      'status_not_allowed',
      `This job is ${described[job.status]}, so it can't be marked ${described[status]}.`,
    );
  }
  const edited = await jobs.edit(
    tx,
    job,
    { status },
    { kind: 'job_status_changed', detail: { status } },
  );
  if (edited.status !== job.status) {
    await fireJobStatusChanged(tx, edited);
  }
  return edited;
}
