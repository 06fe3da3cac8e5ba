import { splitQuoted } from './quotedText';

const ownWords = (text, subject = 'Re: Shifts') =>
  splitQuoted(subject, text).flatMap(part => (part.quoted ? [] : part.text));

const outlookHistory = 'From: Maya\nSent: Monday\nTo: Ida\n\nCan you?';

test.each([
  'Yes\n\nOn 4 Jan 2027, at 09:00, Maya <maya@example.com> wrote:\n\n> Can you?',
  'Yes\n\nOn Mon, 4 Jan 2027 at 09:00, Maya <\nmaya@example.com> wrote:\n> Can you?',
  'Yes\n\n4 янв. 2027 г., Maya пишет:\n> Can you?\n>\n> Maya',
  'On 04/01/2027 09:00, Maya wrote:\n> Can you?\n\nYes',
  `Yes\n\n-----Original Message-----\n${outlookHistory}`,
  `Yes\n________________\n\n${outlookHistory}`,
  'Yes\n\nDe : Maya\nEnvoyé : lundi\nÀ : Ida\n\nCan you?',
])('folds the history of %j', text => {
  expect(ownWords(text)).toEqual(['Yes']);
});

test('keeps the answers between quotes, and the line that announces them', () => {
  expect(ownWords('My answers:\n> When?\nMonday\n> Where?\nYork')).toEqual([
    'My answers:',
    'Monday',
    'York',
  ]);
});

test.each([
  ['Fw: Shifts', `See below\n\n${outlookHistory}`],
  ['Ida', `See below\n\n----- Forwarded message -----\n${outlookHistory}`],
  ['My trip', 'Booked\n\nFrom: Leeds\nTo: York\nSeat: 12'],
  ['Re: Shifts', '> Nothing but a quote'],
])('folds nothing of "%s"', (subject, text) => {
  expect(ownWords(text, subject)).toEqual([text]);
});
