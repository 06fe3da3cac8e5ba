import { employmentTypes, maxOpenings, salaryPeriods } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Columns, Field, SelectField, Stepper } from '../../../components';
import { useAppSelector, type Fields } from '../../../hooks';
import { selectTeam } from '../../../redux/selectors';
import { TermsField } from '../../../components/connected/TermsField';
import { ClientField } from '../../clients/ClientField';
import { ChoiceField } from '../../../components/fields/ChoiceField';
import type { JobValues } from './jobValues';

type Props = {
  form: Fields<JobValues>;
  clientName: string | undefined;
  onSave: () => void;
};

export const JobFormFields = ({
  form,
  clientName,
  onSave,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const team = useAppSelector(selectTeam);
  const label = (name: keyof JobValues): string => t(`timeline.fields.${name}`);

  return (
    <>
      <Field
        label={label('title')}
        kind="name"
        {...form.text('title', 'location')}
      />
      <ClientField initialName={clientName} {...form.control('clientId')} />
      <Field
        label={label('location')}
        kind="name"
        placeholder={t('jobs.form.locationExample')}
        {...form.text('location', 'salaryMin')}
      />
      <ChoiceField
        label={label('employmentType')}
        choices={employmentTypes}
        labelOf={type => t(`timeline.choices.employmentType.${type}`)}
        {...form.control('employmentType')}
      />
      <Columns>
        <Field
          label={label('salaryMin')}
          kind="number"
          inputMode="decimal"
          {...form.text('salaryMin', 'salaryMax')}
        />
        <Field
          label={label('salaryMax')}
          kind="number"
          inputMode="decimal"
          {...form.text('salaryMax', 'currency')}
        />
      </Columns>
      <Columns>
        <Field
          label={label('currency')}
          kind="verbatim"
          autoCapitalize="characters"
          maxLength={3}
          {...form.text('currency', 'skills')}
        />
        <SelectField
          label={label('salaryPeriod')}
          options={salaryPeriods.map(value => ({
            value,
            label: t(`timeline.choices.salaryPeriod.${value}`),
          }))}
          {...form.control('salaryPeriod')}
        />
      </Columns>
      <Columns>
        <Stepper
          label={label('openings')}
          max={maxOpenings}
          {...form.control('openings')}
        />
        <SelectField
          label={label('ownerId')}
          options={team.map(({ id, name }) => ({ value: id, label: name }))}
          {...form.control('ownerId')}
        />
      </Columns>
      <TermsField
        field="skills"
        hint={t('jobs.form.skillsHint')}
        {...form.control('skills')}
      />
      <Field
        multiline
        label={label('description')}
        onShortcutSubmit={onSave}
        {...form.text('description')}
      />
    </>
  );
};
