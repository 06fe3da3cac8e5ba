import type { Webhook } from '@deskhand/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  Dialog,
  FieldFrame,
  RowGroup,
  Sheet,
  SwitchRow,
} from '../../../components';
import { useSyncEngine } from '../../../context/SyncEngineContext';
import { useServerAction } from '../../../hooks';
import { describeLastTry } from '../statusText';
import { CopyBox } from '../../../components/connected/CopyBox';

type Props = {
  webhook: Webhook;
  visible: boolean;
  onClose: () => void;
  onChanged: () => Promise<void>;
};

export const WebhookSheet = ({
  webhook,
  onChanged,
  ...sheet
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { call } = useSyncEngine();
  const { run } = useServerAction();
  const test = useServerAction();
  const [asking, setAsking] = useState(false);
  const params = { id: webhook.id };

  function remove(): void {
    setAsking(false);
    sheet.onClose();
    run(() => call('deleteWebhook', { params }).then(onChanged));
  }

  return (
    <>
      <Sheet
        {...sheet}
        title={t('feeds.webhooks.one')}
        subtitle={webhook.url}
        footer={
          <>
            <Button
              variant="outline"
              icon="send-outline"
              label={t('feeds.webhooks.test')}
              busy={test.busy}
              onPress={() =>
                test.run(() => call('testWebhook', { params }).then(onChanged))
              }
            />
            <Button
              variant="quietDanger"
              label={t('feeds.webhooks.delete')}
              onPress={() => setAsking(true)}
            />
          </>
        }
      >
        <RowGroup>
          <SwitchRow
            title={t('feeds.webhooks.enabled')}
            subtitle={describeLastTry(webhook)}
            checked={webhook.enabled}
            onChange={enabled =>
              run(() =>
                call('updateWebhook', { params, body: { enabled } }).then(
                  onChanged,
                ),
              )
            }
          />
        </RowGroup>
        {webhook.failure ? (
          <Banner hue="bad" message={webhook.failure} />
        ) : null}
        <FieldFrame
          label={t('feeds.webhooks.secret')}
          hint={t('feeds.webhooks.secretHint')}
        >
          <CopyBox
            text={webhook.secret}
            label={t('feeds.webhooks.copySecret')}
          />
        </FieldFrame>
      </Sheet>
      <Dialog
        visible={asking}
        onClose={() => setAsking(false)}
        icon="trash-can-outline"
        hue="bad"
        title={t('feeds.webhooks.deleteQuestion')}
        message={t('feeds.webhooks.deleteConsequence')}
        actions={[
          { label: t('common.delete'), variant: 'danger', onPress: remove },
        ]}
      />
    </>
  );
};
