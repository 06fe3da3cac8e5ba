import type { Job } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, useWideWindow } from '../../../components';
import { formatNumber } from '../../../format';
import { useMemberName } from '../../../hooks';
import { spacing } from '../../../theme';
import { formatSalary } from '../salary';

type Props = { job: Job };

export const JobTerms = ({ job }: Props): ReactElement => {
  const { t } = useTranslation();
  const memberName = useMemberName();
  const wide = useWideWindow();
  const terms = [
    [
      t('jobs.details.type'),
      t(`timeline.choices.employmentType.${job.employmentType}`),
    ],
    [t('jobs.details.salary'), formatSalary(job) ?? t('jobs.details.noSalary')],
    [t('timeline.fields.openings'), formatNumber(job.openings)],
    [t('timeline.fields.ownerId'), memberName(job.ownerId)],
  ];

  return (
    <View style={styles.terms}>
      {terms.map(([label, value]) => (
        <View key={label} style={wide ? styles.inLine : styles.twoAcross}>
          <Text variant="meta" color="inkSoft">
            {label}
          </Text>
          <Text variant="strong">{value}</Text>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  terms: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    rowGap: spacing.sm,
  },
  inLine: { flexGrow: 1, flexShrink: 1 },
  twoAcross: { flexGrow: 1, flexBasis: '40%' },
});
