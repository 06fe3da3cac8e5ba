import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDay } from '../../format';
import { Button } from '../buttons/Button';
import { CalendarSheet } from '../calendar/CalendarSheet';
import type { DayLimits } from '../calendar/MonthCalendar';
import { PickerBox, type PickerProps } from './PickerBox';

type Props = PickerProps &
  DayLimits & {
    value?: string | null;
    onChange: (day: string) => void;
    /** Offers "Clear" while a day is set. */
    onClear?: () => void;
  };

export const DateField = ({
  value,
  onChange,
  onClear,
  minDay,
  maxDay,
  ...picker
}: Props): ReactElement => {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);

  function clear(): void {
    setOpen(false);
    onClear?.();
  }

  return (
    <>
      <PickerBox
        text={value ? formatDay(value) : undefined}
        placeholder={t('common.calendar.chooseDate')}
        icon="calendar-blank-outline"
        onPress={() => setOpen(true)}
        {...picker}
      />
      <CalendarSheet
        visible={open}
        onClose={() => setOpen(false)}
        title={picker.label}
        value={value}
        onChange={onChange}
        minDay={minDay}
        maxDay={maxDay}
        footer={
          value &&
          onClear && (
            <Button variant="quiet" label={t('common.clear')} onPress={clear} />
          )
        }
      />
    </>
  );
};
