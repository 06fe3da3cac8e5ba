import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, ScrollBody, TopBar } from '../../components';
import { ReadFallback } from '../../components/connected';
import { useRead } from '../../hooks';
import type { ScreenProps } from '../../navigation/types';
import { useScreens } from '../../navigation/useScreens';
import { sizes } from '../../theme';
import { MailboxForm } from './components/MailboxForm';
import { getProvider, providers } from './setup';

const MailboxFormScreen = ({
  route: { params },
}: ScreenProps<'MailboxForm'>): ReactElement => {
  const { t } = useTranslation();
  const { back } = useScreens();
  const selectedProvider = providers.find(name => name === params?.provider);
  const read = useRead('getMailbox', selectedProvider ? undefined : {});
  const saved = read.data?.mailbox;

  if (saved) {
    return <MailboxForm provider={getProvider(saved)} saved={saved} />;
  }
  return selectedProvider || read.data ? (
    <MailboxForm provider={selectedProvider ?? 'other'} />
  ) : (
    <Screen maxWidth={sizes.form}>
      <TopBar title={t('mailbox.form.settings')} onClose={back} />
      <ScrollBody>
        <ReadFallback read={read} errorTitle={t('mailbox.loadFailed')} />
      </ScrollBody>
    </Screen>
  );
};

export default MailboxFormScreen;
