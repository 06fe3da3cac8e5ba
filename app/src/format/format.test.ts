import {
  formatDate,
  formatDay,
  formatFileSize,
  formatMoney,
  formatRelativeTime,
  formatShortTime,
  formatTime,
  formatWeekday,
  joinDetails,
  toDay,
} from '.';

const now = new Date(2027, 5, 20, 10, 30);

describe('times', () => {
  it.each([
    ['2027-06-20T10:29:30', 'Just now'],
    ['2027-06-20T10:33:00', 'Just now'],
    ['2027-06-20T10:28:00', '2 min ago'],
    ['2027-06-20T09:30:00', '1 hour ago'],
    ['2027-06-19T23:00:00', '11 hours ago'],
    ['2027-06-19T08:00:00', '1 day ago'],
    ['2027-06-06T08:00:00', '14 days ago'],
  ])('calls %s "%s"', (when, words) => {
    expect(formatRelativeTime(when, now)).toBe(words);
  });

  it('turns to dates after two weeks, with the year only when it differs', () => {
    expect(formatRelativeTime('2027-06-05T08:00:00', now)).toBe(
      formatDate('2027-06-05', now),
    );
    expect(formatDate('2027-06-05', now)).not.toContain('2027');
    expect(formatDate('2026-06-05', now)).toContain('2026');
  });

  it('names the days around today', () => {
    const days = ['2027-06-19', '2027-06-20', '2027-06-21', '2027-06-22'];
    expect(days.map(day => formatDay(day, now))).toEqual([
      'Yesterday',
      'Today',
      'Tomorrow',
      formatDate('2027-06-22', now),
    ]);
  });

  it('shortens mail times to a clock time, a weekday or a date', () => {
    expect(formatShortTime('2027-06-20T09:05:00', now)).toBe(
      formatTime('2027-06-20T09:05:00'),
    );
    expect(formatShortTime('2027-06-19T09:05:00', now)).toBe('Yesterday');
    expect(formatShortTime('2027-06-14T09:05:00', now)).toBe(
      formatWeekday('2027-06-14'),
    );
    expect(formatShortTime('2027-06-13T09:05:00', now)).toBe(
      formatDate('2027-06-13', now),
    );
  });

  it("keeps a day in the device's own zone", () => {
    expect(toDay('2027-06-20')).toBe('2027-06-20');
    expect(toDay(new Date(2027, 5, 20, 23, 59))).toBe('2027-06-20');
  });
});

it.each([
  [0, '0 B'],
  [1023, '1023 B'],
  [86_016, '84 KB'],
  [1_048_575, '1 MB'],
  [10_485_760, '10 MB'],
])('writes %d bytes as %s', (bytes, words) => {
  expect(formatFileSize(bytes)).toBe(words);
});

it('writes money in whole units, even with a half-typed currency', () => {
  expect(formatMoney(70_000, 'GBP')).toMatch(/^\D*70\D?000\D*$/);
  expect(formatMoney(70_000, 'GBP')).toMatch(/£|GBP/);
  expect(formatMoney(500, 'G')).toBe('500 G');
});

it('joins only the details that are there', () => {
  expect(joinDetails('Northwind', '', null, 'Bath')).toBe('Northwind · Bath');
});
