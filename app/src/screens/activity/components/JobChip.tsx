import { maxPageSize } from '@deskhand/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, OptionSheet } from '../../../components';
import { joinDetails } from '../../../format';
import { useAppSelector, useRead } from '../../../hooks';

type Props = {
  jobId: string | undefined;
  onChange: (jobId: string | undefined) => void;
};

/** Offers the newest jobs. An older one opens its funnel from its own menu. */
export const JobChip = ({ jobId = '', onChange }: Props): ReactElement => {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  const jobs =
    useRead('listJobs', { query: { limit: maxPageSize } }).data?.items ?? [];
  const title = useAppSelector(state => state.cache.job[jobId]?.title);
  const allJobs = t('activity.funnel.allJobs');

  return (
    <>
      <Chip
        chevron
        icon="briefcase-outline"
        label={jobId ? (title ?? t('activity.funnel.job')) : allJobs}
        onPress={() => setChoosing(true)}
      />
      <OptionSheet
        visible={choosing}
        onClose={() => setChoosing(false)}
        title={t('activity.funnel.job')}
        options={[
          { value: '', label: allJobs },
          ...jobs.map(job => ({
            value: job.id,
            label: job.title,
            detail: joinDetails(
              job.clientName,
              t(`timeline.choices.status.${job.status}`),
            ),
          })),
        ]}
        value={jobId}
        onChange={id => onChange(id || undefined)}
      />
    </>
  );
};
