import type { Application, Job, Stage } from '@deskhand/core';
import { useAppSelector, useRead, type Read } from '../../hooks';
import { selectRecords } from '../../redux/selectors';
import { useCandidateCards } from '../../hooks/useJobCards';

type Pipeline = { card: Application; job: Job; stage: Stage };

/** The jobs that a candidate is in: those still under way first, then by latest move. */
export function useCandidatePipelines(candidateId: string): {
  read: Read<unknown>;
  pipelines: Pipeline[];
} {
  const onlyOnDevice = useAppSelector(
    state => selectRecords(state).candidate[candidateId]?.version === 0,
  );
  const read = useRead(
    'listCandidateApplications',
    onlyOnDevice ? undefined : { params: { id: candidateId } },
  );
  const jobs = useAppSelector(state => selectRecords(state).job);
  const stages = useAppSelector(state => state.cache.stage);

  const pipelines = useCandidateCards(candidateId)
    .flatMap(card => {
      const [job, stage] = [jobs[card.jobId], stages[card.stageId]];
      return job && stage ? { card, job, stage } : [];
    })
    .sort(
      (a, b) =>
        Number(a.stage.isTerminal) - Number(b.stage.isTerminal) ||
        b.card.movedAt.localeCompare(a.card.movedAt),
    );
  return {
    read: onlyOnDevice ? { ...read, status: 'ready' } : read,
    pipelines,
  };
}
