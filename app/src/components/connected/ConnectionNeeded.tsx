import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '..';
import { useAppSelector } from '../../hooks';
import { selectOnline } from '../../redux/selectors';

/** Heads a form that only the server can save. */
export const ConnectionNeeded = (): ReactElement | null => {
  const { t } = useTranslation();
  const online = useAppSelector(selectOnline);
  return online ? null : (
    <Banner icon="cloud-off-outline" message={t('common.needsConnection')} />
  );
};
