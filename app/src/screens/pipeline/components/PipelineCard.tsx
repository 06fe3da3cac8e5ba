import { fullName, type Application, type Stage } from '@deskhand/core';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { chosenProps, Touchable } from '../../../components';
import { daysSince } from '../../../format';
import { i18n } from '../../../i18n';
import { makeStyles, radius, shadows } from '../../../theme';
import { cardGap, cardHeight, cardPadding, type CardShape } from '../cardSize';
import { cardActionLabels, formatAge } from '../cardLabels';
import { selfContained } from '../platformProps';
import { useClientActivity } from '../useClientActivity';
import { CardFace } from './CardFace';

/** These keep their identity, so that a card renders only when it changes. */
export type CardEvents = {
  onOpen(card: Application): void;
  onSelect(card: Application): void;
  onGrab?(card: Application): void;
};

type Props = {
  card: Application;
  stage: Stage;
  shape: CardShape;
  events: CardEvents;
  /** Absent outside selection mode. */
  selected?: boolean;
  lit?: boolean;
  /** Being dragged elsewhere. */
  lifted?: boolean;
};

export const PipelineCard = memo(
  ({ events, lit, lifted, ...face }: Props): ReactElement => {
    const styles = useStyles();
    const { card, stage, shape, selected } = face;
    const selecting = selected !== undefined;
    const clientActivity = useClientActivity(card);
    const time = clientActivity.interviewTime;
    const daysInStage = daysSince(card.movedAt);
    const ageLabel = formatAge(daysInStage);
    const label = [
      fullName(card.candidate),
      card.candidate.title,
      stage.name,
      ageLabel,
      clientActivity.isSentToClient && i18n.t('shortlists.sentAloud'),
      time && i18n.t('interviews.at', { time }),
    ];

    return (
      <View
        style={[styles.slot, lifted && styles.lifted]}
        onStartShouldSetResponderCapture={() => {
          events.onGrab?.(card);
          return false;
        }}
      >
        <Touchable
          aria-label={label.filter(Boolean).join(', ')}
          {...chosenProps(selected)}
          accessibilityActions={[
            { name: 'move', label: cardActionLabels.move },
            { name: 'select', label: cardActionLabels.select },
          ]}
          onAccessibilityAction={({ nativeEvent }) =>
            nativeEvent.actionName === 'move'
              ? events.onOpen(card)
              : events.onSelect(card)
          }
          onPress={event =>
            selecting || ('shiftKey' in event && event.shiftKey)
              ? events.onSelect(card)
              : events.onOpen(card)
          }
          onLongPress={() => events.onSelect(card)}
          style={[
            styles.card,
            (selected || lit) && styles.marked,
            { height: cardHeight(card, stage, shape) },
          ]}
          activeStyle={styles.active}
        >
          <CardFace
            {...face}
            {...clientActivity}
            daysInStage={daysInStage}
            ageLabel={ageLabel}
          />
        </Touchable>
      </View>
    );
  },
);

const useStyles = makeStyles(colors => ({
  slot: { paddingBottom: cardGap },
  card: {
    ...shadows.card,
    ...selfContained,
    justifyContent: 'space-between',
    padding: cardPadding,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
    userSelect: 'none',
  },
  marked: {
    padding: cardPadding - 1,
    borderWidth: 2,
    borderColor: colors.brand,
    backgroundColor: colors.brandWash,
  },
  active: { borderColor: colors.brand },
  lifted: { opacity: 0.35 },
}));
