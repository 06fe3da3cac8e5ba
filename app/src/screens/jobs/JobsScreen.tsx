import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, RoundAction, Screen, TopBar } from '../../components';
import { useScreens } from '../../navigation/useScreens';
import { JobFilters } from './components/JobFilters';
import { JobList } from './components/JobList';
import type { JobFilter } from '../../hooks/useJobList';

const JobsScreen = (): ReactElement => {
  const { t } = useTranslation();
  const { open } = useScreens();
  const [filter, setFilter] = useState<JobFilter>({});
  const addJob = (): void => open('JobForm');

  const emptyState =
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
      <JobList filter={filter} emptyState={emptyState} />
    </Screen>
  );
};

export default JobsScreen;
