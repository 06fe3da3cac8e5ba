import type { Stage } from '@deskhand/core';
import type { ReactElement } from 'react';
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
  const sends = useAppSelector(state =>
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
      {sends ? (
        <View style={!narrow && styles.trigger}>
          <MetaItem
            icon="email-outline"
            color={narrow ? 'brandInk' : 'inkSoft'}
            label={sends}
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
        <Touchable
          aria-label={t('pipeline.review.title', { stage: stage.name })}
          onPress={onReview}
          style={[
            styles.review,
            narrow ? styles.secondLine : !!sends && styles.iconOnly,
          ]}
        >
          <MetaItem
            bold
            icon="cards-outline"
            color="brandInk"
            label={(narrow || !sends) && t('pipeline.review.start')}
          />
        </Touchable>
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
