import type { Member } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Avatar, keepFocusProps, Row, Span } from '../../../components';
import { useAppSelector } from '../../../hooks';
import { selectMe, selectTeam } from '../../../redux/selectors';
import { radius, sizes, spacing } from '../../../theme';
import { findTyped } from '../mentionText';

type Props = { typed: string; onPick: (member: Member) => void };

export const MentionChoices = ({
  typed,
  onPick,
}: Props): ReactElement | null => {
  const { t } = useTranslation();
  const me = useAppSelector(selectMe);
  const choices = useAppSelector(selectTeam).flatMap(member => {
    const start = findTyped(member.name, typed);
    return start === undefined || member.id === me.id
      ? []
      : [{ member, start, end: start + typed.length }];
  });
  if (choices.length === 0) {
    return null;
  }

  return (
    <ScrollView
      nestedScrollEnabled
      keyboardShouldPersistTaps="always"
      style={styles.list}
    >
      {choices.map(({ member, start, end }, index) => (
        <View key={member.id} style={styles.choice}>
          <Row
            aria-label={t('notes.mentions.mention', { name: member.name })}
            leading={<Avatar name={member.name} size={32} />}
            titleVariant="body"
            title={
              <>
                {member.name.slice(0, start)}
                <Span bold>{member.name.slice(start, end)}</Span>
                {member.name.slice(end)}
              </>
            }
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
