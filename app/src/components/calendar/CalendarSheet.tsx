import type { ReactElement } from 'react';
import { Sheet, type SheetProps } from '../overlays/Sheet';
import { LazyCalendar } from './LazyCalendar';
import type { DayLimits } from './MonthCalendar';

type Props = DayLimits &
  Pick<SheetProps, 'visible' | 'onClose' | 'title' | 'header' | 'footer'> & {
    value?: string | null;
    onChange: (day: string) => void;
  };

/** Picks one day, as `2027-03-09`, in one tap. */
export const CalendarSheet = ({
  value,
  onChange,
  minDay,
  maxDay,
  ...sheet
}: Props): ReactElement => (
  <Sheet {...sheet}>
    <LazyCalendar
      range={value ? { from: value, to: value } : undefined}
      minDay={minDay}
      maxDay={maxDay}
      onPick={day => {
        sheet.onClose();
        onChange(day);
      }}
    />
  </Sheet>
);
