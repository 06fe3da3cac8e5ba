import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, Row, RowGroup } from '../../../components';
import { useSyncEngine } from '../../../context/SyncEngineContext';
import { useAppSelector } from '../../../hooks';
import { useScreens } from '../../../navigation/useScreens';
import { selectUnsyncedCount } from '../../../redux/selectors';
import { selectDrafts } from '../../mail/drafts';
import { selectNoteDraftCount } from '../../notes/useNoteDraft';

export const SignOutRow = (): ReactElement => {
  const { t } = useTranslation();
  const { open } = useScreens();
  const { signOut, resume } = useSyncEngine();
  const unsyncedCount = useAppSelector(selectUnsyncedCount);
  const draftCount = useAppSelector(
    state => selectDrafts(state).length + selectNoteDraftCount(state),
  );
  const [isConfirming, setIsConfirming] = useState(false);

  const syncNow = (): void => {
    setIsConfirming(false);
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
          onPress={() =>
            unsyncedCount + draftCount > 0 ? setIsConfirming(true) : signOut()
          }
        />
      </RowGroup>
      <Dialog
        visible={isConfirming}
        onClose={() => setIsConfirming(false)}
        icon="cloud-alert-outline"
        hue="amber"
        title={
          unsyncedCount > 0
            ? t('more.signOut.unsynced', { count: unsyncedCount })
            : t('more.signOut.drafts', { count: draftCount })
        }
        message={t('more.signOut.consequence')}
        cancelLabel={t('more.signOut.stay')}
        actions={[
          ...(unsyncedCount > 0
            ? [{ label: t('more.signOut.syncNow'), onPress: syncNow }]
            : []),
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
