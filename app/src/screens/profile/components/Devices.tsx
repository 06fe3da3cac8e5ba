import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row, RowGroup, SectionLabel } from '../../../components';
import { ReadFallback } from '../../../components/connected';
import { useSyncEngine } from '../../../context/SyncEngineContext';
import { useToast } from '../../../context/ToastContext';
import { formatDay } from '../../../format';
import { useAppSelector, useRead, useServerAction } from '../../../hooks';
import { selectOnline } from '../../../redux/selectors';

export const Devices = (): ReactElement => {
  const { t } = useTranslation();
  const { call } = useSyncEngine();
  const { showToast } = useToast();
  const { run, busy } = useServerAction();
  const online = useAppSelector(selectOnline);
  const read = useRead('listSessions', {});

  const signOutOthers = async (): Promise<void> => {
    await call('endOtherSessions', {});
    await read.reload();
    showToast({ message: t('profile.devices.signedOut') });
  };

  return (
    <View>
      <SectionLabel label={t('profile.devices.title')} />
      {read.data ? (
        <RowGroup>
          {read.data.items.map(({ device, current, createdAt, lastSeenAt }) => (
            <Row
              key={createdAt}
              icon="cellphone-link"
              hue={current ? 'good' : 'slate'}
              title={device ?? t('profile.devices.unnamed')}
              subtitle={
                current
                  ? t('profile.devices.current')
                  : t('profile.devices.lastUsed', {
                      day: formatDay(lastSeenAt),
                    })
              }
            />
          ))}
          {read.data.items.length > 1 && (
            <Row
              icon="logout"
              hue="brand"
              titleColor="brandInk"
              title={t('profile.devices.signOutOthers')}
              subtitle={online ? undefined : t('common.needsConnection')}
              disabled={busy || !online}
              onPress={() => run(signOutOthers)}
            />
          )}
        </RowGroup>
      ) : (
        <ReadFallback
          compact
          read={read}
          errorTitle={t('profile.devices.loadFailed')}
        />
      )}
    </View>
  );
};
