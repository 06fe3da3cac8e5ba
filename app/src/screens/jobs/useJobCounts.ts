import type { AnswerOf } from '@deskhand/core';
import { shallowEqual } from 'react-redux';
import { useAppSelector, useRead } from '../../hooks';
import { selectOnline, selectRecords } from '../../redux/selectors';
import type { RootState } from '../../redux/store';

type JobCounts = AnswerOf<'countJobs'>;

function countOnDevice(state: RootState, ownerId?: string): JobCounts {
  const counts: JobCounts = {};
  for (const job of Object.values(selectRecords(state).job)) {
    if (!ownerId || job.ownerId === ownerId) {
      counts[job.status] = (counts[job.status] ?? 0) + 1;
    }
  }
  return counts;
}

/** Jobs by status: the server's figures, or until it answers, those of the jobs on the device. */
export function useJobCounts(ownerId: string | undefined): JobCounts {
  const { data } = useRead('countJobs', { query: { ownerId } }, { live: true });
  return useAppSelector(
    state => (selectOnline(state) && data) || countOnDevice(state, ownerId),
    shallowEqual,
  );
}
