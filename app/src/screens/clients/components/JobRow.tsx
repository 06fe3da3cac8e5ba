import { countCards, type Job } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../components';
import { joinDetails } from '../../../format';
import { useAppSelector } from '../../../hooks';
import { useScreens } from '../../../navigation/useScreens';
import { selectStages } from '../../../redux/selectors';
import { JobStatusPill } from '../../../components/labels/JobStatusPill';

type Props = { job: Job };

export const JobRow = ({ job }: Props): ReactElement => {
  const { t } = useTranslation();
  const { openRecord } = useScreens();
  const count = countCards(job, useAppSelector(selectStages));
  return (
    <Row
      chevron
      title={job.title}
      subtitle={joinDetails(
        job.location,
        t('clients.jobs.candidates', { count }),
      )}
      numberOfLines={2}
      pill={<JobStatusPill status={job.status} />}
      onPress={() => openRecord('job', job.id)}
    />
  );
};
