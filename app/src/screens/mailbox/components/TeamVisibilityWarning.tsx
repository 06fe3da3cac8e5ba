import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components';

export const TeamVisibilityWarning = (): ReactElement => {
  const { t } = useTranslation();
  return (
    <Banner
      hue="amber"
      icon="account-multiple-outline"
      message={t('mailbox.form.shared')}
      detail={t('mailbox.form.sharedDetail')}
    />
  );
};
