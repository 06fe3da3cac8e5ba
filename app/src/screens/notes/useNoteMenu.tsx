import { mayRewriteNote, type BodyOf, type Note } from '@deskhand/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, MenuSheet } from '../../components';
import { useAppSelector, useMemberName, useQueue } from '../../hooks';
import { selectMe, selectRecords } from '../../redux/selectors';
import { EditNoteSheet } from './components/EditNoteSheet';
import { FollowUpSheet } from './components/FollowUpSheet';

type Step = 'menu' | 'edit' | 'followUp' | 'delete';

type NoteMenu = {
  open(note: Note, step?: Step): void;
  overlays: ReactElement | null;
};

/** What can be done to a note, with one set of sheets for a whole list. */
export function useNoteMenu(): NoteMenu {
  const { t } = useTranslation();
  const queue = useQueue();
  const memberName = useMemberName();
  const me = useAppSelector(selectMe);
  const [chosen, setChosen] = useState<Note>();
  const [step, setStep] = useState<Step>();
  const note = useAppSelector(
    state => chosen && (selectRecords(state).note[chosen.id] ?? chosen),
  );

  const open = (next: Note, first: Step = 'menu'): void => {
    setChosen(next);
    setStep(first);
  };
  if (!note) {
    return { open, overlays: null };
  }

  const params = { id: note.id };
  const mayRewrite = mayRewriteNote(note, me);
  const update = (body: BodyOf<'updateNote'>): unknown =>
    queue('updateNote', { params, body });
  const remove = (): void => {
    setStep(undefined);
    queue('deleteNote', { params });
  };
  const shownAt = (own: Step): { visible: boolean; onClose(): void } => ({
    visible: step === own,
    onClose: () => setStep(undefined),
  });

  const overlays = (
    <>
      <MenuSheet
        {...shownAt('menu')}
        title={t('notes.menuTitle', {
          name: memberName(note.authorId, 'first'),
        })}
        items={[
          {
            icon: note.pinned ? 'pin-off-outline' : 'pin-outline',
            label: t(note.pinned ? 'notes.unpin' : 'notes.pin'),
            onPress: () => update({ pinned: !note.pinned }),
          },
          {
            icon: 'calendar-clock-outline',
            label: t(
              note.dueOn ? 'notes.followUp.change' : 'notes.followUp.set',
            ),
            onPress: () => setStep('followUp'),
          },
          mayRewrite && {
            icon: 'pencil-outline',
            label: t('notes.edit'),
            onPress: () => setStep('edit'),
          },
          mayRewrite && {
            icon: 'trash-can-outline',
            label: t('notes.delete.action'),
            danger: true,
            onPress: () => setStep('delete'),
          },
        ]}
      />
      <EditNoteSheet {...shownAt('edit')} note={note} />
      <FollowUpSheet
        {...shownAt('followUp')}
        value={note}
        onChange={plan => update({ ...plan, done: false })}
      />
      <Dialog
        {...shownAt('delete')}
        icon="trash-can-outline"
        hue="bad"
        title={t('notes.delete.title')}
        message={t('notes.delete.message')}
        actions={[
          {
            label: t('notes.delete.action'),
            variant: 'danger',
            onPress: remove,
          },
        ]}
      />
    </>
  );
  return { open, overlays };
}
