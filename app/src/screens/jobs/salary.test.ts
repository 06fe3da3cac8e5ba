import { formatSalary, parseAmount } from './salary';

test.each([
  [' ', null],
  ['0', 0],
  ['70,000', 70000],
  ['70.000', 70000],
  ['1 250 000', 1250000],
  ['12,00,000', 1200000],
  ['12.50', 12.5],
  ['12,50', 12.5],
  ['lots', NaN],
])('reads the amount "%s" as %s', (typed, amount) => {
  expect(parseAmount(typed)).toBe(amount);
});

test.each([
  [70000, 85000, 'year', '£70,000–£85,000'],
  [450, null, 'day', 'From £450 a day'],
  [null, 3000, 'month', 'Up to £3,000 a month'],
  [14, 14, 'hour', '£14 an hour'],
  [12.5, null, 'hour', 'From £12.50 an hour'],
  [null, null, 'year', undefined],
] as const)(
  'shows %s to %s a %s as %s',
  (salaryMin, salaryMax, salaryPeriod, text) => {
    expect(
      formatSalary({ salaryMin, salaryMax, salaryPeriod, currency: 'GBP' }),
    ).toBe(text);
  },
);
