import { triggerMailPerDay } from '@deskhand/core';
import { createSelector } from '@reduxjs/toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components';
import { useAppSelector } from '../../hooks';
import type { RootState } from '../../redux/store';

const selectIsPaused = createSelector(
  [
    (state: RootState) => state.cache.firing,
    (state: RootState) => state.account.member.id,
  ],
  (firings, myId) =>
    Object.values(firings).some(
      ({ memberId, outcome }) => memberId === myId && outcome === 'paused',
    ),
);

/** Tells a member once that their mail has begun to wait. A toast would take the place of the move's Undo. */
export const PausedNotice = (): ReactElement => {
  const { t } = useTranslation();
  const paused = useAppSelector(selectIsPaused);
  const [told, setTold] = useState(paused);
  if (told && !paused) {
    setTold(false);
  }

  return (
    <Dialog
      visible={paused && !told}
      onClose={() => setTold(true)}
      icon="pause-circle-outline"
      hue="amber"
      title={t('triggers.paused.title')}
      message={`${t('triggers.paused.limit', { limit: triggerMailPerDay })} ${t('triggers.paused.waiting')}`}
      cancelLabel={t('common.close')}
      actions={[]}
    />
  );
};
