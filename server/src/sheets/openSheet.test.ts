import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { workbook } from '../../../dev/support/workbook';
import { joinList, splitList } from './cells';
import { FileRefusal } from './fileRefusal';
import { openSheet } from './openSheet';

async function read(sheet, type = 'candidates') {
  const team = [{ id: 'tom', name: 'Tom Lindqvist', email: 'tom@example.com' }];
  return (
    await openSheet(Buffer.from(sheet), { type, country: 'GB', team })
  ).read(0, 100);
}

const fieldsOf = async (...given) =>
  (await read(...given)).map(row => row.fields ?? row.reason);

const email = 'eva@example.com';
const phone = '+441134960001';
const eva = { firstName: 'Eva', lastName: 'de Wit', email, phone };

describe('finds the same person', () => {
  test.each([
    [
      'in German',
      `Anrede;Name;Vorname;E-Mail-Adresse;Telefon (privat)\nFrau;de Wit;Eva;${email};0113 496 0001`,
    ],
    [
      'in French',
      `Nom,Prénom,Adresse e-mail,N° de téléphone\nDE WIT,Eva,${email},0113 496 0001`,
    ],
    [
      'in Spanish',
      `Nombre,Apellidos,Correo electrónico,Móvil\nEva,de Wit,${email},${phone}`,
    ],
    [
      'under headings in an unknown language',
      `Jina,Ukoo,Barua,Simu\nEva,de Wit,${email},0113 496 0001`,
    ],
    ['with no headings', `Eva de Wit,0113 496 0001,${email}`],
    [
      'under database headings',
      `candidate_id,candidateFirstName,last_name,email1,cellPhone\n123456789012,Eva,de Wit,${email},1134960001.0`,
    ],
    [
      'in Google contacts',
      `First Name,Last Name,Phonetic First Name,Labels,E-mail 1 - Label,E-mail 1 - Value,Phone 1 - Label,Phone 1 - Value\nEva,de Wit,Ayva,* myContacts,Home,${email} ::: e@example.org,Mobile,0113 496 0001 ::: 0113 496 0002`,
    ],
    [
      "beside other people's details",
      `Referee name,Email (referee),Emergency phone,Work phone,Name,Contact,Mob.\nAl Fox,al@example.com,0113 496 0009,0113 496 0008,Dr Eva de Wit,Eva <EVA@example.com>,0113 496 0001`,
    ],
    [
      'with email and phone swapped',
      `Name,Email,Phone\nEva de Wit,0113 496 0001,${email}`,
    ],
    [
      'with both in one column',
      `Name,Contact details\nEva de Wit,0113 496 0001 / ${email}`,
    ],
    [
      'under a title, above a total',
      `Our list, March\n\nName;Email;Tel\nEva de Wit;${email};01134960001\nName;Email;Tel\nTotal: 1`,
    ],
    [
      'in two columns under a title',
      `Our list\nName;Contact\nde Wit, Eva;${email}, ${phone}`,
    ],
    [
      'with spaces before quoted cells',
      `Name, Email, Tel\n"Eva de Wit", "${email}", "0113 496 0001"`,
    ],
    [
      'in Dutch, with the start of the surname in a column of its own',
      `Voornaam;Achternaam;Tussenvoegsel;E-mail;Tel. mobiel\nEva;Wit;de;${email};${phone}`,
    ],
    [
      'under a header of two rows',
      `Name,,Email,Phone,,Referee,\nFirst,Last,,Home,Mobile,Name,Email\nEva,de Wit,${email},0113 496 0009,0113 496 0001,Al,al@example.com`,
    ],
    [
      'as she decorates her name in a profile',
      `First Name,Last Name,Email,Phone\nDr. Eva 🚀,"de Wit, MBA (she/her)",${email},${phone}`,
    ],
    [
      'with each line saved in one cell',
      `"Name,Email,Tel"\n"""de Wit, Eva"",${email},${phone}"`,
    ],
    [
      'on a later sheet, behind links',
      workbook({
        Rates: [
          ['Role', 'Pay'],
          ['Chef', 14],
        ],
        Chart: 'chart',
        People: [
          [],
          ['Name', 'Email', 'Phone'],
          [
            'Eva de Wit',
            { text: 'Write', link: 'mailto:eva%40example.com?subject=Hi' },
            { text: 'Call', formula: `HYPERLINK("tel:${phone}","Call")` },
          ],
        ],
      }),
    ],
    [
      'with the email behind the name',
      workbook({
        List: [
          ['Name', 'Phone'],
          [{ text: 'Eva de Wit', link: `mailto:${email}` }, 441134960001],
        ],
      }),
    ],
  ])('%s', async (_, sheet) => {
    expect(await fieldsOf(sheet)).toMatchObject([eva]);
  });
});

test('keeps rows apart whatever ends each line', async () => {
  expect(
    await read('Name,Tel\r\nAl,01134960001\r\nBo,01134960002\nCy,01134960003'),
  ).toHaveLength(3);
});

test('reads a plain list of companies', async () => {
  expect(
    await fieldsOf('Company\nQuayside\nHart & Sons', 'clients'),
  ).toMatchObject([{ company: 'Quayside' }, { company: 'Hart & Sons' }]);
});

test("doesn't take a client's number for its name, or a vacancy's title for the person's", async () => {
  expect(
    await fieldsOf('Account No,Trading name\nQ001,Quayside', 'clients'),
  ).toMatchObject([{ company: 'Quayside' }]);
  expect(
    await fieldsOf(
      `Job title,Name,Email,Curr. designation\nHead Chef,Eva,${email},Cook`,
    ),
  ).toMatchObject([{ title: 'Cook' }]);
});

test.each([
  ['M: 0113 496 0001 H: 0113 496 0002', [phone, '+441134960002']],
  ['0113 496 0001 0113 496 0002', [phone, '+441134960002']],
  ['0113/4960001', [phone]],
  ['(+44) 113 496 0001 (mobile)', [phone]],
  ['+44 (0)113 496 0001', [phone]],
  ['0113 496 0001 ext. 12', ['0113 496 0001 ext. 12']],
  ['12/03/2026', [null]],
  ['000-000-0000', [null]],
])('reads the phone cell "%s"', async (cell, phones) => {
  const [fields] = await fieldsOf(`Name,Email,Phone\nEva,${email},${cell}`);
  expect([fields.phone, ...fields.otherPhones]).toEqual(phones);
});

test.each(['Eva de Wit (do not call)', 'Eva "Evie" de Wit', 'Dr Eva de Wit'])(
  'copies the full name %s to the note, because splitting drops words',
  async fullName => {
    expect(await read(`Name,Email\n${fullName},${email}`)).toMatchObject([
      {
        fields: { firstName: 'Eva', lastName: 'de Wit' },
        note: `Name: ${fullName}`,
      },
    ]);
  },
);

test('maps headings that are questions in an online form', async () => {
  const csv = `What is your name?,Email,Where do you live?,When can you start?\nEva de Wit,${email},York,2027-03-01`;
  expect(await fieldsOf(csv)).toMatchObject([
    { firstName: 'Eva', location: 'York', availableFrom: '2027-03-01' },
  ]);
});

test('skips a totals row that sums the phone column', async () => {
  expect(
    await fieldsOf('Name,Mobile\nEva de Wit,1134960001\nTotal,1134960001'),
  ).toMatchObject([{ firstName: 'Eva' }]);
});

test.each(['491.713.920.007', '491 713 920 007'])(
  'restores the international prefix of the formatted number %s',
  async cell => {
    expect(await fieldsOf(`Name,Mobile\nEva de Wit,${cell}`)).toMatchObject([
      { phone: '+491713920007' },
    ]);
  },
);

test('keeps a remark on a phone in the note', async () => {
  expect(await read('Name,Tel\nEva,0113 496 0001 after five')).toMatchObject([
    { fields: { phone }, note: 'Tel: 0113 496 0001 after five' },
  ]);
});

test.each(["['Go', 'Rope access']", '{Go,"Rope access"}'])(
  'reads the list %s from a database dump',
  text => {
    expect(splitList(text)).toEqual(['Go', 'Rope access']);
  },
);

test('says when a name was saved in a character set that it cannot read', async () => {
  const [row] = await read(
    Buffer.from(`Name,Email\n\xa3ukasz,${email}`, 'latin1'),
  );
  expect(row.warnings).toEqual([expect.stringContaining('CSV UTF-8')]);
});

test('gives a record to its owner if they are on the team, and notes anyone else', async () => {
  const rows = await read(
    `Name,Email,Consultant\nEva,${email},tom lindqvist\nBo,bo@example.com,Dee`,
  );
  expect(rows).toMatchObject([
    { fields: { ownerId: 'tom' } },
    { note: 'Consultant: Dee' },
  ]);
});

test('names the cause instead of guessing a date or a rounded phone', async () => {
  const sheet = `Name,Email,Phone,Available from\nEva,${email},4.41135E+11,01/02/2027`;
  const [row] = await read(sheet);
  expect(row.warnings).toEqual(
    expect.arrayContaining([
      expect.stringContaining('rounded'),
      expect.stringContaining('2027-02-01 or 2027-01-02'),
    ]),
  );
  expect(row.note).toContain('Available from: 01/02/2027');
  expect(
    await fieldsOf(
      `${sheet}\nBo,bo@example.com,,25/02/27\nCy,cy@example.com,,3rd Mar 2027`,
    ),
  ).toMatchObject(
    ['2027-02-01', '2027-02-25', '2027-03-03'].map(availableFrom => ({
      availableFrom,
    })),
  );
});

test.each([
  ['no rows', ''],
  ['no rows', 'Name,Email\n'],
  [
    'Row 3 has a stray quotation mark',
    `Name,Email\nEva,${email}\n"Bo,bo@example.com\nCy,cy@example.com`,
  ],
  ["isn't a CSV or XLSX file", '%PDF-1.7'],
  ["isn't a CSV or XLSX file", '<html><table><tr><td>Name'],
  ['at most 200,000 rows', `Name,Email\n${'a,b\n'.repeat(200_001)}`],
  ['at most 500 columns', 'a,'.repeat(501)],
])('refuses with "%s"', async (message, sheet) => {
  await expect(read(sheet)).rejects.toThrow(message);
});

test('reads or refuses any text', async () => {
  const pieces = fc.constantFrom(
    'Name',
    'Email',
    'Tel',
    'Skills',
    'Available from',
    email,
    '0113',
    ',',
    ';',
    '\n',
    '"',
    '=',
    '[',
    ' ',
    '(',
  );
  await fc.assert(
    fc.asyncProperty(fc.array(pieces, { size: 'medium' }), text =>
      read(text.join('')).then(
        Array.isArray,
        error => error instanceof FileRefusal,
      ),
    ),
    { seed: 1 },
  );
});

test('any list survives being written to a cell', () => {
  fc.assert(
    fc.property(fc.array(fc.string()), items => {
      expect(splitList(joinList(items))).toEqual(items);
    }),
    { seed: 1 },
  );
});
