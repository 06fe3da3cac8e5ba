import type { Import } from '@deskhand/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Dialog } from '../../../components';
import { useSyncEngine } from '../../../context/SyncEngineContext';
import { useAppSelector, useServerAction } from '../../../hooks';
import { selectOnline } from '../../../redux/selectors';

type Props = { run: Import; onStarted: () => Promise<void> };

export const UndoImport = ({
  run: { id, status },
  onStarted,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { call } = useSyncEngine();
  const online = useAppSelector(selectOnline);
  const undoing = useServerAction();
  const [asking, setAsking] = useState(false);
  const label = t(
    status === 'running' ? 'imports.undo.stop' : 'imports.undo.start',
  );

  const undo = async (): Promise<void> => {
    await call('undoImport', { params: { id } });
    setAsking(false);
    await onStarted();
  };

  return (
    <>
      <Button
        variant="quietDanger"
        label={label}
        disabled={!online}
        onPress={() => setAsking(true)}
      />
      <Dialog
        visible={asking}
        onClose={() => setAsking(false)}
        icon="undo"
        hue="bad"
        title={t('imports.undo.question')}
        message={t('imports.undo.consequence')}
        actions={[
          {
            label,
            variant: 'danger',
            busy: undoing.busy,
            onPress: () => undoing.run(undo),
          },
        ]}
      />
    </>
  );
};
