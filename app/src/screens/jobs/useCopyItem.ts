import type { Job } from '@deskhand/core';
import { useTranslation } from 'react-i18next';
import type { MenuItem } from '../../components';
import { useScreens } from '../../navigation/useScreens';

/** The way to a new draft made from a job, which for a filled one is how it is reopened. */
export function useCopyItem(): (job: Job) => MenuItem {
  const { t } = useTranslation();
  const { open } = useScreens();
  return ({ id, status }) => {
    const purpose = status === 'filled' ? 'reopen' : 'duplicate';
    return {
      label: t(`jobs.menu.${purpose}`),
      detail: t(`jobs.menu.${purpose}Detail`),
      icon: 'content-copy',
      onPress: () => open('JobForm', { copyOf: id }),
    };
  };
}
