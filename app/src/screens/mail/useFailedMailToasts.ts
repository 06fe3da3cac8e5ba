import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { useToast } from '../../context/ToastContext';
import { useAppSelector, useRead } from '../../hooks';
import { selectMe } from '../../redux/selectors';
import { selectUnsentEmails } from './selectors';

/** Shows one toast, on any screen, each time an email by the current member fails. */
export function useFailedMailToasts(): void {
  const { t } = useTranslation();
  const { showToast } = useToast();
  useRead('listOutbox', { query: {} });
  const unsentEmails = useAppSelector(
    state =>
      selectUnsentEmails(state).filter(
        ({ authorId }) => authorId === selectMe(state).id,
      ),
    shallowEqual,
  );
  const notifiedIds = useRef(new Set<string>());

  useEffect(() => {
    let newFailureCount = 0;
    for (const { id, status } of unsentEmails) {
      // Only a retry resets an ID. A discarded email can reappear until the change feed removes it.
      if (status === 'queued') {
        notifiedIds.current.delete(id);
      } else if (!notifiedIds.current.has(id)) {
        notifiedIds.current.add(id);
        newFailureCount += 1;
      }
    }
    if (newFailureCount > 0) {
      showToast({
        tone: 'error',
        message: t('mail.outbox.alert', { count: newFailureCount }),
      });
    }
  }, [unsentEmails, showToast, t]);
}
