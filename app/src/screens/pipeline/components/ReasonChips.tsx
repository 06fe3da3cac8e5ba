import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components';

type Props = { onReject(reason: string): void };

const reasons = ['skills', 'salary', 'withdrew', 'client'] as const;

/** Each chip makes the rejection itself, so giving a reason costs no extra tap. */
export const ReasonChips = ({ onReject }: Props): ReactElement[] => {
  const { t } = useTranslation();
  return reasons.map(key => {
    const reason = t(`pipeline.reasons.${key}`);
    return (
      <Chip
        key={key}
        label={reason}
        aria-label={t('pipeline.rejectFor', { reason })}
        onPress={() => onReject(reason)}
      />
    );
  });
};
