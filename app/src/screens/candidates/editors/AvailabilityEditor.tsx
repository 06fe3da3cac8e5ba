import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Columns, DateField } from '../../../components';
import type { CandidateForm } from '../form';
import { CandidateField } from '../form/CandidateField';
import { AnswerField } from './AnswerField';

type Props = { form: CandidateForm };

export const AvailabilityEditor = ({ form }: Props): ReactElement => {
  const { t } = useTranslation();
  return (
    <>
      <Columns>
        <CandidateField form={form} name="payNow" next="payWanted" />
        <CandidateField form={form} name="payWanted" next="noticePeriod" />
      </Columns>
      <AnswerField form={form} name="noticePeriod" next="rightToWork" />
      <DateField
        label={t('candidates.fields.availableFrom')}
        onClear={() => form.set('availableFrom', null)}
        {...form.control('availableFrom')}
      />
      <AnswerField form={form} name="rightToWork" />
    </>
  );
};
