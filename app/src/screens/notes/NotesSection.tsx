import type { Note } from '@deskhand/core';
import {
  useRef,
  useState,
  type ComponentProps,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type FlatList } from 'react-native';
import { EmptyState, List } from '../../components';
import { ReadFallback } from '../../components/connected';
import { usePagedRead } from '../../hooks';
import { spacing } from '../../theme';
import { NoteByline } from './components/NoteByline';
import { NoteCard } from './components/NoteCard';
import { OutcomePill } from './components/OutcomePill';
import { NoteComposer } from './NoteComposer';
import { useNoteMenu } from './useNoteMenu';
import { useNotesInOrder } from './useNotesInOrder';

type Props = Omit<ComponentProps<typeof NoteComposer>, 'onSaved'> &
  Pick<ComponentProps<typeof List>, 'onScroll' | 'ListHeaderComponent'>;

/** A record's notes and calls, pinned ones first, above the note box. */
export const NotesSection = ({
  recordType,
  recordId,
  focusKey = 0,
  ...listProps
}: Props): ReactElement => {
  const { t } = useTranslation();
  const read = usePagedRead('listNotes', { query: { recordType, recordId } });
  const notes = useNotesInOrder(recordId);
  const list = useRef<FlatList<Note>>(null);
  const menu = useNoteMenu();
  const [ownFocusKey, setOwnFocusKey] = useState(0);

  return (
    <>
      <List
        ref={list}
        layout="cards"
        underDock={false}
        data={notes}
        renderItem={({ item: note, index }) => (
          <View style={index === 0 && styles.first}>
            <NoteCard note={note}>
              <NoteByline note={note} onMenu={() => menu.open(note)} />
              {note.outcome && <OutcomePill outcome={note.outcome} />}
            </NoteCard>
          </View>
        )}
        onEndReached={read.loadMore}
        onRefresh={read.reload}
        ListEmptyComponent={
          <View style={styles.first}>
            <ReadFallback
              compact
              read={read}
              parentRecordId={recordId}
              errorTitle={t('notes.loadFailed')}
            >
              <EmptyState
                compact
                icon="message-text-outline"
                hue="teal"
                title={t('notes.empty')}
                detail={t('notes.emptyDetail')}
                secondaryAction={{
                  label: t('notes.writeFirst'),
                  onPress: () => setOwnFocusKey(ownFocusKey + 1),
                }}
              />
            </ReadFallback>
          </View>
        }
        {...listProps}
      />
      <NoteComposer
        recordType={recordType}
        recordId={recordId}
        focusKey={focusKey + ownFocusKey}
        onSaved={() => list.current?.scrollToOffset({ offset: 0 })}
      />
      {menu.overlays}
    </>
  );
};

const styles = StyleSheet.create({ first: { marginTop: spacing.lg } });
