import type { Job } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MetaItem } from '../../../components';
import { useBoardFeedCount } from '../useBoardFeedCount';

type Props = { job: Job };

/** Where the public can see a job right now. Goes in an `Inline`. */
export const JobFlags = ({ job }: Props): ReactElement => {
  const { t } = useTranslation();
  const count = useBoardFeedCount();
  const inFeeds = job.postToBoards && count > 0;
  const published = job.publishToWebsite || inFeeds;

  if (job.status !== 'open' || !published) {
    const paused = published && job.status === 'on_hold';
    return (
      <MetaItem
        icon="eye-off-outline"
        label={t(paused ? 'jobs.flags.notWhileOnHold' : 'jobs.flags.notPublic')}
      />
    );
  }
  return (
    <>
      {job.publishToWebsite && (
        <MetaItem icon="web" label={t('jobs.flags.website')} />
      )}
      {inFeeds && (
        <MetaItem icon="rss" label={t('jobs.flags.boards', { count })} />
      )}
    </>
  );
};
