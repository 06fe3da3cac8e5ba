import type { Mailbox } from '@deskhand/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Field, IconButton, SelectField } from '../../../components';
import { ConnectionNeeded, FormScreen } from '../../../components/connected';
import { useSyncEngine } from '../../../context/SyncEngineContext';
import { useToast } from '../../../context/ToastContext';
import { useFields } from '../../../hooks';
import { useScreens } from '../../../navigation/useScreens';
import { spacing } from '../../../theme';
import {
  validateSetup,
  olderDayOptions,
  getInitialValues,
  buildRequestBody,
  type Provider,
} from '../setup';
import { ServerFields } from './ServerFields';
import { TeamVisibilityWarning } from './TeamVisibilityWarning';

type Props = { provider: Provider; saved?: Mailbox };

export const MailboxForm = ({ provider, saved }: Props): ReactElement => {
  const { t } = useTranslation();
  const { call } = useSyncEngine();
  const { back } = useScreens();
  const { showToast } = useToast();
  const isPreset = provider !== 'other';
  const needsPassword = !saved || saved.status === 'needs_password';
  const [serverShown, setServerShown] = useState(!isPreset || !needsPassword);
  const [passwordShown, setPasswordShown] = useState(false);
  const form = useFields(getInitialValues(provider, saved), values =>
    validateSetup(values, needsPassword),
  );

  // Bypasses the offline queue, which would persist the password on the device.
  const saveMailbox = (): Promise<void> =>
    form.submit(async values => {
      await call('connectMailbox', { body: buildRequestBody(values) });
      back();
      if (needsPassword) {
        showToast({ message: t('mailbox.form.connected') });
      }
    });

  return (
    <FormScreen
      title={t(
        saved ? 'mailbox.form.settings' : `mailbox.providers.${provider}.name`,
      )}
      form={form}
      saveLabel={t(saved ? 'mailbox.form.save' : 'mailbox.form.connect')}
      onSave={saveMailbox}
    >
      <ConnectionNeeded />
      <TeamVisibilityWarning />
      <Field
        kind="email"
        label={t('mailbox.form.address')}
        {...form.text('address', 'password')}
      />
      <Field
        kind={passwordShown ? 'verbatim' : 'password'}
        autoFocus={saved && needsPassword}
        label={t(
          isPreset ? 'mailbox.form.appPassword' : 'mailbox.form.password',
        )}
        hint={t(
          needsPassword
            ? `mailbox.providers.${provider}.help`
            : 'mailbox.form.passwordKept',
        )}
        action={
          <IconButton
            icon={passwordShown ? 'eye-off-outline' : 'eye-outline'}
            size={20}
            color="inkSoft"
            label={t(
              `mailbox.form.${passwordShown ? 'hidePassword' : 'showPassword'}`,
            )}
            style={styles.reveal}
            onPress={() => setPasswordShown(!passwordShown)}
          />
        }
        {...form.text('password', serverShown ? 'host' : undefined)}
      />
      {!saved && (
        <SelectField
          label={t('mailbox.form.startFrom')}
          options={(['0', ...olderDayOptions] as const).map(value => ({
            value,
            label: t(`mailbox.ranges.${value}`),
          }))}
          {...form.control('olderDays')}
        />
      )}
      {serverShown ? (
        <ServerFields form={form} />
      ) : (
        <Button
          variant="quiet"
          icon="chevron-down"
          label={t('mailbox.form.serverSettings')}
          onPress={() => setServerShown(true)}
        />
      )}
    </FormScreen>
  );
};

const styles = StyleSheet.create({ reveal: { marginRight: -spacing.md } });
