import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, ScrollBody, TopBar } from '../../components';
import { ReadFallback, SyncBanner } from '../../components/connected';
import { useScreens } from '../../navigation/useScreens';
import { sizes } from '../../theme';
import { MailboxActions } from './components/MailboxActions';
import { MailboxHealth } from './components/MailboxHealth';
import { MissedMail } from './components/MissedMail';
import { ProviderList } from './components/ProviderList';
import { useMailbox } from './useMailbox';

const pollIntervalMs = 2_000;

const MailboxScreen = (): ReactElement => {
  const { t } = useTranslation();
  const { back } = useScreens();
  const read = useMailbox(pollIntervalMs);
  const mailbox = read.data?.mailbox;

  return (
    <Screen maxWidth={sizes.form}>
      <TopBar title={t('mailbox.title')} onBack={back} />
      <SyncBanner read={read} />
      <ScrollBody onRefresh={read.reload}>
        {mailbox ? (
          <>
            <MailboxHealth mailbox={mailbox} onChanged={read.reload} />
            <MissedMail missed={mailbox.missed} onChanged={read.reload} />
            <MailboxActions mailbox={mailbox} onChanged={read.reload} />
          </>
        ) : (
          <ReadFallback read={read} errorTitle={t('mailbox.loadFailed')}>
            <ProviderList />
          </ReadFallback>
        )}
      </ScrollBody>
    </Screen>
  );
};

export default MailboxScreen;
