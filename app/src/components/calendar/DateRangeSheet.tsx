import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate } from '../../format';
import { Button } from '../buttons/Button';
import { Sheet, type SheetProps } from '../overlays/Sheet';
import { LazyCalendar } from './LazyCalendar';
import type { DayLimits, DayRange } from './MonthCalendar';

type Props = DayLimits &
  Pick<SheetProps, 'visible' | 'onClose' | 'title' | 'header'> & {
    value?: DayRange;
    onChange: (range: DayRange) => void;
  };

function withDay(draft: DayRange | undefined, day: string): DayRange {
  if (!draft || draft.from !== draft.to) {
    return { from: day, to: day };
  }
  return day < draft.from ? { ...draft, from: day } : { ...draft, to: day };
}

export const DateRangeSheet = ({
  value,
  onChange,
  minDay,
  maxDay,
  ...sheet
}: Props): ReactElement => {
  const { t } = useTranslation();
  const [draft, setDraft] = useState<DayRange>();
  const range = draft ?? value;

  if (draft && !sheet.visible) {
    setDraft(undefined);
  }

  function apply(): void {
    sheet.onClose();
    if (range) {
      onChange(range);
    }
  }

  return (
    <Sheet
      {...sheet}
      subtitle={
        draft && draft.from !== draft.to
          ? `${formatDate(draft.from)} – ${formatDate(draft.to)}`
          : t('common.calendar.chooseFirstDay')
      }
      footer={
        <Button
          label={t('common.calendar.apply')}
          disabled={!range}
          onPress={apply}
        />
      }
    >
      <LazyCalendar
        range={range}
        minDay={minDay}
        maxDay={maxDay}
        onPick={day => setDraft(current => withDay(current, day))}
      />
    </Sheet>
  );
};
