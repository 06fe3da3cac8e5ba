import { senderFields } from './senderName';

test.each([
  ['Ida van den Berg', 'Ida', 'van den Berg'],
  ['Berg, Ida (Finance)', 'Ida', 'Berg'],
  ['Ida Berg, PhD', 'Ida', 'Berg'],
  ['Ida Berg | Larkfield', 'Ida', 'Berg'],
  ['ida@example.com', '', ''],
])('splits the name "%s"', (fromName, firstName, lastName) => {
  expect(senderFields({ from: 'ida@example.com', fromName })).toMatchObject({
    firstName,
    lastName,
  });
});
