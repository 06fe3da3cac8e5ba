import { expect, test } from 'vitest';
import { getCompanyKey, mentionsCompany } from './companyName';

test.each([
  ['Hart & Sons Ltd.', 'hart and sons'],
  ['Müller S.A.', 'MULLER'],
  ['O’Neill Corp', "O'Neill"],
])('%s and %s have the same key', (first, second) => {
  expect(getCompanyKey(first)).toBe(getCompanyKey(second));
});

test('a longer name has a different key', () => {
  expect(getCompanyKey('Hart Health')).not.toBe(getCompanyKey('Hart'));
});

test.each([
  ['Join Acme’s team', 'Acme Corp'],
  ['See acme.com', 'Acme S.A.'],
  ['Hart and Sons are hiring', 'Hart & Sons Ltd'],
  ["Work at O'Neill", 'O’Neill plc'],
])('"%s" mentions %s', (text, companyName) => {
  expect(mentionsCompany(text, companyName)).toBe(true);
});

test('part of a word is not a mention', () => {
  expect(mentionsCompany('Based in Hartlepool', 'Hart Ltd')).toBe(false);
});
