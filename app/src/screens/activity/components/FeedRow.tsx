import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GroupItem, IconTile, Row, SectionLabel } from '../../../components';
import { formatTime, joinDetails } from '../../../format';
import { useMemberName } from '../../../hooks';
import { useScreens } from '../../../navigation/useScreens';
import { spacing } from '../../../theme';
import { getActivityIcon } from '../../timeline/activityIcons';
import { ActivitySentence } from '../../timeline/ActivitySentence';
import type { DayEntry } from '../../timeline/byDay';

export const FeedRow = memo(
  ({ activity, heading, lastOfDay }: DayEntry): ReactElement => {
    const memberName = useMemberName();
    const { openRecord } = useScreens();
    const { memberId, recordType, recordId, jobTitle, at } = activity;

    return (
      <>
        {heading ? (
          <SectionLabel label={heading} style={styles.heading} />
        ) : null}
        <GroupItem first={heading !== undefined} last={lastOfDay}>
          <Row
            leading={
              <IconTile round size={34} {...getActivityIcon(activity)} />
            }
            title={<ActivitySentence activity={activity} place="activity" />}
            titleVariant="body"
            subtitle={joinDetails(
              memberId && memberName(memberId, 'first'),
              recordType === 'job' ? null : jobTitle,
              formatTime(at),
            )}
            onPress={
              recordType && recordId
                ? () => openRecord(recordType, recordId)
                : undefined
            }
          />
        </GroupItem>
      </>
    );
  },
);

const styles = StyleSheet.create({ heading: { marginTop: spacing.lg } });
