import { fullName, type Application, type Stage } from '@deskhand/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar, Icon, MetaItem, Pill, Text } from '../../../components';
import { WaitingMark } from '../../../components/connected';
import { makeStyles, radius, spacing } from '../../../theme';
import { avatarSize, nameLines, outcomeOf, type CardShape } from '../cardSize';
import { formatStart } from '../cardLabels';
import { isStale } from '../lanes';
import type { ClientActivity } from '../useClientActivity';
import { CardPrompt } from './CardPrompt';

type Props = ClientActivity & {
  card: Application;
  stage: Stage;
  shape: CardShape;
  daysInStage: number;
  ageLabel: string;
  /** Absent outside selection mode. */
  selected?: boolean;
};

export const CardFace = ({
  card,
  stage,
  shape,
  daysInStage,
  ageLabel,
  selected,
  interviewTime,
  isSentToClient,
}: Props): ReactElement => {
  const styles = useStyles();
  const { candidate } = card;
  const name = fullName(candidate);
  const size = avatarSize(shape);
  const placed = stage.kind === 'placed';
  const outcome = outcomeOf(card, stage);
  const outcomeLabel = outcome && placed ? formatStart(outcome) : outcome;

  const avatar = selected ? (
    <View style={[styles.tick, { width: size, height: size }]}>
      <Icon name="check" color="onBrand" />
    </View>
  ) : (
    <Avatar name={name} size={size} />
  );
  const age = (
    <WaitingMark id={card.id}>
      {isStale(daysInStage, stage) ? (
        <MetaItem
          bold
          icon="clock-alert-outline"
          color="amberInk"
          label={ageLabel}
          numberOfLines={1}
        />
      ) : (
        <MetaItem icon="clock-outline" label={ageLabel} numberOfLines={1} />
      )}
    </WaitingMark>
  );
  const notes = candidate.noteCount > 0 && (
    <MetaItem icon="comment-text-outline" label={candidate.noteCount} />
  );
  const sentIcon = isSentToClient && (
    <Icon name="send-check-outline" size={16} color="skyInk" />
  );
  const interviewItem = interviewTime ? (
    <MetaItem
      bold
      icon="calendar-clock-outline"
      color={stage.isTerminal ? 'amberInk' : 'violetInk'}
      label={interviewTime}
      numberOfLines={1}
    />
  ) : undefined;
  const outcomeItem = outcomeLabel ? (
    <Text
      variant="label"
      color={placed ? 'goodInk' : 'badInk'}
      numberOfLines={1}
    >
      {outcomeLabel}
    </Text>
  ) : (
    selected === undefined && <CardPrompt card={card} />
  );
  const words = (
    <View style={!shape.narrow && styles.grow}>
      <Text variant="strong" numberOfLines={nameLines(shape)}>
        {name}
      </Text>
      {(shape.narrow && interviewItem) || (
        <View style={styles.line}>
          <Text
            variant="meta"
            color="inkSoft"
            numberOfLines={1}
            style={styles.grow}
          >
            {candidate.title ??
              candidate.location ??
              candidate.email ??
              candidate.phone}
          </Text>
          {shape.narrow && notes}
          {shape.narrow && sentIcon}
        </View>
      )}
    </View>
  );

  return shape.narrow ? (
    <>
      <View style={styles.apart}>
        {avatar}
        {age}
      </View>
      {words}
      {outcomeLabel ? (
        <View style={styles.outcome}>
          <Pill hue={placed ? 'good' : 'bad'} label={outcomeLabel} />
        </View>
      ) : null}
    </>
  ) : (
    <>
      <View style={styles.line}>
        {avatar}
        {words}
      </View>
      <View style={styles.line}>
        {age}
        {notes}
        {!interviewItem && sentIcon}
        <View style={styles.end}>{interviewItem ?? outcomeItem}</View>
      </View>
    </>
  );
};

const useStyles = makeStyles(colors => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  apart: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  grow: { flex: 1 },
  end: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end' },
  outcome: { alignSelf: 'flex-start', maxWidth: '100%' },
  tick: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.brand,
  },
}));
