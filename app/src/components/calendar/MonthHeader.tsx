import { setDay } from 'date-fns/setDay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatMonth, formatWeekday } from '../../format';
import { IconButton } from '../buttons/IconButton';
import { Text } from '../Text';

type Props = {
  month: Pick<Date, 'getFullYear' | 'getMonth'>;
  addMonth: (count: number) => void;
};

/** Monday. */
export const FIRST_WEEKDAY = 1;

const WEEKDAYS = Array.from({ length: 7 }, (_, offset) =>
  formatWeekday(setDay(Date.now(), FIRST_WEEKDAY + offset)),
);

export const MonthHeader = ({ month, addMonth }: Props): ReactElement => {
  const { t } = useTranslation();
  return (
    <View>
      <View style={styles.line}>
        <IconButton
          icon="chevron-left"
          label={t('common.calendar.previousMonth')}
          onPress={() => addMonth(-1)}
        />
        <Text aria-live="polite" variant="lead" centered style={styles.cell}>
          {formatMonth(new Date(month.getFullYear(), month.getMonth()))}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t('common.calendar.nextMonth')}
          onPress={() => addMonth(1)}
        />
      </View>
      <View aria-hidden style={[styles.line, styles.weekdays]}>
        {WEEKDAYS.map(weekday => (
          <Text
            key={weekday}
            variant="micro"
            color="inkSoft"
            centered
            style={styles.cell}
          >
            {weekday}
          </Text>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  weekdays: { padding: 5 },
  cell: { flex: 1 },
});
