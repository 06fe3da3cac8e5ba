import { candidatePatchSchema, parsedResumeSchema } from '@deskhand/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseTyped } from './testing/parseTyped';

function expectSavable(resume) {
  const found = Object.entries(resume).filter(
    ([, value]) => value !== null && value.length !== 0,
  );
  const saved = candidatePatchSchema.parse(Object.fromEntries(found));
  expect(
    Object.keys(
      parsedResumeSchema.parse({ ...resume, fileId: 'f' }).fields,
    ).sort(),
  ).toEqual(Object.keys(saved).sort());
}

test('any jumble gives fields that can be saved, each with its confidence and source', () => {
  const scraps = fc.constantFrom(
    ...[
      '\n',
      '\n# ',
      '\n## ',
      '\n• ',
      '\t',
      ', ',
      ' | ',
      ': ',
      ' - ',
      '(',
      ')',
      '\n## Skills\n',
      '\n## Experience\n',
      '\n## Education\n',
    ],
    ...[
      'Ann',
      'Lee',
      'de',
      'Name',
      'Nurse',
      'Ltd',
      'BSc',
      'Leeds',
      'ann@example.com',
      '@',
      '+44',
      '0113',
      '496 0700',
      'May',
      '13/',
      '2019',
      '2024',
      'present',
      'www.example.com',
    ],
  );
  fc.assert(
    fc.property(
      fc.array(
        fc.oneof(
          { arbitrary: scraps, weight: 6 },
          fc.string({ unit: 'binary' }),
        ),
        { maxLength: 80, size: 'max' },
      ),
      parts => expectSavable(parseTyped(`${parts.join(' ')}\nEnd`)),
    ),
    { seed: 4, numRuns: 500 },
  );
});

test.each([
  'a',
  'A ',
  '1 ',
  'a.',
  'a@',
  '(',
  'Java, ',
  'Nurse\t',
  '2019 - ',
  'Lambing\n',
])('a document of endless %j stays within the limits', unit => {
  const endless = unit.repeat(50_000 / unit.length);
  expectSavable(
    parseTyped(
      ['', '## Skills', '## Experience', '## Education']
        .map(heading => `${heading}\n${endless}`)
        .join('\n'),
    ),
  );
});
