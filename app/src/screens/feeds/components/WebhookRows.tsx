import type { Webhook } from '@deskhand/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row, RowGroup, SectionLabel } from '../../../components';
import { useAppSelector } from '../../../hooks';
import { selectOnline } from '../../../redux/selectors';
import { describeLastTry } from '../statusText';
import { NewWebhookSheet } from './NewWebhookSheet';
import { WebhookSheet } from './WebhookSheet';

type Props = {
  webhooks: Webhook[] | undefined;
  onChanged: () => Promise<void>;
};

export const WebhookRows = ({
  webhooks = [],
  onChanged,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const online = useAppSelector(selectOnline);
  const [sheet, setSheet] = useState<'new' | 'chosen'>();
  const [chosenId, setChosenId] = useState<string>();
  const chosen = webhooks.find(({ id }) => id === chosenId);
  const close = (): void => setSheet(undefined);

  function choose({ id }: Webhook): void {
    setChosenId(id);
    setSheet('chosen');
  }

  return (
    <View>
      <SectionLabel label={t('feeds.webhooks.section')} />
      <RowGroup>
        {webhooks.map(webhook => (
          <Row
            key={webhook.id}
            chevron
            icon="webhook"
            hue={webhook.failure ? 'bad' : 'sky'}
            numberOfLines={1}
            title={webhook.url.replace(/^https:\/\//, '')}
            subtitle={describeLastTry(webhook)}
            value={webhook.enabled ? undefined : t('feeds.boards.off')}
            disabled={!online}
            onPress={() => choose(webhook)}
          />
        ))}
        <Row
          icon="plus"
          hue="brand"
          title={t('feeds.webhooks.add')}
          titleColor="brandInk"
          subtitle={t(
            online ? 'feeds.webhooks.purpose' : 'common.needsConnection',
          )}
          disabled={!online}
          onPress={() => setSheet('new')}
        />
      </RowGroup>
      <NewWebhookSheet
        key={webhooks.length}
        visible={sheet === 'new'}
        onClose={close}
        onCreated={webhook => onChanged().then(() => choose(webhook))}
      />
      {chosen && (
        <WebhookSheet
          webhook={chosen}
          visible={sheet === 'chosen'}
          onClose={close}
          onChanged={onChanged}
        />
      )}
    </View>
  );
};
