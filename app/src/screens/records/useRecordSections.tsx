import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordEmails } from '../inbox/RecordEmails';
import { NoteComposer } from '../notes/NoteComposer';
import { NotesSection } from '../notes/NotesSection';
import { Timeline } from '../timeline/Timeline';
import type { ActionTile } from './components/ActionTiles';
import type { Section } from './RecordLayout';

type RecordSections = {
  /** Notes, Emails and Timeline, which follow each type's own profile. */
  shared: Section[];
  current: string | undefined;
  show(key: string): void;
  addNote: ActionTile;
};

export function useRecordSections(
  recordType: 'candidate' | 'contact' | 'client',
  params: { id: string; section?: string },
): RecordSections {
  const { t } = useTranslation();
  const [{ current, focusKey }, setShown] = useState({
    current: params.section,
    focusKey: 0,
  });
  const record = { recordType, recordId: params.id };

  return {
    current,
    show: key => setShown({ current: key, focusKey: 0 }),
    addNote: {
      label: t('records.actions.addNote'),
      icon: 'comment-plus-outline',
      onPress: () => setShown({ current: 'notes', focusKey: focusKey + 1 }),
    },
    shared: [
      {
        key: 'notes',
        label: t('records.sections.notes'),
        render: scroll => (
          <NotesSection {...record} {...scroll} focusKey={focusKey} />
        ),
      },
      {
        key: 'emails',
        label: t('records.sections.emails'),
        render: scroll => <RecordEmails {...record} {...scroll} />,
      },
      {
        key: 'timeline',
        label: t('records.sections.timeline'),
        render: scroll => (
          <>
            <Timeline {...record} {...scroll} />
            <NoteComposer {...record} />
          </>
        ),
      },
    ],
  };
}
