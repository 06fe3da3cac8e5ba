import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, RowGroup } from '../../../components';
import { useAppSelector } from '../../../hooks';
import { useScreens } from '../../../navigation/useScreens';
import { selectIsManager } from '../../../redux/selectors';
import { useMailbox } from '../useMailbox';

type Props = { onNavigate?: () => void };

/** Shows the connected mailbox's address. For managers it links to the Mailbox screen. */
export const MailboxLink = ({ onNavigate }: Props): ReactElement | null => {
  const { t } = useTranslation();
  const { open } = useScreens();
  const isManager = useAppSelector(selectIsManager);
  const { data } = useMailbox();
  const mailbox = data?.mailbox;

  function openMailbox(): void {
    onNavigate?.();
    open('Mailbox');
  }

  return mailbox || (data && isManager) ? (
    <RowGroup>
      <Row
        chevron={isManager}
        icon="email-sync-outline"
        hue="sky"
        title={mailbox?.address ?? t('mailbox.connect')}
        subtitle={t(
          mailbox ? `mailbox.status.${mailbox.status}` : 'mailbox.purpose',
        )}
        onPress={isManager ? openMailbox : undefined}
      />
    </RowGroup>
  ) : null;
};
