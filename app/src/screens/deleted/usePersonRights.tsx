import type { Deletion } from '@deskhand/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, type MenuItem } from '../../components';
import { useSyncEngine } from '../../context/SyncEngineContext';
import { useToast } from '../../context/ToastContext';
import { useAppSelector, useServerAction } from '../../hooks';
import { selectIsManager, selectOnline } from '../../redux/selectors';
import { useDownload } from '../files/useDownload';
import { getRecordRoute } from '../../api/getRecordRoute';

type Subject = Pick<Deletion, 'recordType' | 'recordId' | 'name'>;

type PersonRights = {
  exportItem?: MenuItem;
  eraseItem?: MenuItem;
  dialog?: ReactElement;
};

/** Export and Erase for a menu. Empty unless a manager is looking at a candidate or contact. */
export function usePersonRights(
  { recordType, recordId, name }: Subject,
  onErased: () => void,
): PersonRights {
  const { t } = useTranslation();
  const { call } = useSyncEngine();
  const { showToast } = useToast();
  const { download } = useDownload();
  const erasing = useServerAction();
  const isManager = useAppSelector(selectIsManager);
  const online = useAppSelector(selectOnline);
  const [asking, setAsking] = useState(false);

  if (!isManager || (recordType !== 'candidate' && recordType !== 'contact')) {
    return {};
  }
  const request = { params: { id: recordId } };

  const erase = async (): Promise<void> => {
    await call(getRecordRoute('erase', recordType), request);
    setAsking(false);
    onErased();
    showToast({ message: t('privacy.erased') });
  };

  const whenOffline = !online && {
    disabled: true,
    detail: t('common.needsConnection'),
  };
  return {
    exportItem: {
      label: t('privacy.export'),
      detail: t('privacy.exportDetail'),
      icon: 'folder-zip-outline',
      onPress: () =>
        download(getRecordRoute('export', recordType), request, `${name}.zip`),
      ...whenOffline,
    },
    eraseItem: {
      label: t('privacy.erase'),
      detail: t('privacy.eraseDetail'),
      icon: 'delete-forever-outline',
      danger: true,
      onPress: () => setAsking(true),
      ...whenOffline,
    },
    dialog: (
      <Dialog
        visible={asking}
        onClose={() => !erasing.busy && setAsking(false)}
        icon="delete-forever-outline"
        hue="bad"
        title={t('privacy.eraseQuestion', { name })}
        message={t('privacy.eraseConsequence')}
        actions={[
          {
            label: t('privacy.erase'),
            variant: 'danger',
            busy: erasing.busy,
            onPress: () => erasing.run(erase),
          },
        ]}
      />
    ),
  };
}
