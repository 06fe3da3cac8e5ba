import { distinct } from '@deskhand/core';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Columns, DateField, SelectField } from '../../../components';
import { formatTime } from '../../../format';
import type { Fields } from '../../../hooks';
import { useToday } from '../../notes/useToday';
import type { InterviewValues } from '../interviewValues';

type Props = { form: Fields<InterviewValues> };

const durationsInMinutes = ['15', '30', '45', '60', '90', '120', '180', '240'];
const firstHour = 8;

/** All HH:mm values at 15-minute intervals, starting from `firstHour`. */
const startTimes = Array.from({ length: 24 }, (_, index) =>
  String((firstHour + index) % 24).padStart(2, '0'),
).flatMap(hour => ['00', '15', '30', '45'].map(minute => `${hour}:${minute}`));

export const TimeFields = ({ form }: Props): ReactElement => {
  const { t } = useTranslation();
  const today = useToday();
  const { time, durationMinutes } = form.values;
  const timeOptions = useMemo(
    () =>
      distinct([...startTimes, time]).map(value => ({
        value,
        // An arbitrary date with no daylight saving transition.
        label: formatTime(`2001-01-10T${value}`),
      })),
    [time],
  );

  return (
    <>
      <DateField
        label={t('interviews.day')}
        minDay={today}
        {...form.control('day')}
      />
      <Columns>
        <SelectField
          label={t('interviews.time')}
          options={timeOptions}
          {...form.control('time')}
        />
        <SelectField
          label={t('interviews.length')}
          options={distinct([
            ...durationsInMinutes,
            String(durationMinutes),
          ]).map(value => ({
            value,
            label:
              Number(value) % 60 === 0
                ? t('interviews.hours', { count: Number(value) / 60 })
                : t('interviews.minutes', { minutes: value }),
          }))}
          value={String(durationMinutes)}
          onChange={value => form.set('durationMinutes', Number(value))}
        />
      </Columns>
    </>
  );
};
