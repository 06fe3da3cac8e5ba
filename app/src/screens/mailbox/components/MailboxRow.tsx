import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../components';
import { useScreens } from '../../../navigation/useScreens';
import { useMailbox } from '../useMailbox';
import { StatusPill } from './StatusPill';

/** The entry on the More screen. */
export const MailboxRow = (): ReactElement => {
  const { t } = useTranslation();
  const { open } = useScreens();
  const status = useMailbox().data?.mailbox?.status;
  return (
    <Row
      chevron
      icon="email-sync-outline"
      hue="sky"
      title={t('mailbox.title')}
      trailing={status && <StatusPill status={status} />}
      onPress={() => open('Mailbox')}
    />
  );
};
