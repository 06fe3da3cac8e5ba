import type { Mailbox } from '@deskhand/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, OptionSheet, Row, RowGroup } from '../../../components';
import { useSyncEngine } from '../../../context/SyncEngineContext';
import { useToast } from '../../../context/ToastContext';
import { daysSince } from '../../../format';
import { useAppSelector, useServerAction } from '../../../hooks';
import { useScreens } from '../../../navigation/useScreens';
import { selectOnline } from '../../../redux/selectors';
import { olderDayOptions } from '../setup';

type Props = { mailbox: Mailbox; onChanged: () => Promise<void> };

export const MailboxActions = ({
  mailbox: { address, host, since },
  onChanged,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { call } = useSyncEngine();
  const { open } = useScreens();
  const { showToast } = useToast();
  const { run, busy } = useServerAction();
  const disabled = !useAppSelector(selectOnline) || busy;
  const [activeDialog, setActiveDialog] = useState<'older' | 'disconnect'>();
  const closeDialog = (): void => setActiveDialog(undefined);

  async function fetchOlderMail(days: string): Promise<void> {
    await call('fetchOlderMail', { body: { olderDays: Number(days) } });
    showToast({ message: t('mailbox.older.started') });
    await onChanged();
  }

  function disconnectMailbox(): void {
    closeDialog();
    run(() => call('disconnectMailbox', {}).then(onChanged));
  }

  return (
    <>
      <RowGroup>
        <Row
          chevron
          icon="history"
          hue="violet"
          title={t('mailbox.older.title')}
          disabled={disabled}
          onPress={() => setActiveDialog('older')}
        />
        <Row
          chevron
          icon="cog-outline"
          hue="slate"
          title={t('mailbox.form.settings')}
          subtitle={host}
          disabled={disabled}
          onPress={() => open('MailboxForm')}
        />
        <Row
          icon="link-variant-off"
          hue="bad"
          title={t('mailbox.disconnect.label')}
          titleColor="badInk"
          disabled={disabled}
          onPress={() => setActiveDialog('disconnect')}
        />
      </RowGroup>
      <OptionSheet
        visible={activeDialog === 'older'}
        onClose={closeDialog}
        title={t('mailbox.older.title')}
        subtitle={t('mailbox.older.detail')}
        options={olderDayOptions.map(value => ({
          value,
          label: t(`mailbox.ranges.${value}`),
          ...(Number(value) <= daysSince(since) && {
            disabled: true,
            detail: t('mailbox.older.already'),
          }),
        }))}
        onChange={days => run(() => fetchOlderMail(days))}
      />
      <Dialog
        visible={activeDialog === 'disconnect'}
        onClose={closeDialog}
        icon="link-variant-off"
        hue="bad"
        title={t('mailbox.disconnect.question')}
        message={t('mailbox.disconnect.consequence', { address })}
        actions={[
          {
            label: t('mailbox.disconnect.label'),
            variant: 'danger',
            onPress: disconnectMailbox,
          },
        ]}
      />
    </>
  );
};
