import type { Job } from '../jobs/job';
import { isLive } from '../jobs/status';

/** A job's counts after one card leaves a stage, enters one, or both. */
export function shiftCount(
  counts: Job['stageCounts'],
  from: string | null,
  to: string | null,
): Job['stageCounts'] {
  const shifted = { ...counts };
  if (from) {
    shifted[from] = Math.max((shifted[from] ?? 0) - 1, 0);
  }
  if (to) {
    shifted[to] = (shifted[to] ?? 0) + 1;
  }
  return shifted;
}

/** Whether a live job has no opening left once this many are placed. */
export function isFilledBy(
  job: Pick<Job, 'status' | 'openings'>,
  placedCount: number,
): boolean {
  return isLive(job.status) && placedCount >= job.openings;
}
