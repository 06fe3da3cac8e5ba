import { isEmailAddress, type Bounce } from '@deskhand/core';
import { useTranslation } from 'react-i18next';
import type { Action } from '../../components';
import { useAppSelector, useQueue, useRead } from '../../hooks';
import { selectBounce } from './selectors';

/** Brings the people who have an address onto the device, and gives its flag if mail to it has bounced. */
export function useAddress(email: string): { bounce?: Bounce; clear?: Action } {
  const { t } = useTranslation();
  const queue = useQueue();
  useRead(
    'lookUpAddress',
    isEmailAddress(email) ? { query: { email } } : undefined,
  );
  const bounce = useAppSelector(state => selectBounce(state, email));
  return {
    bounce,
    clear: bounce && {
      label: t('common.clear'),
      onPress: () => queue('clearBounce', { params: { id: bounce.id } }),
    },
  };
}
