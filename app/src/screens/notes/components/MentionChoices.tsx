import type { Member } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Avatar, keepFocusProps, Row, Span } from '../../../components';
import { radius, sizes, spacing } from '../../../theme';
import { findTyped } from '../mentionText';

type Props = {
  members: Member[];
  typed: string;
  onPick: (member: Member) => void;
};

const MarkedName = ({
  name,
  typed,
}: {
  name: string;
  typed: string;
}): ReactElement => {
  const start = findTyped(name, typed) ?? 0;
  const end = start + typed.length;
  return (
    <>
      {name.slice(0, start)}
      <Span bold>{name.slice(start, end)}</Span>
      {name.slice(end)}
    </>
  );
};

export const MentionChoices = ({
  members,
  typed,
  onPick,
}: Props): ReactElement => {
  const { t } = useTranslation();
  return (
    <ScrollView
      nestedScrollEnabled
      keyboardShouldPersistTaps="always"
      style={styles.list}
    >
      {members.map((member, index) => (
        <View key={member.id} style={styles.choice}>
          <Row
            aria-label={t('notes.mentions.mention', { name: member.name })}
            leading={<Avatar name={member.name} size={32} />}
            titleVariant="body"
            title={<MarkedName name={member.name} typed={typed} />}
            numberOfLines={1}
            value={t(`team.roles.${member.role}`)}
            selected={index === 0}
            style={styles.row}
            onPress={() => onPick(member)}
            {...keepFocusProps}
          />
        </View>
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  // The half row shows that there are more.
  list: { flexGrow: 0, maxHeight: sizes.control * 3.5 },
  choice: { borderRadius: radius.control, overflow: 'hidden' },
  row: { paddingHorizontal: spacing.sm },
});
