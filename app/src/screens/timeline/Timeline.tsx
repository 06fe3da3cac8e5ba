import type { RecordType } from '@deskhand/core';
import { useMemo, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState, List, SectionLabel, TimelineItem } from '../../components';
import { ReadFallback } from '../../components/connected';
import { formatTime, joinDetails } from '../../format';
import { usePagedRead } from '../../hooks';
import { spacing } from '../../theme';
import { lookOf } from './activityLooks';
import { ActivitySentence } from './ActivitySentence';
import { byDay, type DayEntry } from './byDay';
import { FieldChanges } from './FieldChanges';

type Props = Pick<
  ComponentProps<typeof List>,
  'onScroll' | 'ListHeaderComponent'
> & {
  recordType: RecordType;
  recordId: string;
  /** Narrows a candidate's timeline to their history in one job. */
  jobId?: string;
};

const Entry = ({
  activity,
  heading,
  lastOfDay,
  showJob,
}: DayEntry & { showJob: boolean }): ReactElement => {
  const { detail } = activity;
  const job =
    showJob && activity.kind !== 'added_to_job' ? activity.jobTitle : null;
  return (
    <>
      {heading ? <SectionLabel label={heading} style={styles.heading} /> : null}
      <TimelineItem
        {...lookOf(activity)}
        title={<ActivitySentence activity={activity} place="timeline" />}
        subtitle={joinDetails(
          job,
          detail.reason,
          detail.subject,
          detail.fileName,
          formatTime(activity.at),
        )}
        last={lastOfDay}
      >
        {detail.changes && <FieldChanges changes={detail.changes} />}
      </TimelineItem>
    </>
  );
};

/** Each change to a record: who, when, and the old and new values. */
export const Timeline = ({
  recordType,
  recordId,
  jobId,
  ...listProps
}: Props): ReactElement => {
  const { t } = useTranslation();
  const read = usePagedRead(
    'getTimeline',
    { query: { recordType, recordId, jobId } },
    { live: true },
  );
  const entries = useMemo(() => byDay(read.items), [read.items]);
  const showJob = recordType !== 'job' && !jobId;

  return (
    <List
      underDock={false}
      data={entries}
      renderItem={({ item }) => <Entry {...item} showJob={showJob} />}
      onEndReached={read.loadMore}
      onRefresh={read.reload}
      ListEmptyComponent={
        <View style={styles.heading}>
          <ReadFallback
            compact
            read={read}
            errorTitle={t('timeline.loadFailed')}
          >
            <EmptyState compact icon="history" title={t('timeline.empty')} />
          </ReadFallback>
        </View>
      }
      {...listProps}
    />
  );
};

const styles = StyleSheet.create({ heading: { marginTop: spacing.md } });
