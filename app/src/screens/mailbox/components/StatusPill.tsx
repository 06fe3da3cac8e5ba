import type { Mailbox } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../../components';

type Props = Pick<Mailbox, 'status'>;

export const StatusPill = ({ status }: Props): ReactElement => {
  const { t } = useTranslation();
  const label = t(`mailbox.status.${status}`);
  return status === 'connected' ? (
    <Pill hue="good" icon="check" label={label} />
  ) : (
    <Pill hue="amber" icon="alert" label={label} />
  );
};
