import type { Trigger } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components';
import { useSyncEngine } from '../../../context/SyncEngineContext';
import { useToast } from '../../../context/ToastContext';
import { useServerAction } from '../../../hooks';
import { useScreens } from '../../../navigation/useScreens';

type Props = { trigger: Trigger };

export const DeleteTrigger = ({
  trigger: { id, event, targetValue, templateId, enabled },
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { back } = useScreens();
  const { call } = useSyncEngine();
  const { showToast } = useToast();
  const { run, busy } = useServerAction();
  const body = { event, targetValue, templateId, enabled };

  async function remove(): Promise<void> {
    if (await run(() => call('deleteTrigger', { params: { id } }))) {
      back();
      showToast({
        message: t('triggers.form.deleted'),
        action: {
          label: t('common.undo'),
          onPress: () => run(() => call('createTrigger', { body })),
        },
      });
    }
  }

  return (
    <IconButton
      icon="trash-can-outline"
      label={t('triggers.form.delete')}
      disabled={busy}
      onPress={remove}
    />
  );
};
