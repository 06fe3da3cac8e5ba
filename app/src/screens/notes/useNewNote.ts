import type { Note } from '@deskhand/core';
import { useQueue } from '../../hooks';
import { newId } from '../../services/newId';
import { useNoteDraft, type NoteDraft } from './useNoteDraft';

export type NoteTarget = Pick<Note, 'recordType' | 'recordId'>;

type NewNote = { draft: NoteDraft; blank: boolean; save(): Promise<boolean> };

/** A record has one unsent note, whichever box it is typed in. */
export function useNewNote({ recordType, recordId }: NoteTarget): NewNote {
  const queue = useQueue();
  const draft = useNoteDraft(`note ${recordId}`);
  const blank = !draft.values.body.trim();
  return {
    draft,
    blank,
    save: async () =>
      !blank &&
      draft.save(values =>
        queue('createNote', {
          body: { id: newId(), recordType, recordId, ...values },
        }),
      ),
  };
}
