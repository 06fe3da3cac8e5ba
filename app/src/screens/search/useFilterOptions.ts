import { distinct, maxPageSize } from '@deskhand/core';
import { useMemo } from 'react';
import type { Option } from '../../components';
import {
  useAppSelector,
  usePagedRead,
  useRead,
  useVisibleSelector,
} from '../../hooks';
import { useLoadAllPages } from '../../hooks/useLoadAllPages';
import { selectRecords, selectTeam } from '../../redux/selectors';
import type { FilterName } from './filters';

/** What each filter can be set to. The server is asked only while one is being chosen. */
export function useFilterOptions(
  isChoosing: boolean,
): Record<FilterName, Option[]> {
  const team = useAppSelector(selectTeam);
  const cachedCandidates = useVisibleSelector(
    state => selectRecords(state).candidate,
  );
  const cachedJobs = useVisibleSelector(state => selectRecords(state).job);
  const limit = maxPageSize;
  const terms = useRead(
    'listTerms',
    isChoosing ? { query: { field: 'tags', limit } } : undefined,
  );
  const jobs = usePagedRead(
    'listJobs',
    isChoosing ? { query: { limit } } : undefined,
  );
  // The sheet's own search box can only find jobs that have been read.
  useLoadAllPages(jobs);

  return useMemo(() => {
    const tags = distinct([
      ...(terms.data?.items ?? []).map(term => term.label),
      ...Object.values(cachedCandidates).flatMap(candidate => candidate.tags),
    ]);
    return {
      ownerId: team.map(({ id, name }) => ({ value: id, label: name })),
      tag: tags.map(tag => ({ value: tag, label: tag })),
      jobId: Object.values(cachedJobs)
        .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt))
        .map(job => ({
          value: job.id,
          label: job.title,
          detail: job.clientName,
        })),
    };
  }, [team, terms.data, cachedCandidates, cachedJobs]);
}
