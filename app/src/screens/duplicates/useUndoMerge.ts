import { useTranslation } from 'react-i18next';
import { useSyncEngine } from '../../context/SyncEngineContext';
import { useToast } from '../../context/ToastContext';
import { useServerAction } from '../../hooks';

type UndoMerge = {
  busy: boolean;
  undo(survivorId: string, otherId: string): Promise<void>;
};

export function useUndoMerge(): UndoMerge {
  const { t } = useTranslation();
  const { call } = useSyncEngine();
  const { showToast } = useToast();
  const { busy, run } = useServerAction();
  return {
    busy,
    undo: (id, otherId) =>
      run(async () => {
        await call('undoMerge', { params: { id }, body: { otherId } });
        showToast({ message: t('merge.undo.done') });
      }),
  };
}
