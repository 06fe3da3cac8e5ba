import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Dialog } from '../../../components';
import { useSyncEngine } from '../../../context/SyncEngineContext';
import { useAppSelector } from '../../../hooks';
import { useScreens } from '../../../navigation/useScreens';
import { idsCreatedBy, idsNamedBy } from '../../../redux/commands/order';
import { isUnsent, type Command } from '../../../redux/slice/outboxSlice';

type Props = { command: Command; existingId: string };

/** Opens the candidate whom a refused one duplicates, and offers to use them in a new one's place. */
export const OpenExisting = ({ command, existingId }: Props): ReactElement => {
  const { t } = useTranslation();
  const { outbox } = useSyncEngine();
  const { openRecord } = useScreens();
  const [asking, setAsking] = useState(false);
  const [ownId] = idsCreatedBy(command);
  const count = useAppSelector(
    state =>
      state.outbox.commands.filter(
        other => ownId && isUnsent(other) && idsNamedBy(other).includes(ownId),
      ).length,
  );

  function look(): void {
    setAsking(false);
    openRecord('candidate', existingId);
  }

  function takeExisting(): void {
    look();
    outbox.redirect(command, existingId);
  }

  return (
    <>
      <Button
        variant="outline"
        label={t('candidates.duplicate.open')}
        onPress={ownId ? () => setAsking(true) : look}
      />
      <Dialog
        visible={asking}
        onClose={() => setAsking(false)}
        icon="account-multiple-outline"
        hue="amber"
        title={t('sync.duplicate.question')}
        message={t('sync.duplicate.consequence', { count })}
        actions={[
          { label: t('candidates.duplicate.use'), onPress: takeExisting },
          {
            label: t('sync.duplicate.look'),
            variant: 'outline',
            onPress: look,
          },
        ]}
      />
    </>
  );
};
