import type { Interview } from '@deskhand/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Dialog } from '../../../components';
import { hasGuests } from '../interviewValues';
import { hasEnded } from '../selectors';

type Props = { interview: Interview; onConfirm(): void };

export const CancelInterview = ({
  interview,
  onConfirm,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const label = t('interviews.cancel.action');

  return (
    <>
      <Button
        variant="quietDanger"
        label={label}
        onPress={() => setIsDialogOpen(true)}
      />
      <Dialog
        visible={isDialogOpen}
        onClose={() => setIsDialogOpen(false)}
        icon="calendar-remove-outline"
        hue="bad"
        title={t('interviews.cancel.question')}
        message={t(
          hasGuests(interview) && !hasEnded(interview)
            ? 'interviews.cancel.tellsGuests'
            : 'interviews.cancel.tellsNobody',
        )}
        cancelLabel={t('interviews.cancel.keep')}
        actions={[
          {
            label,
            variant: 'danger',
            onPress() {
              setIsDialogOpen(false);
              onConfirm();
            },
          },
        ]}
      />
    </>
  );
};
