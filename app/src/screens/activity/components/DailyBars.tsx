import type { ActivityTotals, Tally } from '@deskhand/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components';
import { formatDate, formatWeekday } from '../../../format';
import { makeStyles } from '../../../theme';

type Days = ActivityTotals['days'];
type Props = { days: Days; earlierDays: Days; measure: Tally };

const tallestBar = 60;
const mostLabelledDays = 7;

const Label = ({ text }: { text: string | number }): ReactElement => (
  <Text variant="micro" color="inkSoft" numberOfLines={1}>
    {text}
  </Text>
);

/** Says what the grey bars are. */
export const EarlierKey = ({ label }: { label: string }): ReactElement => {
  const styles = useStyles();
  return (
    <View style={styles.key}>
      <View style={[styles.swatch, styles.grey]} />
      <Text variant="meta" color="inkSoft">
        {label}
      </Text>
    </View>
  );
};

/** A bar for each day, beside a slim grey one for the same day of the period before. */
export const DailyBars = ({
  days,
  earlierDays,
  measure,
}: Props): ReactElement => {
  const styles = useStyles();
  const most = Math.max(
    1,
    ...[...days, ...earlierDays].map(day => day[measure]),
  );
  const heightOf = (count = 0): number => (count / most) * tallestBar;
  const labelled = days.length <= mostLabelledDays;

  return (
    <View
      accessible
      role="img"
      aria-label={days
        .map(day => `${formatDate(day.day)}: ${day[measure]}`)
        .join(', ')}
    >
      <View style={styles.bars}>
        {days.map(({ day, [measure]: count }, index) => (
          <View key={day} style={styles.pair}>
            <View
              style={[
                styles.earlier,
                styles.grey,
                { height: heightOf(earlierDays[index]?.[measure]) },
              ]}
            />
            <View style={styles.column}>
              {labelled && (
                <View style={styles.count}>
                  <Label text={count} />
                </View>
              )}
              <View
                style={[
                  styles.bar,
                  count === 0 && styles.emptyBar,
                  { height: Math.max(3, heightOf(count)) },
                ]}
              />
            </View>
          </View>
        ))}
      </View>
      <View style={styles.axis}>
        {labelled
          ? days.map(({ day }) => (
              <View key={day} style={styles.weekday}>
                <Label text={formatWeekday(day)} />
              </View>
            ))
          : [days[0], days.at(-1)].map(
              end => end && <Label key={end.day} text={formatDate(end.day)} />,
            )}
      </View>
    </View>
  );
};

const useStyles = makeStyles(colors => ({
  key: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 6, height: 12, borderRadius: 2 },
  grey: { backgroundColor: colors.inkSoft, opacity: 0.4 },
  bars: { minHeight: tallestBar, flexDirection: 'row' },
  pair: { flex: 1, flexDirection: 'row', alignItems: 'flex-end' },
  earlier: {
    width: '14%',
    marginLeft: '5%',
    marginRight: '4%',
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
  },
  column: { width: '54%', alignItems: 'center', gap: 2 },
  count: { width: '180%', alignItems: 'center' },
  bar: {
    width: '100%',
    borderTopLeftRadius: 6,
    borderTopRightRadius: 6,
    backgroundColor: colors.brand,
  },
  emptyBar: { backgroundColor: colors.line },
  axis: { flexDirection: 'row', justifyContent: 'space-between', marginTop: 2 },
  weekday: { flex: 1, alignItems: 'center' },
}));
