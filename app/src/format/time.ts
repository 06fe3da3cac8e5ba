import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { i18n } from '../i18n';

/** An ISO timestamp, a day such as `2027-03-09` (in the device's zone), epoch milliseconds or a date. */
type When = string | number | Date;

const RELATIVE_DAYS = 14;

function deviceFormat(
  options: Intl.DateTimeFormatOptions,
): (when: When) => string {
  // Making a formatter is slow on phones, so each waits for its first use.
  let formatter: Intl.DateTimeFormat | undefined;
  return when =>
    (formatter ??= new Intl.DateTimeFormat(undefined, options)).format(
      toDate(when),
    );
}

const toDate = (when: When): Date =>
  typeof when === 'string' ? parseISO(when) : new Date(when);

const formatDayAndMonth = deviceFormat({ day: 'numeric', month: 'short' });
const formatWithYear = deviceFormat({
  day: 'numeric',
  month: 'short',
  year: 'numeric',
});
export const formatTime = deviceFormat({ hour: 'numeric', minute: '2-digit' });
export const formatWeekday = deviceFormat({ weekday: 'short' });
export const formatMonth = deviceFormat({ month: 'long', year: 'numeric' });
export const formatDateAndTime = deviceFormat({
  day: 'numeric',
  month: 'short',
  hour: 'numeric',
  minute: '2-digit',
});
export const formatFullDate = deviceFormat({
  weekday: 'long',
  day: 'numeric',
  month: 'long',
  year: 'numeric',
});

/** The device's calendar day, as `2027-03-09`. */
export const toDay = (when: When): string =>
  formatISO(toDate(when), { representation: 'date' });

/** Midnights passed since then; negative for the future. */
export const daysSince = (when: When, now: When = Date.now()): number =>
  differenceInCalendarDays(toDate(now), toDate(when));

/** "9 Mar", with the year when it is not this one. */
export const formatDate = (when: When, now: When = Date.now()): string =>
  toDate(when).getFullYear() === toDate(now).getFullYear()
    ? formatDayAndMonth(when)
    : formatWithYear(when);

/** "Just now", "5 min ago", "3 hours ago", "9 days ago", then the date. */
export function formatRelativeTime(when: When, now: When = Date.now()): string {
  const minutes = differenceInMinutes(toDate(now), toDate(when));
  const hours = Math.trunc(minutes / 60);
  const days = daysSince(when, now);
  if (days > RELATIVE_DAYS || hours <= -24) {
    return formatDate(when, now);
  }
  // This includes the near future, as a phone's clock can run behind the server's.
  if (minutes < 1) {
    return i18n.t('common.time.justNow');
  }
  if (hours < 1) {
    return i18n.t('common.time.minutesAgo', { count: minutes });
  }
  return hours < 24 || days === 0
    ? i18n.t('common.time.hoursAgo', { count: hours })
    : i18n.t('common.time.daysAgo', { count: days });
}

/** "Today", "Yesterday", "Tomorrow", or the date. */
export function formatDay(when: When, now: When = Date.now()): string {
  const name = (['tomorrow', 'today', 'yesterday'] as const)[
    daysSince(when, now) + 1
  ];
  return name ? i18n.t(`common.time.${name}`) : formatDate(when, now);
}

/** Formats a future time: "Today 14:00", "Tomorrow 9:30", "Fri 9:30", then with the date. */
export function formatAppointment(when: When, now: When = Date.now()): string {
  const daysAhead = -daysSince(when, now);
  const day =
    daysAhead > 1 && daysAhead < 7 ? formatWeekday(when) : formatDay(when, now);
  return `${day} ${formatTime(when)}`;
}

/** As in a mail list: "10:12", "Yesterday", "Mon", then the date. */
export function formatShortTime(when: When, now: When = Date.now()): string {
  const days = daysSince(when, now);
  if (days === 0) {
    return formatTime(when);
  }
  return days > 1 && days < 7 ? formatWeekday(when) : formatDay(when, now);
}
