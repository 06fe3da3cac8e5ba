import {
  errorsIn,
  givesClientAway,
  jobPatchSchema,
  placeOf,
  workplaces,
  type Job,
} from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Columns,
  Field,
  RowGroup,
  SelectField,
  SwitchRow,
} from '../../../components';
import { FormScreen } from '../../../components/connected';
import { useAppSelector, useFields, useRead, useSubmit } from '../../../hooks';
import { useScreens } from '../../../navigation/useScreens';
import { selectAgency, selectRecords } from '../../../redux/selectors';
import { ChoiceField } from '../../../components/fields/ChoiceField';
import { placeFieldsOf } from '../placeFields';
import { BoardRequirements } from './BoardRequirements';

type Props = { job: Job };

export const AdvertForm = ({ job }: Props): ReactElement => {
  const { t } = useTranslation();
  const { back, open } = useScreens();
  const submit = useSubmit();
  const agency = useAppSelector(selectAgency);
  const countries = useRead('getAgencyChoices', {}).data?.country;
  const latest =
    useAppSelector(state => selectRecords(state).job[job.id]) ?? job;
  const form = useFields(
    { ...placeFieldsOf(job), namesClient: job.namesClient },
    values => errorsIn(jobPatchSchema, values),
  );
  const edited = { ...latest, ...form.values };
  const { city, country } = placeOf(edited, agency.country);
  const client = latest.clientName;
  const editJob = {
    label: t('jobs.menu.edit'),
    onPress: () => open('JobForm', { id: job.id }),
  };

  const save = (): Promise<void> =>
    form.submit(async () => {
      const outcome = await submit('updateJob', {
        params: { id: job.id },
        body: form.changes,
      });
      return outcome.status === 'refused' ? outcome.problem : back();
    });

  return (
    <FormScreen
      title={t('feeds.advert.title')}
      form={form}
      saveLabel={t('feeds.advert.save')}
      onSave={save}
    >
      <RowGroup>
        <SwitchRow
          title={t('timeline.fields.namesClient')}
          subtitle={t(
            `feeds.advert.namesClient${edited.namesClient ? 'On' : 'Off'}`,
            { client },
          )}
          checked={edited.namesClient}
          onChange={checked => form.set('namesClient', checked)}
        />
      </RowGroup>
      {givesClientAway(edited) && (
        <Banner
          hue="amber"
          icon="eye-outline"
          message={t('feeds.advert.givesAway')}
          detail={t('feeds.advert.givesAwayDetail', { client })}
          action={editJob}
        />
      )}
      <ChoiceField
        label={t('timeline.fields.workplace')}
        choices={workplaces}
        labelOf={workplace => t(`timeline.choices.workplace.${workplace}`)}
        {...form.control('workplace')}
      />
      <Field
        kind="name"
        label={t('timeline.fields.city')}
        placeholder={city}
        {...form.text('city', 'region')}
      />
      <Columns>
        <Field
          kind="name"
          label={t('timeline.fields.region')}
          {...form.text('region', 'postcode')}
        />
        <Field
          kind="verbatim"
          autoCapitalize="characters"
          label={t('timeline.fields.postcode')}
          {...form.text('postcode')}
        />
      </Columns>
      <SelectField
        label={t('timeline.fields.country')}
        placeholder={country ?? undefined}
        options={countries ?? []}
        emptyText={countries ? undefined : t('common.needsConnection')}
        {...form.control('country')}
        value={country}
      />
      <BoardRequirements job={edited} action={editJob} />
    </FormScreen>
  );
};
