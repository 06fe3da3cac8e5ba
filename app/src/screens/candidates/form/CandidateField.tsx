import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Field, type FieldProps } from '../../../components';
import type { CandidateForm } from './useCandidateForm';

type TextName =
  | 'firstName'
  | 'lastName'
  | 'email'
  | 'phone'
  | 'title'
  | 'location'
  | 'employer'
  | 'payNow'
  | 'payWanted'
  | 'noticePeriod'
  | 'rightToWork'
  | 'source';

export type CandidateFieldProps = Partial<FieldProps> & {
  form: CandidateForm;
  name: TextName;
  next?: Parameters<CandidateForm['focus']>[0];
};

/** One line of a candidate's details, with its label and placeholder. */
export const CandidateField = ({
  form,
  name,
  next,
  ...field
}: CandidateFieldProps): ReactElement => {
  const { t } = useTranslation();
  const placeholders: Partial<Record<TextName, string>> = t(
    'candidates.placeholders',
    { returnObjects: true },
  );
  return (
    <Field
      label={t(`candidates.fields.${name}`)}
      placeholder={placeholders[name]}
      onShortcutSubmit={form.save}
      {...form.text(name, next)}
      {...field}
    />
  );
};
