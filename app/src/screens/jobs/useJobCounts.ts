import type { AnswerOf } from '@deskhand/core';
import { useAppSelector, useRead } from '../../hooks';
import { selectOnline, selectRecords } from '../../redux/selectors';

export type JobCounts = AnswerOf<'countJobs'>;

/** Jobs by status: the server's figures, or until it answers, those of the jobs on the device. */
export function useJobCounts(ownerId: string | undefined): JobCounts {
  const { data } = useRead('countJobs', { query: { ownerId } }, { live: true });
  const online = useAppSelector(selectOnline);
  const held = useAppSelector(state => selectRecords(state).job);
  if (online && data) {
    return data;
  }
  const counts: JobCounts = {};
  for (const job of Object.values(held)) {
    if (!ownerId || job.ownerId === ownerId) {
      counts[job.status] = (counts[job.status] ?? 0) + 1;
    }
  }
  return counts;
}
