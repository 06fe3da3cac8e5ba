import type { MissedMessage } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row, RowGroup, SectionLabel } from '../../../components';
import { useSyncEngine } from '../../../context/SyncEngineContext';
import {
  formatDay,
  formatFileSize,
  formatTime,
  joinDetails,
} from '../../../format';
import { useServerAction } from '../../../hooks';

type Props = { missed: MissedMessage[]; onChanged: () => Promise<void> };

export const MissedMail = ({
  missed,
  onChanged,
}: Props): ReactElement | null => {
  const { t } = useTranslation();
  const { call } = useSyncEngine();
  const { run } = useServerAction();
  const hasOversized = missed.some(({ reason }) => reason === 'too_large');
  const dismissAction = {
    label: t('mailbox.missed.dismiss'),
    onPress: () => run(() => call('dismissOversizedMail', {}).then(onChanged)),
  };

  return missed.length === 0 ? null : (
    <View>
      <SectionLabel
        label={t('mailbox.missed.section')}
        action={hasOversized ? dismissAction : undefined}
      />
      <RowGroup>
        {missed.map(({ uid, reason, receivedAt, sizeBytes }) => (
          <Row
            key={uid}
            icon="email-alert-outline"
            hue="amber"
            title={t(`mailbox.missed.${reason}`)}
            subtitle={joinDetails(
              formatDay(receivedAt),
              formatTime(receivedAt),
              formatFileSize(sizeBytes),
            )}
          />
        ))}
      </RowGroup>
    </View>
  );
};
