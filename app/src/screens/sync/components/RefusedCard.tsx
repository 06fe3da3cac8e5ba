import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  Card,
  Columns,
  Dialog,
  IconButton,
} from '../../../components';
import { useSyncEngine } from '../../../context/SyncEngineContext';
import type { Command } from '../../../redux/slice/outboxSlice';
import { useFieldText } from '../../../hooks/useFieldText';
import { useRecoveryAction } from '../useRecoveryAction';
import { CommandHead } from './CommandHead';
import { LabelledValue } from './LabelledValue';
import { OpenExisting } from './OpenExisting';

export const RefusedCard = ({
  command,
}: {
  command: Command;
}): ReactElement => {
  const { t } = useTranslation();
  const { outbox } = useSyncEngine();
  const text = useFieldText();
  const wayForward = useRecoveryAction(command);
  const [discarding, setDiscarding] = useState(false);
  const { key, request, problem } = command;

  return (
    <Card>
      <CommandHead command={command}>
        <IconButton
          icon="trash-can-outline"
          color="inkSoft"
          label={t('sync.discardThis')}
          onPress={() => setDiscarding(true)}
        />
      </CommandHead>
      <Banner hue="bad" message={problem?.message ?? ''} />
      {Object.entries(request.body ?? {}).map(([field, value]) => {
        const label = text.label(field);
        // A new record lists only what was filled in; an edit also shows what it cleared.
        return label && (request.params || String(value || '')) ? (
          <LabelledValue
            key={field}
            label={label}
            value={text.value(field, value)}
          />
        ) : null;
      })}
      <Columns>
        {problem?.code === 'duplicate_candidate' && problem.existingId ? (
          <OpenExisting command={command} existingId={problem.existingId} />
        ) : null}
        <Button {...wayForward} />
      </Columns>
      <Dialog
        visible={discarding}
        onClose={() => setDiscarding(false)}
        icon="trash-can-outline"
        hue="bad"
        title={t('sync.discardChange')}
        message={t('sync.discardChangeDetail')}
        actions={[
          {
            label: t('sync.discard.confirm'),
            variant: 'danger',
            onPress: () => outbox.withdraw(key),
          },
        ]}
      />
    </Card>
  );
};
