import { agencyPatchSchema, errorsIn } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Field,
  IconButton,
  Row,
  RowGroup,
  SelectField,
  type Option,
} from '../../components';
import {
  ConnectionNeeded,
  FormScreen,
  SyncBanner,
} from '../../components/connected';
import { useSyncEngine } from '../../context/SyncEngineContext';
import { useAppSelector, useFields, useRead, useSharing } from '../../hooks';
import { useScreens } from '../../navigation/useScreens';
import { selectAgency, selectOnline } from '../../redux/selectors';
import { accountReceived } from '../../redux/slice/accountSlice';

const choiceFields = ['country', 'timeZone', 'currency'] as const;

/** The value in force is shown even while the list is missing, or knows it by another name. */
function including(value: string | null, options: Option[] = []): Option[] {
  return !value || options.some(option => option.value === value)
    ? options
    : [{ value, label: value }, ...options];
}

const AgencyScreen = (): ReactElement => {
  const { t } = useTranslation();
  const { call, store } = useSyncEngine();
  const { back } = useScreens();
  const { copy } = useSharing();
  const online = useAppSelector(selectOnline);
  const { name, country, timeZone, currency, inboundAddress } =
    useAppSelector(selectAgency);
  const choices = useRead('getAgencyChoices', {});
  const form = useFields({ name, country, timeZone, currency }, values =>
    errorsIn(agencyPatchSchema, values),
  );

  const save = (): Promise<void> =>
    form.submit(async () => {
      store.dispatch(
        accountReceived(await call('updateAgency', { body: form.changes })),
      );
      back();
    });

  return (
    <FormScreen
      title={t('agency.title')}
      form={form}
      saveLabel={t('agency.save')}
      onSave={save}
      header={<SyncBanner hideOffline read={choices} />}
    >
      <ConnectionNeeded />
      <Field
        kind="name"
        label={t('agency.name')}
        readOnly={!online}
        {...form.text('name')}
      />
      {choiceFields.map(field => (
        <SelectField
          key={field}
          searchable
          label={t(`agency.${field}.label`)}
          hint={t(`agency.${field}.hint`)}
          placeholder={t('agency.choose')}
          options={including(form.values[field], choices.data?.[field])}
          disabled={!online}
          {...form.control(field)}
        />
      ))}
      <RowGroup>
        <Row
          icon="email-arrow-left-outline"
          hue="sky"
          title={t('agency.inboundAddress')}
          subtitle={inboundAddress}
          action={
            <IconButton
              icon="content-copy"
              size={20}
              color="brandInk"
              label={t('inbox.address.copy')}
              onPress={() => copy(inboundAddress)}
            />
          }
        />
      </RowGroup>
    </FormScreen>
  );
};

export default AgencyScreen;
