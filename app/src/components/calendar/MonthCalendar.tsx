import { createContext, useContext, type ReactElement } from 'react';
import { View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';
import { formatFullDate, toDay } from '../../format';
import { fontScales, makeStyles, radius, spacing } from '../../theme';
import { chosenProps } from '../platformProps';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FIRST_WEEKDAY, MonthHeader } from './MonthHeader';

/** Days are written `2027-03-09`, and both ends are included. */
export type DayRange = { from: string; to: string };
export type DayLimits = { minDay?: string; maxDay?: string };
export type MonthCalendarProps = DayLimits & {
  range?: DayRange;
  onPick: (day: string) => void;
};

// The library's own marking wants an entry per day, however long the range.
const Selection = createContext<Partial<MonthCalendarProps>>({});

const LIBRARY_THEME = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 1,
};

// Extends into the sheet's gutter, so that each day is 44 wide on a 320-wide phone.
const calendarStyle = { marginHorizontal: -spacing.gutter };

const Day = ({ date }: { date?: DateData }): ReactElement | null => {
  const styles = useStyles();
  const { range, minDay, maxDay, onPick } = useContext(Selection);
  if (!date) {
    return null;
  }
  const day = date.dateString;
  const today = day === toDay(Date.now());
  const disabled = day < (minDay ?? day) || day > (maxDay ?? day);
  const within = !!range && day >= range.from && day <= range.to;
  const starts = day === range?.from;
  const ends = day === range?.to;
  const plainInk = today ? 'brandInk' : 'ink';

  return (
    <Touchable
      aria-label={formatFullDate(day)}
      disabled={disabled}
      onPress={() => onPick?.(day)}
      style={[styles.day, disabled && styles.disabled]}
      {...chosenProps(within)}
    >
      {within && (
        <View
          style={[
            styles.band,
            starts && styles.bandStart,
            ends && styles.bandEnd,
          ]}
        />
      )}
      <View
        style={[
          styles.disc,
          today && styles.today,
          (starts || ends) && styles.chosen,
        ]}
      >
        <Text
          bold={today || within}
          color={starts || ends ? 'onBrand' : plainInk}
          maxFontSizeMultiplier={fontScales.large}
        >
          {date.day}
        </Text>
      </View>
    </Touchable>
  );
};

export const MonthCalendar = (props: MonthCalendarProps): ReactElement => (
  <Selection value={props}>
    <Calendar
      hideExtraDays
      style={calendarStyle}
      current={props.range?.to}
      firstDay={FIRST_WEEKDAY}
      theme={LIBRARY_THEME}
      customHeader={MonthHeader}
      dayComponent={Day}
    />
  </Selection>
);

const useStyles = makeStyles(colors => ({
  day: {
    minWidth: 0,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.35 },
  band: {
    position: 'absolute',
    top: 2,
    bottom: 2,
    left: 0,
    right: 0,
    backgroundColor: colors.brandWash,
  },
  bandStart: { left: '50%' },
  bandEnd: { right: '50%' },
  disc: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  today: { borderWidth: 1, borderColor: colors.brand },
  chosen: { backgroundColor: colors.brand },
}));
