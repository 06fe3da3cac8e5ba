import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, Row, RowGroup } from '../../../components';
import { useSyncEngine } from '../../../context/SyncEngineContext';
import { useAppSelector } from '../../../hooks';
import { useScreens } from '../../../navigation/useScreens';
import { selectUnsyncedCount } from '../../../redux/selectors';

export const SignOutRow = (): ReactElement => {
  const { t } = useTranslation();
  const { open } = useScreens();
  const { signOut, resume } = useSyncEngine();
  const count = useAppSelector(selectUnsyncedCount);
  const [asking, setAsking] = useState(false);

  const syncNow = (): void => {
    setAsking(false);
    resume();
    open('Sync');
  };

  return (
    <>
      <RowGroup>
        <Row
          icon="logout"
          hue="bad"
          titleColor="badInk"
          title={t('more.signOut.label')}
          onPress={() => (count > 0 ? setAsking(true) : signOut())}
        />
      </RowGroup>
      <Dialog
        visible={asking}
        onClose={() => setAsking(false)}
        icon="cloud-alert-outline"
        hue="amber"
        title={t('more.signOut.unsynced', { count })}
        message={t('more.signOut.consequence')}
        cancelLabel={t('more.signOut.stay')}
        actions={[
          { label: t('more.signOut.syncNow'), onPress: syncNow },
          {
            label: t('more.signOut.discard'),
            variant: 'danger',
            onPress: signOut,
          },
        ]}
      />
    </>
  );
};
