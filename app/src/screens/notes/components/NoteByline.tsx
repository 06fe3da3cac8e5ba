import type { Note } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar, IconButton, Pill, Text } from '../../../components';
import { WaitingMark } from '../../../components/connected';
import { formatRelativeTime, joinDetails } from '../../../format';
import { useMemberName } from '../../../hooks';
import { spacing } from '../../../theme';

type Props = { note: Note; onMenu: () => void };

export const NoteByline = ({ note, onMenu }: Props): ReactElement => {
  const { t } = useTranslation();
  const name = useMemberName()(note.authorId);
  return (
    <View style={styles.byline}>
      <Avatar name={name} size={32} />
      <View style={styles.words}>
        <Text variant="strong">{name}</Text>
        <WaitingMark id={note.id}>
          <Text variant="meta" color="inkSoft">
            {joinDetails(
              formatRelativeTime(note.createdAt),
              note.editedAt && t('notes.edited'),
            )}
          </Text>
        </WaitingMark>
      </View>
      {note.pinned && <Pill hue="brand" icon="pin" label={t('notes.pinned')} />}
      <IconButton
        icon="dots-vertical"
        size={20}
        color="inkSoft"
        label={t('notes.actions', { name })}
        style={styles.menu}
        onPress={onMenu}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  byline: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  words: { flex: 1 },
  menu: { marginHorizontal: -spacing.sm, marginVertical: -spacing.xs },
});
