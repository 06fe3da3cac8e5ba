import { expect, test } from 'vitest';
import { fullName } from './person';

test.each([
  ['Wei', 'Wang', 'Wei Wang'],
  ['Cher', '', 'Cher'],
  ['伟', '王', '王伟'],
  ['さくら', '佐々木', '佐々木さくら'],
  ['민준', '김', '김민준'],
  ['David', '王', 'David 王'],
])('fullName joins "%s" and "%s" as "%s"', (firstName, lastName, expected) => {
  expect(fullName({ firstName, lastName })).toBe(expected);
});
