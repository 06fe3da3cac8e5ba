import { countCards, type Job } from '@deskhand/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Avatar,
  Inline,
  Span,
  Text,
  Touchable,
  useWideWindow,
} from '../../../components';
import { WaitingMark } from '../../../components/connected';
import { joinDetails } from '../../../format';
import { useAppSelector } from '../../../hooks';
import { useScreens } from '../../../navigation/useScreens';
import { selectStages } from '../../../redux/selectors';
import { radius, spacing } from '../../../theme';
import { JobFlags } from './JobFlags';
import { StatusSelector } from './StatusSelector';

type Props = {
  job: Job;
  /** Buttons for the far end of the head in a wide window. */
  children?: ReactNode;
};

const ClientLine = ({ job }: Pick<Props, 'job'>): ReactElement => {
  const { t } = useTranslation();
  const { openRecord } = useScreens();
  const placed = countCards(job, useAppSelector(selectStages), 'placed');
  return (
    <Touchable
      role="link"
      style={styles.clientLine}
      onPress={() => openRecord('client', job.clientId)}
    >
      <Text color="inkSoft" numberOfLines={3}>
        <Span bold color="brandInk">
          {job.clientName}
        </Span>
        {' · '}
        {joinDetails(
          job.location,
          t('jobs.placed', { placed, openings: job.openings }),
        )}
      </Text>
    </Touchable>
  );
};

export const JobHead = ({ job, children }: Props): ReactElement => {
  const title = (
    <Text role="heading" variant="title" numberOfLines={3} style={styles.title}>
      {job.title}
    </Text>
  );

  return useWideWindow() ? (
    <View style={[styles.head, styles.row, styles.wide]}>
      <Avatar firm name={job.clientName} size={48} />
      <View style={styles.words}>
        <View style={styles.row}>
          {title}
          <StatusSelector job={job} />
          <WaitingMark id={job.id} />
        </View>
        <ClientLine job={job} />
      </View>
      {children}
    </View>
  ) : (
    <View style={styles.head}>
      {title}
      <ClientLine job={job} />
      <Inline gap={spacing.md}>
        <StatusSelector job={job} />
        <WaitingMark id={job.id}>
          <JobFlags job={job} />
        </WaitingMark>
      </Inline>
    </View>
  );
};

const styles = StyleSheet.create({
  head: { paddingHorizontal: spacing.gutter },
  wide: { paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  words: { flex: 1 },
  title: { flexShrink: 1 },
  // A full-size target that takes up only its line of text.
  clientLine: {
    alignSelf: 'flex-start',
    marginVertical: -10,
    paddingVertical: spacing.md,
    borderRadius: radius.tag,
  },
});
