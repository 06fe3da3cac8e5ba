import { callOutcomes, type CallOutcome } from '@deskhand/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Button,
  Chip,
  ChipRow,
  Columns,
  FieldError,
  Sheet,
} from '../../../components';
import { useToast } from '../../../context/ToastContext';
import { useQueue } from '../../../hooks';
import { newId } from '../../../services/newId';
import { useNoteDraft } from '../useNoteDraft';
import { NoteEntry } from './NoteEntry';
import { outcomeLooks } from './OutcomePill';

type Props = {
  visible: boolean;
  onClose: () => void;
  recordType: 'candidate' | 'contact';
  recordId: string;
  name: string;
};

export const CallSheet = ({
  visible,
  onClose,
  name,
  ...target
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const queue = useQueue();
  const draft = useNoteDraft(`call ${target.recordId}`);
  const [outcome, setOutcome] = useState<CallOutcome>();
  const [prompted, setPrompted] = useState(false);

  const close = (): void => {
    setOutcome(undefined);
    setPrompted(false);
    onClose();
  };
  const save = async (): Promise<void> => {
    setPrompted(!outcome);
    if (!outcome) {
      return;
    }
    // Cleared with the draft, so that a second tap logs nothing.
    setOutcome(undefined);
    if (
      await draft.save(values =>
        queue('logCall', {
          body: { id: newId(), ...target, outcome, ...values },
        }),
      )
    ) {
      close();
      showToast({ message: t('notes.call.logged'), detail: name });
    } else {
      setOutcome(outcome);
    }
  };

  return (
    <Sheet
      visible={visible}
      onClose={close}
      title={t('notes.call.title')}
      subtitle={name}
      leading={<Avatar name={name} />}
      footer={
        <Columns>
          <Button
            variant="outline"
            label={t('notes.call.skip')}
            onPress={close}
          />
          <Button label={t('notes.call.save')} onPress={save} />
        </Columns>
      }
    >
      <ChipRow wrap>
        {callOutcomes.map(each => (
          <Chip
            key={each}
            icon={outcomeLooks[each].icon}
            label={t(`timeline.choices.outcome.${each}`)}
            selected={each === outcome}
            onPress={() => setOutcome(each)}
          />
        ))}
      </ChipRow>
      {prompted && !outcome && (
        <FieldError message={t('notes.call.chooseOutcome')} />
      )}
      <NoteEntry draft={draft} onShortcutSubmit={save} />
    </Sheet>
  );
};
