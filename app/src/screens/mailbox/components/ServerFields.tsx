import { imapPorts, imapSecurities } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Columns, Field, SelectField } from '../../../components';
import type { Fields } from '../../../hooks';
import type { SetupValues } from '../setup';

type Props = { form: Fields<SetupValues> };

export const ServerFields = ({ form }: Props): ReactElement => {
  const { t } = useTranslation();

  function chooseSecurity(chosen: SetupValues['security']): void {
    const { port, security } = form.values;
    if (Number(port) === imapPorts[security]) {
      form.set('port', String(imapPorts[chosen]));
    }
    form.set('security', chosen);
  }

  return (
    <>
      <Field
        kind="url"
        label={t('mailbox.form.host')}
        placeholder={t('mailbox.form.hostExample')}
        {...form.text('host', 'port')}
      />
      <Columns>
        <SelectField
          label={t('mailbox.form.security')}
          options={imapSecurities.map(value => ({
            value,
            label: t(`mailbox.form.securities.${value}`),
          }))}
          {...form.control('security')}
          onChange={chooseSecurity}
        />
        <Field
          kind="number"
          label={t('mailbox.form.port')}
          {...form.text('port', 'username')}
        />
      </Columns>
      <Field
        kind="verbatim"
        label={t('mailbox.form.username')}
        placeholder={t('mailbox.form.usernameDefault')}
        {...form.text('username', 'folder')}
      />
      <Field
        kind="verbatim"
        label={t('mailbox.form.folder')}
        hint={t('mailbox.form.folderHint')}
        {...form.text('folder')}
      />
    </>
  );
};
