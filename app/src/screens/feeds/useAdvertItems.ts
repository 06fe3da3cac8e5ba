import { hasPublicPage, type Job } from '@deskhand/core';
import { useTranslation } from 'react-i18next';
import type { MenuItem } from '../../components';
import { useSharing } from '../../hooks';
import { useScreens } from '../../navigation/useScreens';
import { openWebLink } from '../../services/contactLinks';
import { usePublicUrl } from './usePublicUrl';

/** What can be done with a job's advert. Its link is offered only while it leads somewhere. */
export function useAdvertItems(): (job: Job) => MenuItem[] {
  const { t } = useTranslation();
  const { open } = useScreens();
  const { share } = useSharing();
  const urlTo = usePublicUrl();
  return job => {
    const url = urlTo('getJobPage', job.id);
    const linkItems: MenuItem[] = [
      {
        label: t('feeds.advert.share'),
        icon: 'share-variant-outline',
        onPress: () => share(url),
      },
      {
        label: t('feeds.advert.view'),
        icon: 'open-in-new',
        onPress: () => openWebLink(url),
      },
    ];
    return [
      {
        label: t('feeds.advert.title'),
        detail: t('feeds.advert.summary'),
        icon: 'bullhorn-outline',
        onPress: () => open('Advert', { id: job.id }),
      },
      ...(hasPublicPage(job) ? linkItems : []),
    ];
  };
}
