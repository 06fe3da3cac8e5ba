import type { Stage } from '@deskhand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Dot, MetaItem, Text, Touchable } from '../../../components';
import { formatNumber } from '../../../format';
import { radius, sizes, spacing, type Hue } from '../../../theme';

type Props = {
  stage: Stage;
  hue: Hue;
  count: number;
  narrow: boolean;
  onReview?: () => void;
};

export const LaneHead = ({
  stage,
  hue,
  count,
  narrow,
  onReview,
}: Props): ReactElement => {
  const { t } = useTranslation();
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
      {onReview && (
        <Touchable
          aria-label={t('pipeline.review.title', { stage: stage.name })}
          onPress={onReview}
          style={[styles.review, narrow && styles.secondLine]}
        >
          <MetaItem
            bold
            icon="cards-outline"
            color="brandInk"
            label={t('pipeline.review.start')}
          />
        </Touchable>
      )}
      {narrow && stage.isTerminal && (
        <Text variant="meta" color="inkSoft">
          {t('pipeline.finalStage')}
        </Text>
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
    minHeight: 60,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.md,
  },
  title: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: 6 },
  name: { flexShrink: 1 },
  review: { justifyContent: 'center', borderRadius: radius.tag },
  // A full-size target that takes up one line of text.
  secondLine: { alignSelf: 'flex-start', marginVertical: -13 },
});
