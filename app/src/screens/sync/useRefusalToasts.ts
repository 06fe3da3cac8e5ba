import type { RequestOf, RouteName } from '@deskhand/core';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDesk } from '../../context/DeskContext';
import { useToast } from '../../context/ToastContext';
import { useQueue } from '../../hooks';
import { madeOf, ruleOf } from '../../redux/commands';
import { selectRecords } from '../../redux/selectors';

/** Says why a move, or another one-tap change, has just slid back. */
export function useRefusalToasts(): void {
  const { t } = useTranslation();
  const { outbox, store } = useDesk();
  const { showToast } = useToast();
  const queue = useQueue();

  useEffect(
    () =>
      outbox.onDropped((command, problem) => {
        const state = store.getState();
        showToast({
          tone: 'error',
          message:
            ruleOf(command)?.whenRefused?.(
              selectRecords(state),
              madeOf(command, state.account),
            ) ?? '',
          detail: problem.message,
          action: {
            label: t('common.retry'),
            onPress: () =>
              queue(command.route, command.request as RequestOf<RouteName>),
          },
        });
      }),
    [outbox, store, showToast, queue, t],
  );
}
