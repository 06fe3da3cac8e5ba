import { isLive } from '@deskhand/core';
import { useMemo } from 'react';
import { useJobList } from '../../hooks/useJobList';

export type ClientJobs = ReturnType<typeof useJobList>;

/** The jobs that the client is still waiting on come first. */
export function useClientJobs(clientId: string): ClientJobs {
  const { jobs, read } = useJobList({ clientId });
  const liveFirst = useMemo(
    () =>
      [...jobs].sort(
        (a, b) => Number(isLive(b.status)) - Number(isLive(a.status)),
      ),
    [jobs],
  );
  return { jobs: liveFirst, read };
}
