import type { Job } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListRenderItem } from 'react-native';
import { List, SkeletonRows } from '../../../components';
import { ReadFallback, SyncBanner } from '../../../components/connected';
import { useJobList, type JobFilter } from '../../../hooks/useJobList';
import { JobCard } from './JobCard';

type Props = { filter: JobFilter; emptyState: ReactElement };

const renderJob: ListRenderItem<Job> = ({ item }) => <JobCard job={item} />;

/** Owns the request and focus state, so that opening a job does not re-render the Jobs screen's header. */
export const JobList = ({ filter, emptyState }: Props): ReactElement => {
  const { t } = useTranslation();
  const { jobs, read } = useJobList(filter);

  return (
    <>
      <SyncBanner read={jobs.length > 0 ? read : undefined} />
      <List
        // Remounting resets the scroll offset when `filter` changes.
        key={JSON.stringify(filter)}
        layout="cards"
        data={jobs}
        initialNumToRender={5}
        renderItem={renderJob}
        onRefresh={read.reload}
        onEndReached={read.loadMore}
        ListEmptyComponent={
          <ReadFallback
            read={read}
            errorTitle={t('jobs.loadFailed')}
            skeleton={<SkeletonRows layout="cards" />}
          >
            {emptyState}
          </ReadFallback>
        }
      />
    </>
  );
};
