import { describe, expect, test } from 'vitest';
import { parseTop, parseTyped } from '../testing/parseTyped';

const under = (details, hints) =>
  parseTop(`# Gemma Hartley\n${details}`, hints);

test.each([
  ['E-mail:Gem77@Example.COM.', 'gem77@example.com'],
  ['<g.h+jobs@mail.example.co.uk>', 'g.h+jobs@mail.example.co.uk'],
  ['gem77 [at] example [dot] com', 'gem77@example.com'],
  ['gem77 at example dot com', 'gem77@example.com'],
  ['gem77 @ example.com', 'gem77@example.com'],
  ['07700 900118/gem77@example.com', 'gem77@example.com'],
  ['gémma@example.com', 'gémma@example.com'],
  ['info@pellam.example.com\ngemma@example.com', 'gemma@example.com'],
  ['Next of kin: Paul Hartley, paul@example.com', null],
  ['cvs@larkspur.example.com', null],
  ['Twitter: @gemma.hartley', null],
  ['Instagram @gemma.hartley', null],
  ['Engineer @ Booking.com', null],
  ['Submitted by Oliver Trent, Larkspur\noliver@example.com', null],
])('reads the email in %j', (details, email) => {
  expect(under(details).email).toBe(email);
});

test.each([
  ['Tel.+44 (0) 7700 900118', '+44 7700 900118'],
  ['(+44) 7700-900-118', '+44 7700-900-118'],
  ['0044 7700 900118', '0044 7700 900118'],
  ['Mobile-07700900118', '07700900118'],
  ['Tel07700900118', '07700900118'],
  ['Home 0113 496 0700 Mobile 07700 900118', '07700 900118'],
  ['0113 496 0700 (home) 07700 900118 (mobile)', '07700 900118'],
  ['07700 900118 / 0113 496 0700', '07700 900118'],
  ['07700 900118 0113 496 0700', '07700 900118'],
  ['F: 0113 496 0701 T: 0113 496 0700', '0113 496 0700'],
  ['York YO1 9ZZ 07700 900118', '07700 900118'],
  ['07700 900118 14 Mill Lane, York', '07700 900118'],
  ['07700 900118 - 14 Mill Lane, York', '07700 900118'],
  ['Dayton, OH 45402 (937) 555-0142', '+1 937 555 0142'],
  ['Dayton, OH 45402-1234 937-555-0142', '+1 937 555 0142'],

  ['06.39.98.01.45', '06.39.98.01.45'],
  ['Telefon: 0561/555 01 23', '0561/555 01 23'],
  ['Telefon: 0561 / 555 01 23', '0561 / 555 01 23'],
  ['Larkspur Manpower\n0113 496 0700', null],
  ['Nationality\tBritish\nManager\t07700 900321', null],
  ['Tlf. 20 55 01 99', '20 55 01 99'],
  ['Tel: 655.501.277', '655.501.277'],
  ['Mobile: 0491 570 000', '0491 570 000'],
  ['Phone: 2055 2019', '2055 2019'],
  ['Call me on 07700 900118 any time', '07700 900118'],
  ['Union card   0770 0900 118', null],
  ['NMC PIN 0412345678\nDOB 04-11-1988\nGas Safe no. 5550142', null],
  ['NPI: 1234567893', null],
  ['ORCID 0000-0002-1825-0097', null],
  ['Emergency contact\nPaul Hartley\n07700 900321', null],
])('reads the phone in %j', (details, phone) => {
  expect(under(details).phone).toBe(phone);
});

test.each([
  ['12 London Road, Reading, Berkshire RG1 9ZZ', 'Reading, Berkshire'],
  ['12 High Street Leeds LS1 9ZZ', 'Leeds'],
  ['12 high street\nleeds\nls1 9zz', 'Leeds'],
  [
    'Flat 3, Lincoln House\n8 Chester Way\nNether Wallop\nSO20 9ZZ',
    'Nether Wallop',
  ],
  ['4 Mill Lane Nether Wallop SO20 9ZZ', 'Nether Wallop'],
  ['5 The Beeches, St Albans, Herts', 'St Albans, Herts'],
  ['900 N Washington Blvd Apt 4 St. Louis, MO 63101', 'St. Louis, MO'],
  ['WINSTON-SALEM NC', 'Winston-Salem, NC'],
  ['College Station, TX', 'College Station, TX'],
  ['Washington, D.C.', 'Washington, D.C.'],
  ['Toronto, ON M5V 9Z9', 'Toronto, ON'],
  ['Dublin 15, Ireland', 'Dublin, Ireland'],
  ['Ballyvaughan, Co. Clare', 'Ballyvaughan, Co. Clare'],
  ['Kerkstraat 12, 3511 ZZ Utrecht', 'Utrecht'],
  ['ul. Lipowa 4/7, 30-702 Kraków', 'Kraków'],
  ['Greater Boston Area', 'Greater Boston Area'],
  ['Leeds (willing to relocate)', 'Leeds'],
  ['Leeds, UK - open to relocation to London', 'Leeds, UK'],
  ['Florist | Leeds | gem@example.com', 'Leeds'],
  ['Florist based in Leeds', 'Leeds'],
  ['Leeds - 07700 900118 - gem@example.com', 'Leeds'],
  [
    'Permanent address: Patna, Bihar\nPresent address: Al Nahda, Dubai',
    'Dubai',
  ],
  [
    'Permanent address: 4 Mill Lane, York YO1 9ZZ\ngem@example.com | Leeds',
    'Leeds',
  ],
  ['Preferred job location: Leeds', null],
  ['Address:\n4 Mill Lane\nYork', 'York'],
  ['Born 4 May 1988 in Lisbon\nNationality: Portugal', null],
  ['gem@example.com | Gemma-Hartley', null],
  ['Java, SQL, Python', null],
  ['gem@example.com | LinkedIn | Remote | British', null],
  ['Nurse at Pellam Hospital, Exeter', null],
])('reads the location in %j', (details, location) => {
  expect(under(details).location).toBe(location);
});

test.each([
  '## Referees\n',
  '## People Who Will Vouch For Me\n',
  'References: Sue Dale, 07700 900322\n',
])("never takes details under %j for the candidate's", heading => {
  const resume = parseTyped(
    `# Gemma Hartley\n## Experience\nPorter, Pellam Ltd, 2019 - 2021\n• Moved beds and patients\n${heading}Paul Hartley\nYork\n07700 900321\npaul.hartley@example.com`,
  );
  expect(resume).toMatchObject({
    email: null,
    phone: null,
    location: null,
    otherEmails: [],
    otherPhones: [],
  });
});

test('asks for review of a partly redacted phone number', () => {
  const { fields } = under('Mobile: +49 176 555 *** **');
  expect(fields.phone.confidence).toBeLessThan(0.5);
});

describe('the mail as evidence', () => {
  const from = (name, email, relayed = false) => ({
    sender: { name, email, relayed },
  });

  test('takes a missing address from the candidate who sent the mail', () => {
    const { email, fields } = under(
      '',
      from('Gemma Hartley', 'gem77@example.com'),
    );
    expect(email).toBe('gem77@example.com');
    expect(fields.email.confidence).toBeGreaterThanOrEqual(0.5);
  });

  test('asks for review of an address known only from a forwarded header', () => {
    const { email, fields } = under(
      '',
      from('Gemma Hartley', 'gem77@example.com', true),
    );
    expect(email).toBe('gem77@example.com');
    expect(fields.email.confidence).toBeLessThan(0.5);
  });

  test.each([
    from('Oliver Trent', 'oliver@example.com'),
    from('Oliver Trent', 'oliver@example.com', true),
    from('Paul Hartley', 'paul@example.com'),
    from('Gemma Hartley via JobsNow', 'no-reply@example.com'),
  ])('takes nothing from $sender.name', hints => {
    expect(under('', hints)).toMatchObject({ firstName: 'Gemma', email: null });
  });

  test("prefers the resume's address to the sender's", () => {
    expect(
      under(
        'home@example.com',
        from('Gemma Hartley', 'gemma.hartley@work.example.com'),
      ).email,
    ).toBe('home@example.com');
  });
});
