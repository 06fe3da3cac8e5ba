import { tallies, type ActivityTotals, type Tally } from '@deskhand/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, OptionSheet, Text, Touchable } from '../../../components';
import { formatNumber } from '../../../format';
import { spacing } from '../../../theme';
import { totalOf } from '../totalOf';
import { DailyBars, EarlierKey } from './DailyBars';

type Props = {
  totals: ActivityTotals;
  previous: ActivityTotals | null;
  measure: Tally;
  onMeasure: (measure: Tally) => void;
};

export const MeasureCard = ({
  totals,
  previous,
  measure,
  onMeasure,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  const now = (tally: Tally): string => formatNumber(totalOf(totals, tally));
  const before = (tally: Tally): string | null =>
    previous && formatNumber(totalOf(previous, tally));

  return (
    <Card style={styles.card}>
      <View style={styles.head}>
        <Touchable style={styles.measure} onPress={() => setChoosing(true)}>
          <Text variant="title">{now(measure)}</Text>
          <Text variant="strong" color="brandInk">
            {t(`activity.tallies.${measure}`, {
              count: totalOf(totals, measure),
            })}
          </Text>
          <Icon name="chevron-down" color="brandInk" />
        </Touchable>
        {previous && (
          <EarlierKey
            label={t('activity.before', { before: before(measure) })}
          />
        )}
      </View>
      {totals.days.length > 1 && (
        <DailyBars
          days={totals.days}
          earlierDays={previous?.days ?? []}
          measure={measure}
        />
      )}
      <OptionSheet
        visible={choosing}
        onClose={() => setChoosing(false)}
        title={t('activity.measure')}
        options={tallies.map(value => ({
          value,
          label: t(`activity.tallies.${value}`),
          detail: previous
            ? t('activity.against', { now: now(value), before: before(value) })
            : now(value),
        }))}
        value={measure}
        onChange={onMeasure}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  measure: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
