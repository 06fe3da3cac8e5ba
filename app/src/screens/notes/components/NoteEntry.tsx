import { noteLimits, type Member } from '@deskhand/core';
import {
  useState,
  type ComponentProps,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Field,
  FieldError,
  IconButton,
  Inline,
  RemovableTag,
} from '../../../components';
import { formatDay, formatNumber, joinDetails } from '../../../format';
import { useMemberName } from '../../../hooks';
import { spacing } from '../../../theme';
import {
  completeMention,
  mentionBeingTyped,
  type TypedMention,
} from '../mentionText';
import type { NoteDraft } from '../useNoteDraft';
import { FollowUpSheet } from './FollowUpSheet';
import { MentionChoices } from './MentionChoices';

type Props = Pick<
  ComponentProps<typeof Field>,
  'ref' | 'autoFocus' | 'minLines' | 'onShortcutSubmit'
> & {
  draft: NoteDraft;
  /** A button beside the box. */
  children?: ReactNode;
};

/** The note box: @ lists teammates, and the calendar sets a follow-up. */
export const NoteEntry = ({
  draft: { values, change },
  minLines = 3,
  children,
  ...field
}: Props): ReactElement => {
  const { t } = useTranslation();
  const memberName = useMemberName();
  const [mention, setMention] = useState<TypedMention>();
  const [planning, setPlanning] = useState(false);
  const { body, mentions, dueOn, assigneeId } = values;
  const tooLong = body.trim().length > noteLimits.body;

  const type = (text: string): void => {
    setMention(mentionBeingTyped(body, text));
    change({ body: text });
  };
  const pick = (typed: TypedMention, { id, name }: Member): void => {
    setMention(undefined);
    change({
      body: completeMention(body, typed, name),
      mentions: [...mentions, id],
    });
  };

  return (
    <View style={styles.entry}>
      {mention && body[mention.start] === '@' && (
        <MentionChoices
          typed={mention.typed}
          onPick={member => pick(mention, member)}
        />
      )}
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
        <View style={styles.box}>
          <Field
            hideLabel
            multiline
            label={t('notes.label')}
            placeholder={t('notes.placeholder')}
            minLines={minLines}
            maxLines={6}
            value={body}
            onChangeText={type}
            error={tooLong || undefined}
            action={
              <IconButton
                icon="calendar-clock-outline"
                size={22}
                color={dueOn ? 'brandInk' : 'inkSoft'}
                label={t(
                  dueOn ? 'notes.followUp.change' : 'notes.followUp.set',
                )}
                style={styles.calendar}
                onPress={() => setPlanning(true)}
              />
            }
            {...field}
          />
        </View>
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
