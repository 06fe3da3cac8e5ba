import { errorsIn, newWebhookSchema, type Webhook } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Field, Sheet } from '../../../components';
import { useSyncEngine } from '../../../context/SyncEngineContext';
import { useFields } from '../../../hooks';

type Props = {
  visible: boolean;
  onClose: () => void;
  onCreated: (webhook: Webhook) => Promise<void>;
};

export const NewWebhookSheet = ({
  onCreated,
  ...sheet
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { call } = useSyncEngine();
  const form = useFields({ url: '' }, values =>
    errorsIn(newWebhookSchema, values),
  );

  const save = (): Promise<void> =>
    form.submit(async body => onCreated(await call('createWebhook', { body })));

  return (
    <Sheet
      {...sheet}
      title={t('feeds.webhooks.add')}
      footer={
        <>
          {form.message ? <Banner hue="bad" message={form.message} /> : null}
          <Button
            label={t('feeds.webhooks.save')}
            busy={form.busy}
            onPress={save}
          />
        </>
      }
    >
      <Field
        autoFocus
        kind="url"
        placeholder="https://"
        label={t('feeds.webhooks.url')}
        hint={t('feeds.webhooks.purpose')}
        onSubmitEditing={save}
        {...form.text('url')}
      />
    </Sheet>
  );
};
