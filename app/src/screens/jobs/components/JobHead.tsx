import { countCards, takesCandidates, type Job } from '@deskhand/core';
import { memo, useState, type ReactElement, type ReactNode } from 'react';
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
import { RejectTheRest } from './RejectTheRest';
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
          {job.clientName || t('timeline.fields.clientId')}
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

export const JobHead = memo(({ job, children }: Props): ReactElement => {
  const wide = useWideWindow();
  const waitingCount = countCards(job, useAppSelector(selectStages), 'active');
  const [offering, setOffering] = useState(false);
  const status = (
    <StatusSelector job={job} onEnded={() => setOffering(waitingCount > 0)} />
  );
  const title = (
    <Text role="heading" variant="title" numberOfLines={3} style={styles.title}>
      {job.title}
    </Text>
  );

  const heading = wide ? (
    <View style={[styles.row, styles.wide]}>
      <Avatar firm name={job.clientName} size={48} />
      <View style={styles.words}>
        <View style={styles.row}>
          {title}
          {status}
          <WaitingMark id={job.id} />
        </View>
        <ClientLine job={job} />
      </View>
      {children}
    </View>
  ) : (
    <View>
      {title}
      <ClientLine job={job} />
      <Inline gap={spacing.md}>
        {status}
        <WaitingMark id={job.id}>
          <JobFlags job={job} />
        </WaitingMark>
      </Inline>
    </View>
  );

  return (
    <View style={styles.head}>
      {heading}
      {!takesCandidates(job.status) && (
        <RejectTheRest
          job={job}
          asking={offering}
          onAskingChange={setOffering}
        />
      )}
    </View>
  );
});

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
