import { checkNote, type Note } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, FieldError, Sheet } from '../../../components';
import { useQueue } from '../../../hooks';
import { useNoteDraft } from '../useNoteDraft';
import { NoteEntry } from './NoteEntry';

type Props = { visible: boolean; onClose: () => void; note: Note };

export const EditNoteSheet = ({
  visible,
  onClose,
  note,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const queue = useQueue();
  const draft = useNoteDraft(`note edit ${note.id}`, note);
  const error = checkNote({ ...note, ...draft.values }).body;
  const ready = draft.touched && !error;

  // Only what changed is sent, so that a teammate's change to the rest stands.
  const queueChanges = ({
    body,
    mentions,
    dueOn,
    assigneeId,
  }: typeof draft.values): ReturnType<typeof queue> =>
    queue('updateNote', {
      params: { id: note.id },
      body: {
        ...(body !== note.body && { body, mentions }),
        ...((dueOn !== note.dueOn || assigneeId !== note.assigneeId) && {
          dueOn,
          assigneeId,
          done: false,
        }),
      },
    });
  const save = async (): Promise<void> => {
    if (ready && (await draft.save(queueChanges))) {
      onClose();
    }
  };
  const discard = (): void => {
    draft.discard();
    onClose();
  };

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={t('notes.edit')}
      subtitle={note.recordName}
      footer={
        <>
          <Button label={t('notes.save')} disabled={!ready} onPress={save} />
          <Button
            variant="quiet"
            label={t(draft.touched ? 'notes.discardEdit' : 'common.cancel')}
            onPress={discard}
          />
        </>
      }
    >
      <NoteEntry autoFocus draft={draft} onShortcutSubmit={save} />
      {error ? <FieldError message={error} /> : null}
    </Sheet>
  );
};
