import type { Job } from '@deskhand/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  Divider,
  Inline,
  LinkButton,
  Row,
  RowGroup,
  Sheet,
  Tag,
  Text,
  useWideWindow,
} from '../../../components';
import { spacing } from '../../../theme';
import { AdvertWarning } from '../../feeds/components/AdvertWarning';
import { useAdvertItems } from '../../feeds/useAdvertItems';
import { JobTerms } from './JobTerms';
import { PublishSwitches } from './PublishSwitches';

type Props = { job: Job };

const Description = ({ job }: Props): ReactElement => {
  const { t } = useTranslation();
  return (
    <>
      <Text selectable color={job.description ? 'ink' : 'inkSoft'}>
        {job.description || t('jobs.details.noDescription')}
      </Text>
      {job.skills.length > 0 && (
        <Inline>
          {job.skills.map(skill => (
            <Tag key={skill} label={skill} />
          ))}
        </Inline>
      )}
    </>
  );
};

/** Two lines at most, since it stands above the board. */
const Summary = ({ job }: Props): ReactElement => {
  const { t } = useTranslation();
  const [reading, setReading] = useState(false);
  const summary = job.description.replace(/\s+/g, ' ') || job.skills.join(', ');
  return summary ? (
    <View style={[styles.row, styles.centered]}>
      <Text numberOfLines={2} style={styles.main}>
        {summary}
      </Text>
      <LinkButton
        small
        label={t('jobs.details.readAll')}
        onPress={() => setReading(true)}
      />
      <Sheet
        visible={reading}
        onClose={() => setReading(false)}
        title={job.title}
      >
        <Description job={job} />
      </Sheet>
    </View>
  ) : (
    <Description job={job} />
  );
};

export const JobDetails = ({ job }: Props): ReactElement => {
  const { t } = useTranslation();
  const advertItems = useAdvertItems();
  return useWideWindow() ? (
    <View style={styles.stack}>
      <View style={styles.row}>
        <Card style={[styles.main, styles.compact]}>
          <Summary job={job} />
          <Divider />
          <JobTerms job={job} />
        </Card>
        <View style={styles.side}>
          <PublishSwitches job={job} />
        </View>
      </View>
      <AdvertWarning job={job} />
    </View>
  ) : (
    <View style={styles.stack}>
      <Card>
        <Text variant="label" color="inkSoft">
          {t('timeline.fields.description')}
        </Text>
        <Description job={job} />
        <Divider />
        <JobTerms job={job} />
      </Card>
      <PublishSwitches job={job} />
      <AdvertWarning job={job} />
      <RowGroup>
        {advertItems(job).map(({ label, detail, icon, onPress }) => (
          <Row
            key={label}
            icon={icon}
            hue="slate"
            title={label}
            subtitle={detail}
            onPress={onPress}
          />
        ))}
      </RowGroup>
    </View>
  );
};

const styles = StyleSheet.create({
  stack: { gap: spacing.betweenCards },
  row: { flexDirection: 'row', gap: spacing.md },
  centered: { alignItems: 'center' },
  main: { flex: 1 },
  compact: { justifyContent: 'space-around', paddingVertical: spacing.sm },
  side: { width: 310 },
});
