import type { FileRef } from '@deskhand/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, IconButton } from '../../../components';
import { useSyncEngine } from '../../../context/SyncEngineContext';
import { useAppSelector, useServerAction } from '../../../hooks';
import { useScreens } from '../../../navigation/useScreens';
import { selectOnline } from '../../../redux/selectors';

type Props = { candidateId: string; file: FileRef };

export const RemoveResume = ({ candidateId, file }: Props): ReactElement => {
  const { t } = useTranslation();
  const { call } = useSyncEngine();
  const { back } = useScreens();
  const { run, busy } = useServerAction();
  const online = useAppSelector(selectOnline);
  const [asking, setAsking] = useState(false);

  async function remove(): Promise<void> {
    await call('removeResume', {
      params: { id: candidateId, fileId: file.id },
    });
    setAsking(false);
    back();
  }

  return (
    <>
      <IconButton
        icon="trash-can-outline"
        label={t('common.removeNamed', { name: file.name })}
        onPress={() => setAsking(true)}
      />
      <Dialog
        visible={asking}
        onClose={() => setAsking(false)}
        icon="trash-can-outline"
        hue="bad"
        title={t('candidates.resume.removeQuestion')}
        message={t(
          online ? 'candidates.resume.removeEffect' : 'common.needsConnection',
        )}
        actions={[
          {
            label: t('common.remove'),
            variant: 'danger',
            disabled: !online,
            busy,
            onPress: () => run(remove),
          },
        ]}
      />
    </>
  );
};
