import type { Job } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../fields/SelectField';
import { joinDetails } from '../../format';
import { useJobsTakingCandidates } from '../../hooks/useJobList';

type Props = {
  job: Job | null;
  label?: string;
  /** Shown while `job` is null. */
  emptyHint?: string;
  isSuggested?: boolean;
  onChange: (job: Job | null) => void;
};

export const JobField = ({
  job,
  label,
  emptyHint,
  isSuggested,
  onChange,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { jobs } = useJobsTakingCandidates();
  const choices = job ? [job, ...jobs.filter(({ id }) => id !== job.id)] : jobs;

  return (
    <SelectField
      label={label ?? t('resumes.job')}
      hint={joinDetails(
        job ? job.clientName : emptyHint,
        isSuggested && t('resumes.suggested'),
      )}
      value={job?.id ?? 'none'}
      options={[
        { value: 'none', label: t('resumes.noJob') },
        ...choices.map(({ id, title, clientName, location }) => ({
          value: id,
          label: title,
          detail: joinDetails(clientName, location),
        })),
      ]}
      onChange={id =>
        onChange(choices.find(choice => choice.id === id) ?? null)
      }
    />
  );
};
