import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { FooterBar, keepFocusProps, RoundAction } from '../../components';
import { NoteEntry } from './components/NoteEntry';
import { useNewNote, type NoteTarget } from './useNewNote';

type Props = NoteTarget & {
  /** Any new number above zero puts the cursor in the box. */
  focusKey?: number;
  onSaved?: () => void;
};

/** The note box, pinned at the foot of a record's screen. */
export const NoteComposer = ({
  focusKey,
  onSaved,
  ...target
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { draft, blank, save } = useNewNote(target);
  const input = useRef<TextInput>(null);
  useEffect(() => {
    if (focusKey) {
      input.current?.focus();
    }
  }, [focusKey]);

  const send = async (): Promise<void> => {
    if (await save()) {
      onSaved?.();
    }
  };

  return (
    <FooterBar>
      <NoteEntry ref={input} draft={draft} minLines={1} onShortcutSubmit={send}>
        <RoundAction
          icon="send"
          label={t('notes.save')}
          disabled={blank}
          style={styles.send}
          onPress={send}
          {...keepFocusProps}
        />
      </NoteEntry>
    </FooterBar>
  );
};

const styles = StyleSheet.create({ send: { marginBottom: 2 } });
