import type { FunnelStep } from '@deskhand/core';
import { millisecondsInDay } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RowGroup, Text } from '../../../components';
import { formatNumber, joinDetails } from '../../../format';
import { useAppSelector } from '../../../hooks';
import { selectStages } from '../../../redux/selectors';
import { inkOf, radius, spacing, washOf, useTheme } from '../../../theme';
import { stageHue } from '../../../theme/stageHue';

type StepProps = {
  step: FunnelStep;
  next: FunnelStep | undefined;
  started: number;
};

const percent = (part: number, whole: number): number =>
  Math.round((part / whole) * 100);

const Step = ({
  step: { stageId, reached, rejected, medianStayMs },
  next,
  started,
}: StepProps): ReactElement | null => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const stages = useAppSelector(selectStages);
  const stage = stages.find(({ id }) => id === stageId);
  if (!stage) {
    return null;
  }
  const hue = stageHue(stage, stages);
  const share = percent(reached, started);

  return (
    <View accessible style={styles.step}>
      <View style={styles.head}>
        <Text variant="strong" style={styles.name}>
          {stage.name}
        </Text>
        <Text variant="lead">{formatNumber(reached)}</Text>
      </View>
      <View style={[styles.bar, { backgroundColor: colors[washOf(hue)] }]}>
        <View
          style={[
            styles.bar,
            { width: `${share}%`, backgroundColor: colors[inkOf(hue)] },
          ]}
        />
      </View>
      <Text variant="meta" color="inkSoft">
        {reached === 0
          ? t('activity.funnel.nobody')
          : joinDetails(
              next
                ? t('activity.funnel.movedOn', {
                    percent: percent(next.reached, reached),
                  })
                : t('activity.funnel.ofAll', { percent: share }),
              rejected > 0
                ? t('activity.funnel.rejected', { count: rejected })
                : null,
              medianStayMs === null
                ? null
                : t('activity.funnel.stay', {
                    count: Math.round(medianStayMs / millisecondsInDay),
                  }),
            )}
      </Text>
    </View>
  );
};

export const FunnelSteps = ({
  steps,
}: {
  steps: FunnelStep[];
}): ReactElement => {
  const { t } = useTranslation();
  return (
    <View style={styles.funnel}>
      <RowGroup>
        {steps.map((step, index) => (
          <Step
            key={step.stageId}
            step={step}
            next={steps[index + 1]}
            started={steps[0]?.reached ?? 0}
          />
        ))}
      </RowGroup>
      <Text variant="meta" color="inkSoft">
        {t('activity.funnel.explanation')}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  funnel: { gap: spacing.sm, paddingTop: spacing.xs },
  step: {
    gap: 6,
    paddingHorizontal: spacing.cardX,
    paddingVertical: spacing.cardY,
  },
  head: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  name: { flex: 1 },
  bar: { height: 10, borderRadius: radius.round },
});
