import { expect, test } from 'vitest';
import { displayPhone, phoneKey, storedPhone } from './phones';

test.each([
  ['07700 900123', 'GB', '+447700900123'],
  ['+44 (0)20 7946 0018', 'US', '+442079460018'],
  ['(415) 555-0132', 'US', '+14155550132'],
  ['07700 900123', null, '07700 900123'],
  ['020 7946 0018 ext. 12', 'GB', '020 7946 0018 ext. 12'],
  ['07700 900123 (evenings)', 'GB', '07700 900123 (evenings)'],
  ['4417', 'GB', '4417'],
])('%s typed in %s is stored as %s', (typed, country, stored) => {
  expect(storedPhone(typed, country)).toBe(stored);
});

test('spellings of one number share a key, and extensions of one switchboard do not', () => {
  const key = text => phoneKey(text, 'GB');
  expect(key('07700 900123 (evenings)')).toBe(key('+447700900123'));
  expect(key('020 7946 0018 x12')).not.toBe(key('020 7946 0018 x13'));
  expect(key('123')).toBeUndefined();
});

test('a number is shown as it is dialled from the agency', () => {
  expect(displayPhone('+447700900123', 'GB')).toBe('07700 900123');
  expect(displayPhone('+447700900123', 'US')).toBe('+44 7700 900123');
});
