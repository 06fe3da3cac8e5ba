import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { useToast } from '../../context/ToastContext';
import { useAppSelector, useRead } from '../../hooks';
import { selectMe } from '../../redux/selectors';
import { selectFailedEmails } from './selectors';

/** Tells members, wherever they are in the app, when mail of theirs has failed. */
export function useFailedMailToasts(): void {
  const { t } = useTranslation();
  const { showToast } = useToast();
  useRead('listOutbox', { query: {} });
  const failed = useAppSelector(
    state =>
      selectFailedEmails(state).filter(
        ({ authorId }) => authorId === selectMe(state).id,
      ),
    shallowEqual,
  );
  const toldIds = useRef<string[]>([]);

  useEffect(() => {
    const fresh = failed.filter(({ id }) => !toldIds.current.includes(id));
    toldIds.current = failed.map(({ id }) => id);
    if (fresh.length > 0) {
      showToast({
        tone: 'error',
        message: t('mail.outbox.alert', { count: fresh.length }),
      });
    }
  }, [failed, showToast, t]);
}
