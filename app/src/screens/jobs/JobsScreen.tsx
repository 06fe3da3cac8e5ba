import type { Job } from '@deskhand/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListRenderItem } from 'react-native';
import {
  EmptyState,
  List,
  RoundAction,
  Screen,
  SkeletonRows,
  TopBar,
} from '../../components';
import { ReadFallback, SyncBanner } from '../../components/connected';
import { useScreens } from '../../navigation/useScreens';
import { JobCard } from './components/JobCard';
import { JobFilters } from './components/JobFilters';
import { useJobList, type JobFilter } from './useJobList';

const renderJob: ListRenderItem<Job> = ({ item }) => <JobCard job={item} />;

const JobsScreen = (): ReactElement => {
  const { t } = useTranslation();
  const { open } = useScreens();
  const [filter, setFilter] = useState<JobFilter>({});
  const { jobs, read } = useJobList(filter);
  const addJob = (): void => open('JobForm');

  const empty =
    filter.statuses || filter.ownerId ? (
      <EmptyState
        icon="filter-variant-remove"
        title={t('jobs.list.noneMatch')}
        action={{
          label: t('common.clearFilters'),
          variant: 'outline',
          onPress: () => setFilter({}),
        }}
      />
    ) : (
      <EmptyState
        title={t('jobs.list.empty')}
        action={{ label: t('jobs.list.add'), icon: 'plus', onPress: addJob }}
      />
    );

  return (
    <Screen>
      <TopBar tab title={t('jobs.title')}>
        <RoundAction icon="plus" label={t('jobs.new')} onPress={addJob} />
      </TopBar>
      <JobFilters filter={filter} onChange={setFilter} />
      <SyncBanner read={jobs.length > 0 ? read : undefined} />
      <List
        // Each filter opens at its top.
        key={JSON.stringify(filter)}
        layout="cards"
        data={jobs}
        renderItem={renderJob}
        onRefresh={read.reload}
        onEndReached={read.loadMore}
        ListEmptyComponent={
          <ReadFallback
            read={read}
            errorTitle={t('jobs.loadFailed')}
            skeleton={<SkeletonRows layout="cards" />}
          >
            {empty}
          </ReadFallback>
        }
      />
    </Screen>
  );
};

export default JobsScreen;
