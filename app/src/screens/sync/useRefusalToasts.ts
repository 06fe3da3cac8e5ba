import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { isServerFault } from '../../api/answers';
import { useSyncEngine } from '../../context/SyncEngineContext';
import { useToast } from '../../context/ToastContext';
import { madeOf, ruleOf } from '../../redux/commands';
import { selectRecords } from '../../redux/selectors';

/** Says why a move, or another one-tap change, has just slid back. */
export function useRefusalToasts(): void {
  const { t } = useTranslation();
  const { outbox, store } = useSyncEngine();
  const { showToast } = useToast();

  useEffect(
    () =>
      outbox.onSlidBack((command, problem) => {
        const state = store.getState();
        showToast({
          tone: 'error',
          message:
            ruleOf(command)?.whenRefused?.(
              selectRecords(state),
              madeOf(command, state.account),
            ) ?? '',
          detail: problem.message,
          action: isServerFault(problem)
            ? {
                label: t('common.retry'),
                onPress: () => outbox.retry(command.key),
              }
            : undefined,
        });
      }),
    [outbox, store, showToast, t],
  );
}
