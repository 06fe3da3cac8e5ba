import type { JobStatus } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow, Text, useWideWindow } from '../../../components';
import { formatNumber, joinDetails } from '../../../format';
import { spacing } from '../../../theme';
import { useJobCounts } from '../useJobCounts';
import type { JobFilter } from '../../../hooks/useJobList';
import { OwnerToggle } from '../../../components/connected/OwnerToggle';

type Props = { filter: JobFilter; onChange: (filter: JobFilter) => void };

const chipOrder: JobStatus[] = ['open', 'on_hold', 'draft', 'filled', 'closed'];

export const JobFilters = ({ filter, onChange }: Props): ReactElement => {
  const { t } = useTranslation();
  const wide = useWideWindow();
  const counts = useJobCounts(filter.ownerId);
  const total = Object.values(counts).reduce((sum, count) => sum + count, 0);

  function labelOf(status: JobStatus): string {
    const label = t(`timeline.choices.status.${status}`);
    const count = counts[status];
    return count
      ? t('jobs.list.chip', { label, number: formatNumber(count) })
      : label;
  }

  return (
    <>
      <ChipRow>
        {[undefined, ...chipOrder].map(status => (
          <Chip
            key={status ?? 'all'}
            label={status ? labelOf(status) : t('common.all')}
            selected={filter.statuses?.[0] === status}
            style={wide && styles.threeAcross}
            onPress={() =>
              onChange({ ...filter, statuses: status && [status] })
            }
          />
        ))}
      </ChipRow>
      <View style={styles.summary}>
        <Text
          variant="meta"
          color="inkSoft"
          aria-live="polite"
          style={styles.words}
        >
          {total > 0 &&
            joinDetails(
              t('jobs.list.jobs', {
                count: total,
                number: formatNumber(total),
              }),
              t('jobs.list.open', { number: formatNumber(counts.open ?? 0) }),
            )}
        </Text>
        <OwnerToggle
          ownerId={filter.ownerId}
          onChange={ownerId => onChange({ ...filter, ownerId })}
        />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  threeAcross: { flexGrow: 1, minWidth: '30%' },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.gutter,
  },
  words: { flex: 1 },
});
