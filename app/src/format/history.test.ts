import { showPeriod, toStoredMonth } from './history';

test.each([
  ['March 2021', '2021-03'],
  ['mar 2021', '2021-03'],
  ['3/2021', '2021-03'],
  ['03.2021', '2021-03'],
  ['2021-3', '2021-03'],
  ['2021', '2021'],
  ['Now', 'present'],
  ['3/21', '3/21'],
  ['13/2021', '13/2021'],
])('reads the month %j as %j', (typed, stored) => {
  expect(toStoredMonth(typed)).toBe(stored);
});

test.each([
  ['2021-03', 'present', 'Mar 2021 – Present'],
  ['2016', '2016', '2016'],
  [null, '2016', '2016'],
  [null, null, ''],
])('shows the period from %j to %j', (start, end, shown) => {
  expect(showPeriod({ start, end })).toBe(shown);
});
