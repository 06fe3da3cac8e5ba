import type { Application, Stage } from '@deskhand/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import {
  Dot,
  IconButton,
  MetaItem,
  Pill,
  Text,
  Touchable,
} from '../../../components';
import { useAppSelector } from '../../../hooks';
import { makeStyles, spacing, type Hue } from '../../../theme';
import { selectMoveNote } from '../../triggers/mailNotices';

type Props = {
  stage: Stage;
  hue: Hue;
  cards: Application[];
  isCurrent: boolean;
  isNext: boolean;
  /** Shown after the note about the trigger email. */
  note: ReactNode;
  onPress(): void;
  onSetTime?(): void;
};

export const StageChoice = ({
  stage,
  hue,
  cards,
  isCurrent,
  isNext,
  note,
  onPress,
  onSetTime,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const mail = useAppSelector(
    state => (isCurrent ? undefined : selectMoveNote(state, cards, stage.id)),
    shallowEqual,
  );
  const label = [t('pipeline.moveTo', { stage: stage.name }), mail?.spoken];
  const mailColor = isNext ? 'brandInk' : 'inkSoft';

  return (
    <View
      style={[
        styles.container,
        isCurrent && styles.current,
        isNext && styles.next,
      ]}
    >
      <Touchable
        feedback="tint"
        aria-label={isCurrent ? undefined : label.filter(Boolean).join(', ')}
        disabled={isCurrent}
        onPress={onPress}
        style={[styles.row, onSetTime && styles.beforeAction]}
      >
        <Dot hue={hue} />
        <View style={styles.content}>
          <View style={styles.name}>
            <Text
              variant="lead"
              color={isCurrent ? 'inkSoft' : 'ink'}
              style={styles.shrinks}
            >
              {stage.name}
            </Text>
            {isNext && (
              <Pill solid hue="brand" label={t('pipeline.sheet.next')} />
            )}
          </View>
          <View style={styles.notes}>
            {mail && (
              <MetaItem
                icon={mail.sends ? 'email-outline' : 'email-off-outline'}
                color={mail.sends ? mailColor : 'amberInk'}
                label={mail.shown}
                numberOfLines={2}
              />
            )}
            {note}
          </View>
        </View>
      </Touchable>
      {onSetTime && (
        <View style={styles.trailingAction}>
          <IconButton
            icon="calendar-plus"
            color="brandInk"
            size={22}
            label={t('interviews.moveAndSet', { stage: stage.name })}
            onPress={onSetTime}
          />
        </View>
      )}
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  container: { flexDirection: 'row' },
  trailingAction: {
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderLeftWidth: 1,
    borderColor: colors.line,
  },
  row: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.cardX,
    paddingVertical: spacing.xs,
  },
  beforeAction: { paddingRight: spacing.sm },
  current: { backgroundColor: colors.well },
  next: { backgroundColor: colors.brandWash },
  // The notes wrap below the name when both do not fit on one line.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
  name: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  shrinks: { flexShrink: 1 },
  notes: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
  },
}));
