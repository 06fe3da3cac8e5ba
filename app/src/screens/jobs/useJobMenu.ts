import { isLive, type Job } from '@deskhand/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { MenuItem } from '../../components';
import { useAppSelector } from '../../hooks';
import { useScreens } from '../../navigation/useScreens';
import { selectIsManager } from '../../redux/selectors';
import { useAdvertItems } from '../feeds/useAdvertItems';
import { useDeleteRecord } from '../records';
import { useCopyItem } from './useCopyItem';

type JobMenu = {
  /** Draw this one: it stays on show while its delete is on its way. */
  job: Job | undefined;
  items: MenuItem[];
  dialogs: ReactNode;
};

export function useJobMenu(current: Job | undefined): JobMenu {
  const { t } = useTranslation();
  const { open } = useScreens();
  const isManager = useAppSelector(selectIsManager);
  const advertItems = useAdvertItems();
  const copyItem = useCopyItem();
  const {
    record: job,
    menuItem: deleteItem,
    dialogs,
  } = useDeleteRecord(current, {
    alsoGoes:
      current && isLive(current.status) ? t('jobs.menu.stillLive') : undefined,
  });
  const editItem: MenuItem = {
    label: t('jobs.menu.edit'),
    icon: 'pencil-outline',
    onPress: () => open('JobForm', { id: job?.id }),
  };
  const funnelItem: MenuItem = {
    label: t('activity.funnel.title'),
    icon: 'filter-variant',
    onPress: () => open('Funnel', { jobId: job?.id }),
  };
  return {
    job,
    items: job
      ? [
          editItem,
          ...advertItems(job),
          copyItem(job),
          ...(isManager ? [funnelItem] : []),
          deleteItem,
        ]
      : [],
    dialogs,
  };
}
