import {
  bulkBatchSize,
  type BulkBatch,
  type BulkChange,
  type Problem,
} from '@deskhand/core';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { problemOf } from '../../api/answers';
import { Dialog, ProgressBar } from '../../components';
import { useSyncEngine } from '../../context/SyncEngineContext';
import { useToast } from '../../context/ToastContext';
import { formatNumber } from '../../format';
import { countCandidates } from './countCandidates';
import { splitIntoBatches } from '../../api/splitIntoBatches';

type Action = BulkChange['action'];
type Progress = { action: Action; sent: number; total: number };
type Outcome = { changed: number; undo: BulkBatch[]; problem?: Problem };

type Bulk = {
  busy: boolean;
  /** Resolves with whether the server took every batch that was sent. */
  apply(candidateIds: string[], change: BulkChange): Promise<boolean>;
  dialog: ReactNode;
};

/** Changes candidates a batch at a time, with progress, Stop, and one Undo for all that was done. */
export function useBulkChange(): Bulk {
  const { t } = useTranslation();
  const { call } = useSyncEngine();
  const { showToast } = useToast();
  const [progress, setProgress] = useState<Progress>();
  const [busy, setBusy] = useState(false);
  const stopped = useRef(false);

  async function send(
    action: Action,
    batches: BulkBatch[],
    total: number,
  ): Promise<Outcome> {
    const outcome: Outcome = { changed: 0, undo: [] };
    let sent = 0;
    stopped.current = false;
    setBusy(true);
    try {
      for (const body of batches) {
        setProgress({ action, sent, total });
        const { changed, undo } = await call('changeCandidates', { body });
        outcome.changed += changed;
        outcome.undo.push(...undo);
        sent += body.candidateIds.length;
        if (stopped.current) {
          break;
        }
      }
    } catch (error) {
      outcome.problem = problemOf(error);
    }
    setBusy(false);
    return outcome;
  }

  async function run(batches: BulkBatch[], isUndo: boolean): Promise<boolean> {
    const action = batches[0]?.change.action;
    if (!action) {
      return true;
    }
    const total = batches.reduce(
      (sum, batch) => sum + batch.candidateIds.length,
      0,
    );
    const { changed, undo, problem } = await send(action, batches, total);
    const unchanged = t('bulk.unchanged', {
      total: formatNumber(total - changed),
    });
    const next = isUndo
      ? problem && {
          label: t('common.retry'),
          onPress: () => run(batches, true),
        }
      : changed > 0 && {
          label: t('common.undo'),
          onPress: () => run(undo, true),
        };
    showToast({
      tone: problem ? 'error' : 'success',
      message: t(`bulk.done.${action}`, {
        candidates: countCandidates(changed),
      }),
      detail: problem?.message ?? (changed < total ? unchanged : undefined),
      action: next || undefined,
    });
    return !problem;
  }

  return {
    busy,
    apply: (ids, change) =>
      run(
        splitIntoBatches(ids, bulkBatchSize).map(candidateIds => ({
          change,
          candidateIds,
        })),
        false,
      ),
    dialog: progress && (
      <Dialog
        visible={busy && progress.total > bulkBatchSize}
        onClose={() => (stopped.current = true)}
        icon="account-multiple-outline"
        title={t(`bulk.running.${progress.action}`)}
        message={t('bulk.progress', {
          sent: formatNumber(progress.sent),
          total: formatNumber(progress.total),
        })}
        actions={[]}
        cancelLabel={t('bulk.stop')}
      >
        <ProgressBar
          label={t(`bulk.running.${progress.action}`)}
          progress={progress.sent / progress.total}
        />
      </Dialog>
    ),
  };
}
