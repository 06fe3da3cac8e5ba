import type { Template } from '@deskhand/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, IconButton } from '../../../components';
import { useSyncEngine } from '../../../context/SyncEngineContext';
import { useToast } from '../../../context/ToastContext';
import { useServerAction } from '../../../hooks';
import { useScreens } from '../../../navigation/useScreens';

type Props = { template: Template };

export const DeleteTemplate = ({
  template: { id, name },
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { back } = useScreens();
  const { call } = useSyncEngine();
  const { showToast } = useToast();
  const { run, busy } = useServerAction();
  const [asking, setAsking] = useState(false);

  async function remove(): Promise<void> {
    const removed = await run(() => call('deleteTemplate', { params: { id } }));
    setAsking(false);
    if (removed) {
      back();
      showToast({ message: t('templates.deleted') });
    }
  }

  return (
    <>
      <IconButton
        icon="trash-can-outline"
        label={t('templates.delete')}
        onPress={() => setAsking(true)}
      />
      <Dialog
        visible={asking}
        onClose={() => setAsking(false)}
        icon="trash-can-outline"
        hue="bad"
        title={t('templates.deleteQuestion', { name })}
        message={t('templates.deleteDetail')}
        actions={[
          {
            label: t('common.delete'),
            variant: 'danger',
            busy,
            onPress: remove,
          },
        ]}
      />
    </>
  );
};
