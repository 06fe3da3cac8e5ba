import {
  completeMention,
  findTyped,
  mentionBeingTyped,
  mentionsIn,
  splitAtMentions,
} from './mentionText';

const team = [
  { id: 'sam', name: 'Sam' },
  { id: 'ashby', name: 'Sam Ashby' },
  { id: 'zoe', name: "Zoë (Z) O'Neill" },
  { id: 'leo', name: 'Leo Prentice' },
  { id: 'otherLeo', name: 'Leo Prentice' },
];

test.each([
  ['@Sam, can you call?', ['sam']],
  ['Ask @Sam Ashby.', ['ashby']],
  ["(@Zoë (Z) O'Neill) and\n@Sam", ['sam', 'zoe']],
  ['@Samuel is not on the team', []],
  ['Write to jobs@Sam.example', []],
  ['@ @@ @', []],
])('%j mentions %j', (body, ids) => {
  expect(mentionsIn(body, team, [])).toEqual(ids);
  expect(
    splitAtMentions(body, team)
      .map(run => run.text)
      .join(''),
  ).toBe(body);
});

test('of two namesakes, only the one picked is mentioned', () => {
  expect(mentionsIn('@Leo Prentice', team, ['otherLeo'])).toEqual(['otherLeo']);
});

test('a picked teammate whose name was deleted again is not mentioned', () => {
  expect(mentionsIn('Never mind', team, ['sam'])).toEqual([]);
});

test('a mention typed in the middle of a note is completed in place', () => {
  const body = 'Ask @Pr about pay';
  const typed = mentionBeingTyped('Ask @P about pay', body);
  expect(typed.typed).toBe('Pr');
  expect(completeMention(body, typed, 'Leo Prentice')).toEqual({
    body: 'Ask @Leo Prentice about pay',
    caret: 18,
  });
});

test('typing an email address lists nobody', () => {
  expect(mentionBeingTyped('amara', 'amara@')).toBeUndefined();
});

test('any word of a name can be typed, in any case and without its accents', () => {
  expect(findTyped('Leo Prentice', 'pr')).toBe(4);
  expect(findTyped('Zoë Hart', 'zoe h')).toBe(0);
  expect(findTyped('Leo Prentice', 'rent')).toBeUndefined();
});
