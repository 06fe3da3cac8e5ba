import type { Application, RequestOf, Stage } from '@deskhand/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDesk } from '../../context/DeskContext';
import { useToast } from '../../context/ToastContext';
import { useQueue } from '../../hooks';
import { newId } from '../../services/newId';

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
  undo(made: MadeMove): Promise<boolean>;
  /** Takes back the move that brought a card to its stage, and says so. */
  undoLatest(card: Application): Promise<void>;
};

export function useMoves(): Moves {
  const { t } = useTranslation();
  const { outbox, store } = useDesk();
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

    const undo: Moves['undo'] = async ({ key, jobId, moves }) => {
      if (key && outbox.withdraw(key)) {
        return true;
      }
      const [first] = moves;
      const undoKey = await (first && moves.length === 1
        ? queue('undoMove', {
            params: { id: first.applicationId },
            body: { moveId: first.moveId },
          })
        : queue('undoMoves', { params: { id: jobId }, body: { moves } }));
      return undoKey !== undefined;
    };

    const undoAndTell = async (made: MadeMove): Promise<void> => {
      if (await undo(made)) {
        showToast({
          tone: 'info',
          message: t('pipeline.undone', { count: made.moves.length }),
        });
      }
    };

    return {
      move,
      undo,
      async moveAndTell(cards, stage, options, onToastPress) {
        const made = await move(cards, stage, options);
        if (made) {
          showToast({
            message: t('pipeline.moved', {
              count: made.moves.length,
              stage: stage.name,
            }),
            detail: options?.fillJob ? t('pipeline.fill.done') : undefined,
            action: {
              label: t('common.undo'),
              onPress: () => undoAndTell(made),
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
        return undoAndTell({
          key: command?.key,
          jobId,
          moves: [{ applicationId: id, moveId: moveId ?? undefined }],
        });
      },
    };
  }, [outbox, store, queue, showToast, t]);
}
