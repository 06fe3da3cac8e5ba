import type { Deletion } from '@deskhand/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components';
import { useSyncEngine } from '../../context/SyncEngineContext';
import { useToast } from '../../context/ToastContext';
import { useServerAction } from '../../hooks';
import { useScreens } from '../../navigation/useScreens';
import { getRecordRoute } from '../../api/getRecordRoute';

type Restore = { start(): void; busy: boolean; dialog: ReactElement };

/** Restores at once, unless that would bring a whole client back too. */
export function useRestore(
  { recordType, recordId, name, deletedClientName }: Deletion,
  onRestored: () => Promise<void>,
): Restore {
  const { t } = useTranslation();
  const { call } = useSyncEngine();
  const { showToast } = useToast();
  const { openRecord } = useScreens();
  const { run, busy } = useServerAction();
  const [asking, setAsking] = useState(false);

  async function restore(): Promise<void> {
    setAsking(false);
    await call(getRecordRoute('restore', recordType), {
      params: { id: recordId },
    });
    showToast({
      message: t('deleted.restored', { name }),
      action: {
        label: t('deleted.open'),
        onPress: () => openRecord(recordType, recordId),
      },
    });
    await onRestored();
  }

  return {
    busy,
    start: () => (deletedClientName ? setAsking(true) : run(restore)),
    dialog: (
      <Dialog
        visible={asking}
        onClose={() => setAsking(false)}
        icon="restore"
        title={t('deleted.withClient.question', { client: deletedClientName })}
        message={t('deleted.withClient.consequence', { name })}
        actions={[
          {
            label: t('deleted.withClient.confirm'),
            onPress: () => run(restore),
          },
        ]}
      />
    ),
  };
}
