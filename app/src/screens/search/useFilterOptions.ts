import type { Option } from '../../components';
import { useAppSelector, useRead } from '../../hooks';
import { selectRecords, selectTeam } from '../../redux/selectors';
import type { FilterName } from './filters';

/** What each filter can be set to. The server is asked only for the one being chosen. */
export function useFilterOptions(
  choosing: FilterName | undefined,
): Record<FilterName, Option[]> {
  const team = useAppSelector(selectTeam);
  const view = useAppSelector(selectRecords);
  const latestJobs = useRead(
    'search',
    choosing === 'jobId' ? { query: { type: 'jobs', limit: 200 } } : undefined,
  );
  const heldTags = Object.values(view.candidate).flatMap(
    candidate => candidate.tags,
  );

  return {
    ownerId: team.map(({ id, name }) => ({ value: id, label: name })),
    tag: [...new Set(heldTags)].sort().map(tag => ({ value: tag, label: tag })),
    jobId: (latestJobs.data?.items ?? []).map(job => ({
      value: job.id,
      label: job.name,
      detail: job.company ?? undefined,
    })),
  };
}
