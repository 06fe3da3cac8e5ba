import type { RecordType } from '@deskhand/core';
import { useMemo, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState, List, SectionLabel, TimelineItem } from '../../components';
import { ReadFallback } from '../../components/connected';
import { formatTime, joinDetails } from '../../format';
import { useAppSelector, usePagedRead } from '../../hooks';
import { selectRecords } from '../../redux/selectors';
import { spacing } from '../../theme';
import { FollowUpCheck } from '../notes/components/FollowUpCheck';
import { NoteCard } from '../notes/components/NoteCard';
import { selectNotesOf } from '../../redux/noteSelectors';
import { getActivityIcon } from './activityIcons';
import { ActivitySentence } from './ActivitySentence';
import { byDay, type DayEntry } from './byDay';
import { FieldChanges } from './FieldChanges';
import { useFieldText } from '../../hooks/useFieldText';
import { withNewNotes } from './withNewNotes';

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
  const { t } = useTranslation();
  const text = useFieldText();
  const { detail } = activity;
  const job =
    showJob && activity.kind !== 'added_to_job' ? activity.jobTitle : null;
  const note = useAppSelector(
    state => selectRecords(state).note[detail.noteId ?? ''],
  );
  const followUp = note?.dueOn ? <FollowUpCheck note={note} /> : null;
  const noteCard = note?.body ? <NoteCard note={note} /> : followUp;
  return (
    <>
      {heading ? <SectionLabel label={heading} style={styles.heading} /> : null}
      <TimelineItem
        {...getActivityIcon(activity)}
        title={<ActivitySentence activity={activity} place="timeline" />}
        subtitle={joinDetails(
          job,
          detail.reason,
          detail.outcome && text.value('outcome', detail.outcome),
          detail.noteId && !note && t('timeline.noteDeleted'),
          detail.subject,
          detail.fileName,
          formatTime(activity.at),
        )}
        last={lastOfDay}
      >
        {detail.changes ? <FieldChanges changes={detail.changes} /> : noteCard}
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
  const notes = useAppSelector(state => selectNotesOf(state, recordId));
  const showNotes =
    !jobId && (read.data !== undefined || read.status === 'offline');
  const entries = useMemo(
    () => byDay(showNotes ? withNewNotes(read.items, notes) : read.items),
    [read.items, notes, showNotes],
  );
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
