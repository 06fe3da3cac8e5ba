import {
  jobStatusSchema,
  takesCandidates,
  type Job,
  type JobStatus,
} from '@deskhand/core';
import { shallowEqual } from 'react-redux';
import { useLoadAllPages } from './useLoadAllPages';
import { usePagedRead, type PagedRead } from './usePagedRead';
import { useVisibleSelector } from './useVisibleSelector';
import { selectRecords } from '../redux/selectors';

export type JobFilter = {
  clientId?: string;
  ownerId?: string;
  statuses?: readonly JobStatus[];
};

const newestFirst = (a: Job, b: Job): number =>
  a.createdAt + a.id < b.createdAt + b.id ? 1 : -1;

function passes(job: Job, { clientId, ownerId, statuses }: JobFilter): boolean {
  return (
    (!clientId || job.clientId === clientId) &&
    (!ownerId || job.ownerId === ownerId) &&
    (!statuses || statuses.includes(job.status))
  );
}

/** Jobs, newest first: read page by page, and drawn from the device, so they are live and there offline. */
export function useJobList(filter: JobFilter): {
  jobs: Job[];
  read: PagedRead<'listJobs'>;
} {
  const { statuses, ...scope } = filter;
  const read = usePagedRead('listJobs', {
    query: { ...scope, status: statuses?.join(',') },
  });
  // An older job that happens to be on the device waits for its page, or the list would shift as that loads.
  const readBackTo = (read.hasMore && read.items.at(-1)?.createdAt) || '';
  const jobs = useVisibleSelector(
    state =>
      Object.values(selectRecords(state).job)
        .filter(job => job.createdAt >= readBackTo && passes(job, filter))
        .sort(newestFirst),
    shallowEqual,
  );
  return { jobs, read };
}

const statusesTakingCandidates =
  jobStatusSchema.options.filter(takesCandidates);

/** Every job that takes candidates. Loads all pages, because job pickers search on the device. */
export function useJobsTakingCandidates(): ReturnType<typeof useJobList> {
  const list = useJobList({ statuses: statusesTakingCandidates });
  useLoadAllPages(list.read);
  return list;
}
