import type { Job } from '@deskhand/core';
import { useState, type ReactNode } from 'react';
import { useSyncEngine } from '../../context/SyncEngineContext';
import { useBackgrounds } from '../../hooks/useBackgrounds';
import { selectOnline } from '../../redux/selectors';
import { selectBackgroundOf, type Background } from './backgrounds';
import { useQueueCards } from './useQueueCards';
import { WarningsDialog } from './WarningsDialog';

type Adding = {
  /** Adds those who are not in the job yet, after asking if any of them comes with a warning. */
  add(job: Job, candidateIds: readonly string[]): Promise<void>;
  dialog: ReactNode;
};

/** `onOffer` is everyone who might be added, so that their warnings are ready by the time of the tap. */
export function useAddToJob(
  onOffer: readonly string[],
  onAdded?: (job: Job) => void,
): Adding {
  const { store } = useSyncEngine();
  const queueCards = useQueueCards();
  const backgrounds = useBackgrounds(onOffer);
  const [question, setQuestion] = useState<{
    job: Job;
    people: Background[];
  }>();
  const [asking, setAsking] = useState(false);

  async function addAll(job: Job, people: Background[]): Promise<void> {
    setAsking(false);
    if (
      await queueCards(
        job,
        people.map(person => person.candidateId),
      )
    ) {
      onAdded?.(job);
    }
  }

  return {
    async add(job, candidateIds) {
      if (backgrounds.status === 'loading' && selectOnline(store.getState())) {
        await backgrounds.reload();
      }
      const backgroundOf = selectBackgroundOf(store.getState());
      const people = candidateIds
        .map(id => backgroundOf(id, job))
        .filter(({ stage }) => !stage);
      if (people.some(({ warnings }) => warnings.length > 0)) {
        setQuestion({ job, people });
        setAsking(true);
      } else if (people.length > 0) {
        await addAll(job, people);
      }
    },
    dialog: question && (
      <WarningsDialog
        visible={asking}
        onClose={() => setAsking(false)}
        people={question.people}
        onAdd={people => addAll(question.job, people)}
      />
    ),
  };
}
