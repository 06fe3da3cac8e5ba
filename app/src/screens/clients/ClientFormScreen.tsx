import type { Client } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/connected';
import { useRefusedBody, useSubmit } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { useScreens } from '../../navigation/useScreens';
import { newId } from '../../services/newId';
import { RecordFallback, useEditedRecord } from '../records';
import { ClientFields } from './components/ClientFields';
import { useClientForm } from './useClientForm';

type Props = { client: Client | undefined; fix: string | undefined };

const ClientForm = ({ client, fix }: Props): ReactElement => {
  const { t } = useTranslation();
  const { back, replace } = useScreens();
  const submit = useSubmit();
  const refused = useRefusedBody<Partial<Client>>(fix);
  const form = useClientForm({ ...client, ...refused });

  const save = (): Promise<void> =>
    form.submit(async values => {
      const id = client?.id ?? refused?.id ?? newId();
      const outcome = await (client
        ? submit(
            'updateClient',
            { params: { id }, body: { ...refused, ...form.changes } },
            fix,
          )
        : submit('createClient', { body: { ...values, id } }, fix));
      if (outcome.status === 'refused') {
        return outcome.problem;
      }
      return client || fix ? back() : replace('Client', { id });
    });

  return (
    <FormScreen
      title={t(client ? 'clients.edit' : 'clients.new')}
      form={form}
      saveLabel={t('clients.save')}
      onSave={save}
    >
      <ClientFields form={form} onSave={save} />
    </FormScreen>
  );
};

const ClientFormScreen = ({
  route: { params = {} },
}: ScreenProps<'ClientForm'>): ReactElement => {
  const read = useEditedRecord('client', params.id);
  return params.id && !read.data ? (
    <RecordFallback type="client" read={read} />
  ) : (
    <ClientForm client={read.data} fix={params.fix} />
  );
};

export default ClientFormScreen;
