import { noteLimits } from '@deskhand/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  FieldBox,
  FieldError,
  getInputHeight,
  IconButton,
  Inline,
  RemovableTag,
  type TextEntryProps,
} from '../../../components';
import { formatDay, formatNumber, joinDetails } from '../../../format';
import { useMemberName } from '../../../hooks';
import { spacing } from '../../../theme';
import { useMentionTyping } from '../useMentionTyping';
import type { NoteDraft } from '../useNoteDraft';
import { FollowUpSheet } from './FollowUpSheet';
import { MentionChoices } from './MentionChoices';
import { NoteInput } from './NoteInput';

type Props = Pick<TextEntryProps, 'ref' | 'autoFocus' | 'onShortcutSubmit'> & {
  draft: NoteDraft;
  minLines?: number;
  /** A button beside the box. */
  children?: ReactNode;
};

/** The note box: @ lists teammates, and the calendar sets a follow-up. */
export const NoteEntry = ({
  draft,
  minLines = 3,
  children,
  ...input
}: Props): ReactElement => {
  const { t } = useTranslation();
  const memberName = useMemberName();
  const mentions = useMentionTyping(draft);
  const [focused, setFocused] = useState(false);
  const [planning, setPlanning] = useState(false);
  const { values, change } = draft;
  const { body, dueOn, assigneeId } = values;
  const tooLong = body.trim().length > noteLimits.body;

  return (
    <View style={styles.entry}>
      {mentions.choices && <MentionChoices {...mentions.choices} />}
      {dueOn ? (
        <Inline>
          <RemovableTag
            label={joinDetails(
              t('notes.followUp.open'),
              formatDay(dueOn),
              memberName(assigneeId, 'first'),
            )}
            onRemove={() => change({ dueOn: null, assigneeId: null })}
          />
        </Inline>
      ) : null}
      <View style={styles.line}>
        <FieldBox focused={focused} invalid={tooLong} style={styles.box}>
          <NoteInput
            aria-label={t('notes.label')}
            aria-invalid={tooLong}
            placeholder={t('notes.placeholder')}
            value={body}
            {...mentions.input}
            style={{
              minHeight: getInputHeight(minLines),
              maxHeight: getInputHeight(6),
            }}
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
            {...input}
          />
          <IconButton
            icon="calendar-clock-outline"
            size={22}
            color={dueOn ? 'brandInk' : 'inkSoft'}
            label={t(dueOn ? 'notes.followUp.change' : 'notes.followUp.set')}
            style={styles.calendar}
            onPress={() => setPlanning(true)}
          />
        </FieldBox>
        {children}
      </View>
      {tooLong && (
        <FieldError
          message={t('notes.tooLong', { limit: formatNumber(noteLimits.body) })}
        />
      )}
      <FollowUpSheet
        visible={planning}
        onClose={() => setPlanning(false)}
        value={values}
        onChange={change}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  entry: { gap: spacing.xs },
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  box: { flex: 1 },
  calendar: {
    alignSelf: 'flex-end',
    marginHorizontal: -spacing.sm,
    marginBottom: 2,
  },
});
