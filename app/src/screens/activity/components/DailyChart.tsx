import { tallies, type AnswerOf, type Tally } from '@deskhand/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Icon, OptionSheet, Text, Touchable } from '../../../components';
import { formatDate, formatNumber, formatWeekday } from '../../../format';
import { makeStyles, spacing } from '../../../theme';

type Props = Pick<AnswerOf<'listActivity'>, 'days' | 'counts'> & {
  measure: Tally;
  onMeasure: (measure: Tally) => void;
};

const tallestBar = 60;
const mostLabelledDays = 7;

export const DailyChart = ({
  days,
  counts,
  measure,
  onMeasure,
}: Props): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const [choosing, setChoosing] = useState(false);
  const total = counts.reduce((sum, row) => sum + row[measure], 0);
  const most = Math.max(1, ...days.map(day => day[measure]));
  const labelled = days.length <= mostLabelledDays;

  return (
    <Card style={styles.card}>
      <Touchable style={styles.measure} onPress={() => setChoosing(true)}>
        <Text variant="title">{formatNumber(total)}</Text>
        <Text variant="strong" color="brandInk">
          {t(`activity.tallies.${measure}`)}
        </Text>
        <Icon name="chevron-down" color="brandInk" />
      </Touchable>
      {days.length > 1 && (
        <View
          accessible
          role="img"
          aria-label={days
            .map(day => `${formatDate(day.day)}: ${day[measure]}`)
            .join(', ')}
          style={styles.bars}
        >
          {days.map(({ day, [measure]: count }) => (
            <View key={day} style={styles.day}>
              {labelled && (
                <Text variant="micro" color="inkSoft">
                  {count}
                </Text>
              )}
              <View
                style={[
                  styles.bar,
                  count === 0 && styles.emptyBar,
                  { height: Math.max(3, (count / most) * tallestBar) },
                ]}
              />
              {labelled && (
                <Text variant="micro" color="inkSoft" numberOfLines={1}>
                  {formatWeekday(day)}
                </Text>
              )}
            </View>
          ))}
        </View>
      )}
      {!labelled && (
        <View style={styles.ends}>
          {[days[0], days.at(-1)].map(
            end =>
              end && (
                <Text key={end.day} variant="micro" color="inkSoft">
                  {formatDate(end.day)}
                </Text>
              ),
          )}
        </View>
      )}
      <OptionSheet
        visible={choosing}
        onClose={() => setChoosing(false)}
        title={t('activity.measure')}
        options={tallies.map(value => ({
          value,
          label: t(`activity.tallies.${value}`),
        }))}
        value={measure}
        onChange={onMeasure}
      />
    </Card>
  );
};

const useStyles = makeStyles(colors => ({
  card: { gap: spacing.xs, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  measure: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  bars: { minHeight: tallestBar, flexDirection: 'row', alignItems: 'flex-end' },
  day: { flex: 1, alignItems: 'center', gap: 2 },
  bar: {
    width: '66%',
    maxWidth: 32,
    borderTopLeftRadius: 6,
    borderTopRightRadius: 6,
    backgroundColor: colors.brand,
  },
  emptyBar: { backgroundColor: colors.line },
  ends: { flexDirection: 'row', justifyContent: 'space-between' },
}));
