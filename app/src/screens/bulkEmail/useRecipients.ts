import type { CardCandidate, MailObstacle } from '@deskhand/core';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../hooks';
import { useBackgrounds } from '../../hooks/useBackgrounds';
import { selectRecords } from '../../redux/selectors';
import { useJobCards } from '../../hooks/useJobCards';
import { selectObstacle } from '../triggers/selectors';
import type { BulkEmailSelection } from './useBulkEmailSelection';

export type Recipients = {
  eligible: CardCandidate[];
  skipped: (CardCandidate & { obstacle: MailObstacle })[];
  /** Count of selected candidates missing from the cache. The server validates them. */
  uncachedCount: number;
};

export function useRecipients({
  candidateIds,
  jobId,
}: BulkEmailSelection): Recipients {
  useBackgrounds(candidateIds);
  const candidates = useAppSelector(state => selectRecords(state).candidate);
  const boardCandidates = new Map(
    useJobCards(jobId ?? '').map(card => [card.candidateId, card.candidate]),
  );
  const people = candidateIds.flatMap(
    (id): CardCandidate | [] => candidates[id] ?? boardCandidates.get(id) ?? [],
  );
  const obstacles = useAppSelector(
    state => people.map(person => selectObstacle(state, person)),
    shallowEqual,
  );
  return {
    eligible: people.filter((_, index) => !obstacles[index]),
    skipped: people.flatMap((person, index) => {
      const obstacle = obstacles[index];
      return obstacle ? { ...person, obstacle } : [];
    }),
    uncachedCount: candidateIds.length - people.length,
  };
}
