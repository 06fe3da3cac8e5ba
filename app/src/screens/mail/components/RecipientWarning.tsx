import { fullName } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components';
import { useAppSelector } from '../../../hooks';
import { selectObjector } from '../selectors';
import { useAddress } from '../useAddress';

type Props = { address: string };

export const RecipientWarning = ({ address }: Props): ReactElement => {
  const { t } = useTranslation();
  const { bounce, clear } = useAddress(address);
  const objector = useAppSelector(state => selectObjector(state, address));
  return (
    <>
      {objector && (
        <Banner
          hue="amber"
          icon="account-cancel-outline"
          message={t('notes.contact.warning', { name: fullName(objector) })}
        />
      )}
      {bounce && (
        <Banner
          hue="amber"
          message={t('mail.bounce.warning', { address })}
          detail={bounce.reason}
          action={clear}
        />
      )}
    </>
  );
};
