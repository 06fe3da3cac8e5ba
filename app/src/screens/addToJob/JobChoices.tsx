import type { Job } from '@deskhand/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Avatar,
  EmptyState,
  List,
  matchesTyped,
  Pill,
  Row,
  SearchBox,
} from '../../components';
import { ReadFallback } from '../../components/connected';
import { joinDetails } from '../../format';
import { useAppSelector } from '../../hooks';
import { spacing } from '../../theme';
import { JobStatusPill } from '../../components/labels/JobStatusPill';
import { useJobsTakingCandidates } from '../../hooks/useJobList';
import { selectBackgroundOf } from './backgrounds';
import { WarningLines } from './WarningLines';

type Props = {
  candidateIds: readonly string[];
  onChoose: (job: Job) => void;
  onNewJob: () => void;
};

const JobChoice = ({
  job,
  candidateIds,
  onChoose,
}: Omit<Props, 'onNewJob'> & { job: Job }): ReactElement => {
  const { t } = useTranslation();
  const backgroundOf = useAppSelector(selectBackgroundOf);
  const newcomers = candidateIds
    .map(id => backgroundOf(id, job))
    .filter(({ stage }) => !stage);
  const addedCount = candidateIds.length - newcomers.length;
  const allAdded = newcomers.length === 0;
  const warnings = (candidateIds.length === 1 && newcomers[0]?.warnings) || [];

  return (
    <Row
      leading={<Avatar firm name={job.clientName} />}
      numberOfLines={2}
      title={job.title}
      subtitle={joinDetails(
        job.clientName,
        job.location,
        addedCount > 0 && !allAdded
          ? t('jobs.adding.someAlready', { count: addedCount })
          : null,
      )}
      pill={
        allAdded ? (
          <Pill hue="slate" label={t('jobs.adding.already')} />
        ) : (
          job.status !== 'open' && <JobStatusPill status={job.status} />
        )
      }
      disabled={allAdded}
      onPress={() => onChoose(job)}
    >
      {warnings.length > 0 && <WarningLines warnings={warnings} />}
    </Row>
  );
};

/** The jobs that take candidates, to search and choose from. */
export const JobChoices = ({ onNewJob, ...choice }: Props): ReactElement => {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const { jobs, read } = useJobsTakingCandidates();

  return (
    <>
      <View style={styles.search}>
        <SearchBox
          label={t('jobs.adding.searchJobs')}
          value={typed}
          onChangeText={setTyped}
        />
      </View>
      <List
        layout="grouped"
        underDock={false}
        data={jobs.filter(job =>
          matchesTyped(`${job.title} ${job.clientName} ${job.location}`, typed),
        )}
        renderItem={({ item }) => <JobChoice job={item} {...choice} />}
        ListEmptyComponent={
          jobs.length > 0 ? (
            <EmptyState compact icon="magnify" title={t('common.noMatches')} />
          ) : (
            <ReadFallback compact read={read} errorTitle={t('jobs.loadFailed')}>
              <EmptyState
                compact
                icon="briefcase-outline"
                title={t('jobs.adding.noJobs')}
                action={{
                  label: t('jobs.new'),
                  icon: 'plus',
                  onPress: onNewJob,
                }}
              />
            </ReadFallback>
          )
        }
      />
    </>
  );
};

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});
