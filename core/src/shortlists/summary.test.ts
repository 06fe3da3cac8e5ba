import fc from 'fast-check';
import { expect, test } from 'vitest';
import { blankCandidate } from '../candidates/candidate';
import {
  redactContactDetails,
  redactKnownContactDetails,
} from './contactDetails';
import { summariseCandidate } from './summary';

const amara = {
  ...blankCandidate,
  firstName: 'Amara',
  lastName: 'Osei',
  email: 'amara@example.com',
  phone: '+447700900123',
  links: ['https://amara.example/'],
};

test.each([
  'a.osei+jobs@mail.example.co.uk',
  'zoë@bücher.example',
  'aosei [at] example [dot] com',
  'aosei at example dot com',
  '07700 900456',
  '+44 (0)113 496 0123',
  '(212) 555-0142',
  '212.555.0142',
  '0171/1234567',
  '06 12 34 56 78',
  'https://example.com/amara?x=1',
  'www.example.com',
  'uk.linkedin.com/in/amara-osei',
  'AMARA.example',
  '@amara_codes',
])('redacts %s from free text', detail => {
  expect(redactContactDetails(`Try ${detail}, any day.`, amara)).toBe(
    'Try [withheld], any day.',
  );
});

test.each([
  'ASP.NET/C#, Node.js/React and socket.io/redis',
  'Engineer at Booking.com, then CTO @ Larkfield',
  '2016-2021 and (2021 – 2024)',
  'free from 01/03/2027 or 2027-03-15',
  'wants 45000-52500, or £70,000 - £85,000',
  'ISO 9001/14001, IEC 61850 and Java 21',
])('preserves %s', text => {
  expect(redactContactDetails(text, amara)).toBe(text);
});

test("redacts the candidate's number however it is spaced, and not the sender's", () => {
  const separatorLists = fc.array(fc.constantFrom('', '', ' ', '-', '.', '/'), {
    minLength: 10,
    maxLength: 10,
  });
  fc.assert(
    fc.property(
      fc.constantFrom('0', '+44', '0044 '),
      separatorLists,
      (prefix, separators) => {
        const number = [...'7700900123'].map(
          (digit, index) => separators[index] + digit,
        );
        expect(
          redactKnownContactDetails(
            `She is on ${prefix}${number.join('')}, I am on 0113 496 0999`,
            amara,
          ),
        ).toBe('She is on [withheld], I am on 0113 496 0999');
      },
    ),
    { seed: 7 },
  );
});

test('a summary excludes contact details and pay', () => {
  const candidate = {
    ...amara,
    title: 'Java Engineer',
    employer: 'Oakmere',
    location: 'Flat 2, Mill Lane, Leeds, LS1 4AB',
    skills: ['Java', 'github.com/aosei', 'Kafka'],
    employments: [
      { title: 'Lead', employer: 'Oakmere', start: '2021-03', end: 'present' },
      { title: 'Developer', employer: '', start: null, end: null },
    ],
    noticePeriod: '4 weeks, ring 07700 900456',
    payNow: '60k',
    payWanted: '75k',
  };
  expect(summariseCandidate(candidate, 'Calm and quick.').split('\n')).toEqual([
    'Amara Osei',
    'Java Engineer at Oakmere',
    'Calm and quick.',
    'Based in: Leeds',
    'Skills: Java, Kafka',
    'Experience: Lead, Oakmere (2021–present); Developer',
    'Notice: 4 weeks, ring [withheld]',
  ]);
});
