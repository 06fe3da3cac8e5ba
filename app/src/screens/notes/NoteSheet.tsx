import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet } from '../../components';
import { useToast } from '../../context/ToastContext';
import { NoteEntry } from './components/NoteEntry';
import { useNewNote, type NoteTarget } from './useNewNote';

type Props = NoteTarget & {
  visible: boolean;
  onClose: () => void;
  name: string;
};

/** The note box, for places that do not show the record's notes. */
export const NoteSheet = ({
  visible,
  onClose,
  name,
  ...target
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { draft, blank, save } = useNewNote(target);

  const saveAndClose = async (): Promise<void> => {
    if (await save()) {
      onClose();
      showToast({ message: t('notes.added'), detail: name });
    }
  };

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={t('notes.add')}
      subtitle={name}
      footer={
        <Button
          label={t('notes.save')}
          disabled={blank}
          onPress={saveAndClose}
        />
      }
    >
      <NoteEntry autoFocus draft={draft} onShortcutSubmit={saveAndClose} />
    </Sheet>
  );
};
