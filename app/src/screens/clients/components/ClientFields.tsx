import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '../../../components';
import type { Fields } from '../../../hooks';
import type { ClientValues } from '../useClientForm';

type Props = { form: Fields<ClientValues>; onSave: () => void };

export const ClientFields = ({ form, onSave }: Props): ReactElement => {
  const { t } = useTranslation();
  return (
    <>
      <Field
        kind="name"
        label={t('clients.name')}
        placeholder={t('clients.namePlaceholder')}
        onShortcutSubmit={onSave}
        {...form.text('name', 'website')}
      />
      <Field
        kind="url"
        label={t('clients.website')}
        placeholder={t('clients.websitePlaceholder')}
        onShortcutSubmit={onSave}
        {...form.text('website', 'industry')}
      />
      <Field
        label={t('clients.industry')}
        placeholder={t('clients.industryPlaceholder')}
        onShortcutSubmit={onSave}
        {...form.text('industry')}
      />
    </>
  );
};
