import type { Stage } from '@deskhand/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Dot, MetaItem, Text, Touchable } from '../../../components';
import { formatNumber } from '../../../format';
import { useAppSelector } from '../../../hooks';
import { radius, sizes, spacing, type Hue } from '../../../theme';
import { selectTemplateNames } from '../../triggers/selectors';

type Props = {
  stage: Stage;
  hue: Hue;
  count: number;
  narrow: boolean;
  onReview?(stage: Stage): void;
};

type ReviewButtonProps = {
  stage: Stage;
  narrow: boolean;
  iconOnly: boolean;
  onReview(stage: Stage): void;
};

const ReviewButton = memo(
  ({ stage, narrow, iconOnly, onReview }: ReviewButtonProps): ReactElement => {
    const { t } = useTranslation();
    return (
      <Touchable
        aria-label={t('pipeline.review.title', { stage: stage.name })}
        onPress={() => onReview(stage)}
        style={[
          styles.review,
          narrow && styles.secondLine,
          iconOnly && styles.iconOnly,
        ]}
      >
        <MetaItem
          bold
          icon="cards-outline"
          color="brandInk"
          label={!iconOnly && t('pipeline.review.start')}
        />
      </Touchable>
    );
  },
);

export const LaneHead = ({
  stage,
  hue,
  count,
  narrow,
  onReview,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const templateNames = useAppSelector(state =>
    selectTemplateNames(state, stage.id),
  ).join(', ');
  return (
    <View style={narrow ? styles.stacked : styles.head}>
      <View style={styles.title}>
        <Dot hue={hue} />
        <Text
          role="heading"
          aria-level={2}
          variant="strong"
          numberOfLines={1}
          style={styles.name}
        >
          {stage.name}
        </Text>
        <Text color="inkSoft">{formatNumber(count)}</Text>
      </View>
      {templateNames ? (
        <View style={!narrow && styles.trigger}>
          <MetaItem
            icon="email-outline"
            color={narrow ? 'brandInk' : 'inkSoft'}
            label={templateNames}
            numberOfLines={1}
          />
        </View>
      ) : (
        narrow && (
          <Text variant="meta" color="inkSoft">
            {t(stage.isTerminal ? 'pipeline.finalStage' : 'triggers.none')}
          </Text>
        )
      )}
      {onReview && (
        <ReviewButton
          stage={stage}
          narrow={narrow}
          iconOnly={!narrow && templateNames !== ''}
          onReview={onReview}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  head: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.cardX,
  },
  stacked: {
    minHeight: 80,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.md,
  },
  title: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: 6 },
  trigger: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end' },
  name: { flexShrink: 1 },
  review: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tag,
  },
  iconOnly: { marginLeft: -spacing.sm, marginRight: -spacing.cardX },
  // A full-size target that takes up one line of text.
  secondLine: { alignSelf: 'flex-start', marginVertical: -13 },
});
