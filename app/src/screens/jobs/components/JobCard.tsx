import type { Job } from '@deskhand/core';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Avatar,
  Card,
  Divider,
  Inline,
  Text,
  useLargeText,
  useWideWindow,
} from '../../../components';
import { WaitingMark } from '../../../components/connected';
import { joinDetails } from '../../../format';
import { useIdBesideList, useScreens } from '../../../navigation/useScreens';
import { spacing } from '../../../theme';
import { JobFlags } from './JobFlags';
import { JobStatusPill } from '../../../components/labels/JobStatusPill';
import { StageBar } from './StageBar';

type Props = { job: Job };

export const JobCard = memo(({ job }: Props): ReactElement => {
  const { openRecord } = useScreens();
  const chosenId = useIdBesideList();
  const inNarrowPane = useWideWindow();
  const isLargeText = useLargeText();

  return (
    <Card
      selected={job.id === chosenId}
      onPress={() => openRecord('job', job.id)}
    >
      <View style={styles.head}>
        {!inNarrowPane && !isLargeText && <Avatar firm name={job.clientName} />}
        <View style={styles.words}>
          <Text variant={inNarrowPane ? 'strong' : 'lead'} numberOfLines={3}>
            {job.title}
          </Text>
          <Text variant="meta" color="inkSoft" numberOfLines={2}>
            {joinDetails(job.clientName, job.location)}
          </Text>
        </View>
        <JobStatusPill status={job.status} />
      </View>
      <StageBar job={job} />
      <Divider />
      <Inline gap={spacing.md}>
        <JobFlags job={job} />
        <WaitingMark id={job.id} />
      </Inline>
    </Card>
  );
});

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'flex-start', gap: 10 },
  words: { flex: 1 },
});
