import { useTranslation } from 'react-i18next';
import { useSyncEngine } from '../../context/SyncEngineContext';
import { useToast } from '../../context/ToastContext';
import { selectRecords } from '../../redux/selectors';
import { useMoves } from './useMoves';
import { useOwnMoves } from './useOwnMoves';

/** Replaces a bulk move's toast when the server skipped some of its moves. */
export function useSkippedToasts(): void {
  const { t } = useTranslation();
  const { store } = useSyncEngine();
  const { showToast } = useToast();
  const { undoWithToast } = useMoves();

  useOwnMoves(({ moves: requestedMoves, stageId }) => {
    const state = store.getState();
    const { application, stage } = state.cache;
    const filterAppliedMoves = (
      cards: typeof application,
    ): typeof requestedMoves =>
      requestedMoves.filter(
        move => cards[move.applicationId]?.moveId === move.moveId,
      );
    const moves = filterAppliedMoves(application);
    const skippedCount = requestedMoves.length - moves.length;
    if (requestedMoves.length === 1 || skippedCount === 0) {
      return;
    }
    const isUndone =
      filterAppliedMoves(selectRecords(state).application).length <
      moves.length;
    const jobId = application[moves[0]?.applicationId ?? '']?.jobId;
    if (!isUndone) {
      showToast({
        tone: 'info',
        message: t('pipeline.movedSome', {
          movedCount: moves.length,
          requestedCount: requestedMoves.length,
          stage: stage[stageId]?.name,
        }),
        detail: t('pipeline.skipped', { count: skippedCount }),
        action: jobId
          ? {
              label: t('common.undo'),
              onPress: () => undoWithToast({ key: undefined, jobId, moves }),
            }
          : undefined,
      });
    }
  });
}
