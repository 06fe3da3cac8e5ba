import { countCards, isFilledBy, type Job } from '@deskhand/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components';
import { useSyncEngine } from '../../context/SyncEngineContext';
import { useAppSelector, useQueue } from '../../hooks';
import { selectRecords, selectStages } from '../../redux/selectors';
import type { RootState } from '../../redux/store';
import { selectFillNote } from '../triggers/mailNotices';
import { useOvertakenToasts } from './useOvertakenToasts';
import { useOwnMoves } from './useOwnMoves';
import { useSkippedToasts } from './useSkippedToasts';

function selectFullJob(state: RootState, id = ''): Job | undefined {
  const job = selectRecords(state).job[id];
  return job && isFilledBy(job, countCards(job, selectStages(state), 'placed'))
    ? job
    : undefined;
}

/** What only the server's answer to a move can show: it was overtaken, or it took an opening not known to be the last. */
export const MoveNotices = (): ReactElement => {
  const { t } = useTranslation();
  const { store } = useSyncEngine();
  const queue = useQueue();
  const [jobId, setJobId] = useState<string>();
  const job = useAppSelector(state => selectFullJob(state, jobId));
  const mailNote = useAppSelector(state => selectFillNote(state, jobId));
  const close = (): void => setJobId(undefined);
  if (jobId && !job) {
    close();
  }

  useOvertakenToasts();
  useSkippedToasts();
  useOwnMoves(({ moves, stageId, fillJob }) => {
    const { cache } = store.getState();
    const card = cache.application[moves[0]?.applicationId ?? ''];
    const placedIn =
      card?.stageId === stageId &&
      cache.stage[stageId]?.kind === 'placed' &&
      cache.job[card.jobId];
    if (
      fillJob === undefined &&
      placedIn &&
      isFilledBy(
        placedIn,
        countCards(placedIn, Object.values(cache.stage), 'placed'),
      )
    ) {
      setJobId(placedIn.id);
    }
  });

  return (
    <Dialog
      visible={job !== undefined}
      onClose={close}
      icon="flag-checkered"
      hue="good"
      title={t('pipeline.fill.title')}
      message={`${t('pipeline.fill.afterwards', { job: job?.title })} ${mailNote}`.trim()}
      cancelLabel={t('pipeline.fill.notNow')}
      actions={[
        {
          label: t('pipeline.fill.confirm'),
          onPress: () =>
            job &&
            queue('changeJobStatus', {
              params: { id: job.id },
              body: { status: 'filled' },
            }),
        },
      ]}
    />
  );
};
