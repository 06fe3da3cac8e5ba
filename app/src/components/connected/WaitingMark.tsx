import type { ReactNode } from 'react';
import { MetaItem } from '..';
import { useAppSelector } from '../../hooks';
import { i18n } from '../../i18n';
import {
  selectAttentionCount,
  selectOnline,
  selectWaitingIds,
} from '../../redux/selectors';

type Props = { id: string; children?: ReactNode };

/** "Waiting to sync" in place of its children. A change that is merely on its way is not worth a flicker. */
export const WaitingMark = ({ id, children }: Props): ReactNode => {
  const waiting = useAppSelector(
    state =>
      selectWaitingIds(state).has(id) &&
      (!selectOnline(state) || selectAttentionCount(state) > 0),
  );
  return waiting ? (
    <MetaItem
      icon="cloud-upload-outline"
      color="amberInk"
      label={i18n.t('sync.waiting')}
    />
  ) : (
    children
  );
};
