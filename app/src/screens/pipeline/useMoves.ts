import type { Application, RequestOf, Stage } from '@deskhand/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSyncEngine } from '../../context/SyncEngineContext';
import { useToast } from '../../context/ToastContext';
import { joinDetails } from '../../format';
import { useQueue } from '../../hooks';
import { newId } from '../../services/newId';
import { selectUpcomingInterviews } from '../interviews/selectors';
import { undoStops } from '../triggers/mailNotices';
import { selectMailForMove, selectMailForStatus } from '../triggers/selectors';
import { buildPartialUndoToast } from './partialUndoToast';

export type MoveOptions = {
  reason?: string;
  /** The answer to the fill prompt; absent when it was not asked. */
  fillJob?: boolean;
};

/** What Undo needs to know of a move. */
export type MadeMove = {
  key: string | undefined;
  jobId: string;
  moves: RequestOf<'undoMoves'>['body']['moves'];
};

type Moves = {
  /** Moves cards of one job at once. Resolves with nothing if none had to move, or the device could not store it. */
  move(
    cards: Application[],
    stage: Stage,
    options?: MoveOptions,
  ): Promise<MadeMove | undefined>;
  /** As `move`, with a toast that offers Undo. */
  moveAndTell(
    cards: Application[],
    stage: Stage,
    options?: MoveOptions,
    onToastPress?: () => void,
  ): Promise<void>;
  undo(made: MadeMove): Promise<void>;
  undoWithToast(made: MadeMove): Promise<void>;
  /** Takes back the move that brought a card to its stage, and says so. */
  undoLatest(card: Application): Promise<void>;
};

const unwatched = { isWatched: () => false };

export function useMoves(): Moves {
  const { t } = useTranslation();
  const { outbox, store } = useSyncEngine();
  const { showToast } = useToast();
  const queue = useQueue();

  return useMemo(() => {
    const move: Moves['move'] = async (cards, { id: stageId }, options) => {
      const jobId = cards[0]?.jobId;
      const moves = cards
        .filter(card => card.stageId !== stageId)
        .map(card => ({ applicationId: card.id, moveId: newId() }));
      const [first] = moves;
      if (!jobId || !first) {
        return undefined;
      }
      const key = await (moves.length === 1
        ? queue('moveApplication', {
            params: { id: first.applicationId },
            body: { stageId, moveId: first.moveId, ...options },
          })
        : queue('moveApplications', {
            params: { id: jobId },
            body: { stageId, moves, ...options },
          }));
      return key ? { key, jobId, moves } : undefined;
    };

    // The undo is optimistic; only the response reports sent email or skipped moves.
    const undo: Moves['undo'] = async ({ key, jobId, moves }) => {
      if (key && outbox.withdraw(key)) {
        return;
      }
      const [first] = moves;
      const outcome = await (first && moves.length === 1
        ? outbox.submit(
            'undoMove',
            {
              params: { id: first.applicationId },
              body: { moveId: first.moveId },
            },
            unwatched,
          )
        : outbox.submit(
            'undoMoves',
            { params: { id: jobId }, body: { moves } },
            unwatched,
          ));
      if (outcome.status === 'accepted') {
        const correction = buildPartialUndoToast(moves.length, outcome.answer);
        if (correction) {
          showToast(correction);
        }
      } else if (
        outcome.status === 'refused' &&
        outcome.problem.code === 'not_stored'
      ) {
        showToast({ tone: 'error', message: outcome.problem.message });
      }
    };

    const undoWithToast = (made: MadeMove): Promise<void> => {
      showToast({
        tone: 'info',
        message: t('pipeline.undone', { count: made.moves.length }),
      });
      return undo(made);
    };

    return {
      move,
      undo,
      undoWithToast,
      async moveAndTell(cards, stage, options, onToastPress) {
        const made = await move(cards, stage, options);
        if (made) {
          const state = store.getState();
          const mailCount =
            selectMailForMove(state, cards, stage.id) +
            (options?.fillJob
              ? selectMailForStatus(state, made.jobId, 'filled', cards)
              : 0);
          const upcomingInterviews = stage.isTerminal
            ? cards.flatMap(card => selectUpcomingInterviews(state, card))
            : [];
          showToast({
            message: t('pipeline.moved', {
              count: made.moves.length,
              stage: stage.name,
            }),
            detail: joinDetails(
              options?.fillJob && t('pipeline.fill.done'),
              undoStops(mailCount),
              upcomingInterviews.length > 0 &&
                t('interviews.leftBooked', {
                  count: upcomingInterviews.length,
                }),
            ),
            action: {
              label: t('common.undo'),
              onPress: () => undoWithToast(made),
            },
            onPress: onToastPress,
          });
        }
      },
      undoLatest({ id, jobId, moveId }) {
        const command = store
          .getState()
          .outbox.commands.find(
            ({ route, request }) =>
              route === 'moveApplication' &&
              (request as RequestOf<typeof route>).body.moveId === moveId,
          );
        return undoWithToast({
          key: command?.key,
          jobId,
          moves: [{ applicationId: id, moveId: moveId ?? undefined }],
        });
      },
    };
  }, [outbox, store, queue, showToast, t]);
}
