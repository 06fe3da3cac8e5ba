import type { Application, Job } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useRead, useRecord } from '../../hooks';
import { RecordFallback } from './RecordFallback';
import { useJobCards } from '../../hooks/useJobCards';

type Props = {
  jobId: string;
  ids: string[];
  children(job: Job, cards: [Application, ...Application[]]): ReactElement;
};

/** Loads the job and the cards in `ids` before rendering `children`; a deep link may open with an empty cache. */
export const WithCards = ({ jobId, ids, children }: Props): ReactElement => {
  const jobRead = useRecord('job', jobId);
  const cachedCards = useJobCards(jobId);
  const cards = ids.flatMap(
    id => cachedCards.find(card => card.id === id) ?? [],
  );
  const read = useRead(
    'getPipeline',
    cards.length < ids.length ? { params: { id: jobId } } : undefined,
  );
  const [first, ...others] = cards;

  if (!jobRead.data) {
    return <RecordFallback type="job" read={jobRead} />;
  }
  return first ? (
    children(jobRead.data, [first, ...others])
  ) : (
    <RecordFallback
      type="candidate"
      read={read.status === 'ready' ? { ...read, status: 'missing' } : read}
    />
  );
};
