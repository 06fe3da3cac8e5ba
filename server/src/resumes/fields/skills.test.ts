import { expect, test } from 'vitest';
import { parseTop } from '../testing/parseTyped';

const parse = sections => parseTop(`# Gemma Hartley\n${sections}`);

test.each([
  [
    'Hedge laying; Dry stone walling; Lambing',
    ['Hedge laying', 'Dry stone walling', 'Lambing'],
  ],
  ['C, C++, C#, .NET, CI/CD', ['C', 'C++', 'C#', '.NET', 'CI/CD']],
  ['Microsoft Office (Word and Excel)', ['Microsoft Office', 'Word', 'Excel']],
  [
    'Health and Safety\nPicking and packing',
    ['Health and Safety', 'Picking and packing'],
  ],
  ['Xero ●●●●○\nPayroll - Advanced\nVAT 80%', ['Xero', 'Payroll', 'VAT']],
  [
    '### Clinical\nTriage, Suturing\n### Systems\nEMIS, Rio',
    ['Triage', 'Suturing', 'EMIS', 'Rio'],
  ],
  ['Proficient in Sage 50, Xero, and Dext.', ['Sage 50', 'Xero', 'Dext']],
  [
    '• I am able to keep calm under pressure and have a good grasp of credit control',
    ['Credit control'],
  ],
  [
    'Lambing, Hedge laying and tractor driving',
    ['Lambing', 'Hedge laying', 'Tractor driving'],
  ],
  ['Hoists, Tube and fitting', ['Hoists', 'Tube and fitting']],
  ['Lambing - Five seasons on hill farms.', ['Lambing']],
  ['HTML/ CSS', ['HTML', 'CSS']],
  ['? Lambing\n? Shearing', ['Lambing', 'Shearing']],
  [
    'Lambing\n\nTraditional Dry Stone\nWalling\n\nShearing',
    ['Lambing', 'Traditional Dry Stone Walling', 'Shearing'],
  ],
  ['Welding, French (fluent)\nHobbies: chess, darts', ['Welding']],
  [
    'Lambing, Shearing\nReferences available on request',
    ['Lambing', 'Shearing'],
  ],
  [
    'Lambing\nTraining\nReference checks\nContact lenses\nCAN bus',
    ['Lambing', 'Training', 'Reference checks', 'Contact lenses', 'CAN bus'],
  ],
])('lists the skills in %j', (section, skills) => {
  expect(parse(`## Skills\n${section}`).skills).toEqual(skills);
});

test.each([
  [
    'Each month I build the board reports in Excel and present them to the directors.',
    ['Excel'],
  ],
  [
    'Over the last few years I have shipped services written in Go, Rust and Python.',
    ['Go', 'Rust', 'Python'],
  ],
  [
    'My main skills include hedge laying, lambing and tractor driving.',
    ['Hedge laying', 'Lambing', 'Tractor driving'],
  ],
  [
    'Excel at solving problems. Word of mouth brings me most of the work that I do.',
    [],
  ],
  [
    'I drove for Swift Transportation and later ran a dive school in Java, Indonesia.',
    [],
  ],
  [
    'At weekends I look after my two nieces, Ruby and Julia, and tap sap from birches.',
    [],
  ],
  [
    'I hold a category C licence and was trained in Leeds, York and Hull over two years.',
    [],
  ],
])('finds only real skills in %j', (profile, skills) => {
  expect(parse(`## Profile\n${profile}`).skills).toEqual(skills);
});

test('reads known skills under an ambiguous heading', () => {
  expect(parse('## Qualifications\nXero, Payroll, Lambing').skills).toEqual([
    'Xero',
    'Payroll',
    'Lambing',
  ]);
});

test('names languages in English, and tells them from programming languages', () => {
  expect(
    parse(
      '## Skills\nLanguages: Python, Go\n## Sprachen\nDeutsch (Muttersprache), Polnisch B2',
    ).languages,
  ).toEqual(['German', 'Polish']);
});

test("keeps the candidate's own links as web addresses", () => {
  expect(
    parse('gem@example.com | linkedin.com/in/gemmah | www.gemma.example.org')
      .links,
  ).toEqual([
    'https://linkedin.com/in/gemmah',
    'https://www.gemma.example.org',
  ]);
});

test('does not take a bold skill above its level for a caption', () => {
  expect(parse('## Skills\n### Lambing\n• Expert').skills).toEqual(['Lambing']);
});
