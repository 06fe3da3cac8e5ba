import type { Job } from '@deskhand/core';
import { useTranslation } from 'react-i18next';
import { useSyncEngine } from '../../context/SyncEngineContext';
import { useToast } from '../../context/ToastContext';
import { useQueue } from '../../hooks';
import { newId } from '../../services/newId';
import { undoStops } from '../triggers/mailNotices';
import { selectMailForAdding } from '../triggers/selectors';

/** Queues a card for each person and offers Undo. Resolves with whether they are on the device. */
export function useQueueCards(): (
  job: Job,
  candidateIds: string[],
) => Promise<boolean> {
  const { t } = useTranslation();
  const { outbox, store } = useSyncEngine();
  const { showToast } = useToast();
  const queue = useQueue();

  return async ({ id: jobId, title }, candidateIds) => {
    const cards = candidateIds.map(candidateId => ({
      id: newId(),
      candidateId,
    }));
    const [first] = cards;
    const key = await (first && cards.length === 1
      ? queue('createApplication', { body: { ...first, jobId } })
      : queue('addCandidates', { params: { id: jobId }, body: { cards } }));
    if (!key) {
      return false;
    }
    const undo = (): void => {
      if (!outbox.withdraw(key)) {
        cards.forEach(({ id }) =>
          queue('removeApplication', { params: { id } }),
        );
      }
    };
    showToast({
      message: t('jobs.adding.done', { count: cards.length, title }),
      detail: undoStops(selectMailForAdding(store.getState(), candidateIds)),
      action: { label: t('common.undo'), onPress: undo },
    });
    return true;
  };
}
