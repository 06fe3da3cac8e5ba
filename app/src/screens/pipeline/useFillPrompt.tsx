import {
  countCards,
  fullName,
  isFilledBy,
  type Application,
  type Job,
  type Stage,
} from '@deskhand/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components';
import { useSyncEngine } from '../../context/SyncEngineContext';
import { useAppSelector } from '../../hooks';
import { selectRecords, selectStages } from '../../redux/selectors';
import { selectFillNote } from '../triggers/mailNotices';
import type { MoveOptions } from './useMoves';

type Move = (cards: Application[], stage: Stage, options: MoveOptions) => void;
type Question = { cards: Application[]; stage: Stage; job: Job };

/** Whether moving these cards would take the job's last opening. */
export function wouldFill(
  job: Job,
  stages: Stage[],
  cards: Application[],
  stage: Stage,
): boolean {
  if (stage.kind !== 'placed') {
    return false;
  }
  const placedStageIds = stages
    .filter(({ kind }) => kind === 'placed')
    .map(({ id }) => id);
  const newlyPlaced = cards.filter(
    card => !placedStageIds.includes(card.stageId),
  ).length;
  return (
    newlyPlaced > 0 &&
    isFilledBy(job, countCards(job, stages, 'placed') + newlyPlaced)
  );
}

/** `requestMove` moves at once, unless that takes the last opening: then `prompt` asks first. */
export function useFillPrompt(move: Move): {
  requestMove(cards: Application[], stage: Stage, reason?: string): void;
  prompt: ReactElement;
} {
  const { t } = useTranslation();
  const { store } = useSyncEngine();
  const [question, setQuestion] = useState<Question>();
  const candidate = question?.cards[0]?.candidate;
  const mailNote = useAppSelector(state =>
    selectFillNote(state, question?.job.id, question?.cards),
  );

  const answer = (fillJob: boolean) => (): void => {
    setQuestion(undefined);
    if (question) {
      move(question.cards, question.stage, { fillJob });
    }
  };

  return {
    requestMove(chosen, stage, reason) {
      const state = store.getState();
      const cards = chosen.filter(card => card.stageId !== stage.id);
      const job = selectRecords(state).job[cards[0]?.jobId ?? ''];
      if (job && wouldFill(job, selectStages(state), cards, stage)) {
        setQuestion({ cards, stage, job });
      } else if (cards.length > 0) {
        move(cards, stage, { reason });
      }
    },
    prompt: (
      <Dialog
        visible={question !== undefined}
        onClose={() => setQuestion(undefined)}
        icon="flag-checkered"
        hue="good"
        title={t('pipeline.fill.title')}
        message={
          candidate &&
          `${t('pipeline.fill.message', {
            count: question.cards.length,
            name: candidate.firstName || fullName(candidate),
          })} ${mailNote}`.trim()
        }
        actions={[
          { label: t('pipeline.fill.placeAndFill'), onPress: answer(true) },
          {
            label: t(
              question?.job.status === 'on_hold'
                ? 'pipeline.fill.placeOnlyOnHold'
                : 'pipeline.fill.placeOnly',
            ),
            onPress: answer(false),
          },
        ]}
      />
    ),
  };
}
