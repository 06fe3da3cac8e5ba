import {
  useEffect,
  useState,
  useSyncExternalStore,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { Dialog, Row } from '../../../components';
import { notifier } from '../../../services/notifications/notifier';
import { noticePermission } from '../../../services/notifications/permission';

export const NotificationsRow = (): ReactElement => {
  const { t } = useTranslation();
  const permission =
    useSyncExternalStore(
      noticePermission.subscribe,
      noticePermission.current,
    ) ?? 'unasked';
  const [explaining, setExplaining] = useState(false);
  const isUnasked = permission === 'unasked';
  const change = isUnasked ? noticePermission.ask : notifier.openSettings;

  useEffect(() => {
    // The user may be back from the system's settings.
    const returns = AppState.addEventListener(
      'change',
      noticePermission.refresh,
    );
    return () => returns.remove();
  }, []);

  function onPress(): void {
    setExplaining(false);
    change?.().catch(console.warn);
  }

  return (
    <>
      <Row
        chevron
        icon={permission === 'granted' ? 'bell-outline' : 'bell-off-outline'}
        hue="slate"
        title={t('notifications.title')}
        subtitle={t(`notifications.${permission}.value`)}
        onPress={() => setExplaining(true)}
      />
      <Dialog
        visible={explaining}
        onClose={() => setExplaining(false)}
        icon="bell-outline"
        title={t(`notifications.${permission}.title`)}
        message={t(`notifications.${permission}.message`)}
        cancelLabel={t('common.close')}
        actions={
          change
            ? [
                {
                  label: t(
                    isUnasked
                      ? 'notifications.turnOn'
                      : 'notifications.openSettings',
                  ),
                  onPress,
                },
              ]
            : []
        }
      />
    </>
  );
};
