import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, Inline, MetaItem, Row } from '../../../components';
import { WaitingMark } from '../../../components/connected';
import { useToast } from '../../../context/ToastContext';
import { daysSince, formatDay } from '../../../format';
import { useMemberName, useQueue } from '../../../hooks';
import { spacing } from '../../../theme';
import type { FollowUp } from '../../../redux/noteSelectors';
import { useOpenNotes } from '../useOpenNotes';
import { outcomeLooks } from './OutcomePill';

type Props = { followUp: FollowUp; onReschedule: () => void };

export const FollowUpRow = ({
  followUp,
  onReschedule,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const queue = useQueue();
  const memberName = useMemberName();
  const openNotes = useOpenNotes();
  const {
    id,
    recordName: name,
    body,
    outcome,
    dueOn,
    authorId,
    assigneeId,
  } = followUp;
  const overdue = daysSince(dueOn) > 0;

  const setDone = (done: boolean): Promise<unknown> =>
    queue('updateNote', { params: { id }, body: { done } });
  const tick = async (): Promise<void> => {
    if (await setDone(true)) {
      showToast({
        message: t('notes.followUps.ticked'),
        detail: name,
        action: { label: t('common.undo'), onPress: () => setDone(false) },
      });
    }
  };

  return (
    <View style={styles.line}>
      <IconButton
        role="checkbox"
        aria-checked={false}
        icon="checkbox-blank-circle-outline"
        color="edge"
        label={t('notes.followUps.tick', { name })}
        onPress={tick}
      />
      <View style={styles.rest}>
        <Row
          title={name}
          subtitle={body.replace(/\s+/g, ' ')}
          numberOfLines={2}
          style={styles.row}
          onPress={() => openNotes(followUp)}
          action={
            <IconButton
              icon="calendar-clock-outline"
              size={22}
              color="inkSoft"
              label={t('notes.followUps.reschedule', { name })}
              onPress={onReschedule}
            />
          }
        >
          <Inline gap={spacing.sm}>
            <MetaItem
              bold={overdue}
              icon={overdue ? 'clock-alert-outline' : 'clock-outline'}
              color={overdue ? 'amberInk' : 'inkSoft'}
              label={formatDay(dueOn)}
            />
            {outcome && (
              <MetaItem
                icon={outcomeLooks[outcome].icon}
                label={t(`timeline.choices.outcome.${outcome}`)}
              />
            )}
            {authorId !== assigneeId && (
              <MetaItem
                icon="account-outline"
                label={t('notes.followUps.from', {
                  name: memberName(authorId, 'first'),
                })}
              />
            )}
            <WaitingMark id={id} />
          </Inline>
        </Row>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingLeft: spacing.xs,
  },
  rest: { flex: 1 },
  row: { paddingLeft: spacing.xs, paddingRight: 0 },
});
