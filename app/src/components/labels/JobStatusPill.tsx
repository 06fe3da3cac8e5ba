import type { JobStatus } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from './Pill';
import type { Hue } from '../../theme';

type Props = { status: JobStatus; onPress?: () => void };

export const statusHues: Record<JobStatus, Hue> = {
  draft: 'slate',
  open: 'good',
  on_hold: 'amber',
  filled: 'brand',
  closed: 'slate',
};

export const JobStatusPill = ({ status, onPress }: Props): ReactElement => {
  const { t } = useTranslation();
  const label = t(`timeline.choices.status.${status}`);
  return (
    <Pill
      label={label}
      hue={statusHues[status]}
      large={Boolean(onPress)}
      aria-label={t('jobs.status.button', { status: label })}
      onPress={onPress}
    />
  );
};
