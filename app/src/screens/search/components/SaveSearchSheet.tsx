import {
  errorsIn,
  newSavedSearchSchema,
  savedSearchLimits,
  type SearchCriteria,
} from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Field, Sheet } from '../../../components';
import { useToast } from '../../../context/ToastContext';
import { useFields, useSubmit } from '../../../hooks';
import { newId } from '../../../services/newId';

type Props = {
  criteria: SearchCriteria;
  visible: boolean;
  onClose: () => void;
};

export const SaveSearchSheet = ({
  criteria,
  visible,
  onClose,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const submit = useSubmit();
  const form = useFields(
    { name: criteria.q.trim().slice(0, savedSearchLimits.nameLength) },
    values => errorsIn(newSavedSearchSchema, { ...values, criteria }),
  );

  const save = (): Promise<void> =>
    form.submit(async ({ name }) => {
      const outcome = await submit('saveSearch', {
        body: { id: newId(), name, criteria },
      });
      if (outcome.status === 'refused') {
        return outcome.problem;
      }
      onClose();
      showToast({ tone: 'success', message: t('search.saved.done') });
    });
  const name = form.text('name');

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={t('search.saved.open')}
      footer={
        <Button
          label={t('search.saved.save')}
          busy={form.busy}
          onPress={save}
        />
      }
    >
      <Field
        autoFocus
        selectTextOnFocus
        label={t('search.saved.name')}
        onSubmitEditing={save}
        {...name}
        error={name.error ?? form.message}
      />
    </Sheet>
  );
};
