import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkButton, Row, Span } from '../../components';
import { useAddress } from './useAddress';

type Props = Pick<ComponentProps<typeof Row>, 'onPress' | 'onLongPress'> & {
  address: string;
};

/** A person's email address on their record, flagged if mail to it has bounced. */
export const AddressRow = ({ address, ...touch }: Props): ReactElement => {
  const { t } = useTranslation();
  const { bounce, clear } = useAddress(address);
  return (
    <Row
      icon="email-outline"
      title={address}
      titleVariant="body"
      subtitle={bounce && <Span color="badInk">{t('mail.bounce.flag')}</Span>}
      action={clear && <LinkButton small {...clear} />}
      {...touch}
    />
  );
};
