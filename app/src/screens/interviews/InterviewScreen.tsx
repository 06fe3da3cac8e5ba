import { useState, type ReactElement } from 'react';
import { useAppSelector, useRead } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { selectRecords } from '../../redux/selectors';
import { WithCards } from '../records/WithCards';
import { RecordFallback } from '../records';
import { InterviewForm } from './components/InterviewForm';

const InterviewScreen = ({
  route: {
    params: { jobId, cardId, id },
  },
}: ScreenProps<'Interview'>): ReactElement => {
  const cachedInterview = useAppSelector(
    state => selectRecords(state).interview[id ?? ''],
  );
  // Snapshot the interview, so the form stays mounted when cancelling removes it from the store.
  const [interview, setInterview] = useState(cachedInterview);
  if (cachedInterview && !interview) {
    setInterview(cachedInterview);
  }
  const needsFetch = id !== undefined && !interview;
  const read = useRead(
    'getClientActivity',
    needsFetch ? { params: { id: jobId } } : undefined,
  );

  return needsFetch ? (
    <RecordFallback
      type="job"
      read={read.status === 'ready' ? { ...read, status: 'missing' } : read}
    />
  ) : (
    <WithCards jobId={jobId} ids={[cardId]}>
      {(job, [card]) => (
        <InterviewForm job={job} card={card} interview={interview} />
      )}
    </WithCards>
  );
};

export default InterviewScreen;
