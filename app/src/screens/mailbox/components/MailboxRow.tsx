import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Inline } from '../../../components';
import { ScreenRow } from '../../../navigation/ScreenRow';
import { useMailbox } from '../useMailbox';
import { StatusPill } from './StatusPill';

/** The entry on the More screen. */
export const MailboxRow = (): ReactElement => {
  const { t } = useTranslation();
  const status = useMailbox().data?.mailbox?.status;
  return (
    <ScreenRow
      icon="email-sync-outline"
      hue="sky"
      title={t('mailbox.title')}
      screen="Mailbox"
    >
      {status && (
        <Inline>
          <StatusPill status={status} />
        </Inline>
      )}
    </ScreenRow>
  );
};
