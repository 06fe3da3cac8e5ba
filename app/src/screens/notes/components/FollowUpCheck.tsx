import type { Note } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, Text, Touchable } from '../../../components';
import { daysSince, formatDay, joinDetails } from '../../../format';
import { useMemberName, useQueue } from '../../../hooks';
import { inkOf, radius, spacing, washOf, useTheme } from '../../../theme';

const hues = { done: 'good', overdue: 'amber', open: 'slate' } as const;

/** A note's follow-up, which a tap ticks off. */
export const FollowUpCheck = ({
  note: { id, dueOn, assigneeId, done },
}: {
  note: Note;
}): ReactElement | null => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const memberName = useMemberName();
  const queue = useQueue();
  if (!dueOn) {
    return null;
  }
  const whileOpen = daysSince(dueOn) > 0 ? 'overdue' : 'open';
  const state = done ? 'done' : whileOpen;
  const hue = hues[state];
  const label = joinDetails(
    t(`notes.followUp.${state}`),
    !done && formatDay(dueOn),
    memberName(assigneeId, 'first'),
  );

  return (
    <Touchable
      role="checkbox"
      aria-checked={done}
      aria-label={label}
      style={[styles.check, { backgroundColor: colors[washOf(hue)] }]}
      onPress={() =>
        queue('updateNote', { params: { id }, body: { done: !done } })
      }
    >
      <Icon
        name={done ? 'checkbox-marked-circle' : 'checkbox-blank-circle-outline'}
        color={inkOf(hue)}
      />
      <Text variant="label" color={inkOf(hue)} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  check: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
  },
  label: { flex: 1 },
});
