import type { EmailMessage } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MetaItem } from '../../../components';
import { joinDetails } from '../../../format';
import { useAppSelector } from '../../../hooks';
import { selectOnline } from '../../../redux/selectors';

type Props = { email: EmailMessage };

/** How a queued or failed message stands, in a line. */
export const SendStatus = ({
  email: { status, reached, failure, version },
}: Props): ReactElement => {
  const { t } = useTranslation();
  const online = useAppSelector(selectOnline);
  return status === 'failed' ? (
    <MetaItem
      bold
      icon="alert-circle"
      color="badInk"
      label={t(`mail.outbox.${reached ?? 'failed'}`)}
    />
  ) : (
    <MetaItem
      icon="clock-outline"
      color={failure ? 'amberInk' : undefined}
      numberOfLines={4}
      label={joinDetails(
        t('mail.queued'),
        version === 0 && !online && t('mail.whenOnline'),
        failure,
      )}
    />
  );
};
