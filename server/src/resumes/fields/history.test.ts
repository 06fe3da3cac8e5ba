import { expect, test } from 'vitest';
import { findPeriod } from '../phrases/periods';
import { parseTop, parseTyped } from '../testing/parseTyped';

test.each([
  ['Sept. 2019 – March 2021', '2019-09', '2021-03'],
  ["Jan '98 - Dec '03", '1998-01', '2003-12'],
  ['May – Aug 2020', '2020-05', '2020-08'],
  ['2016–19', '2016', '2019'],
  ['2008-11', '2008', '2011'],
  ['2008-11 – 2010-02', '2008-11', '2010-02'],
  ['03/19 - 11/21', '2019-03', '2021-11'],
  ['14th June 2018 till date', '2018-06', 'present'],
  ['25/03/2018 to 03/04/2020', '2018-03', '2020'],
  ['seit 04.2022', '2022-04', 'present'],
  ['enero de 2020 - actualidad', '2020-01', 'present'],
  ['2021 –', '2021', 'present'],
])('reads the period %s', (text, start, end) => {
  expect(findPeriod(text)).toEqual({ start, end, rest: '' });
});

const twoJobs = ['Site Manager @ Orlan', 'Joiner @ Brixley'];

test.each([
  [
    '### Orlan\t2015 - present\nSite Manager\t2019 - present\n• Ran sites\nJoiner\t2015 - 2019\n• Hung doors',
    ['Site Manager @ Orlan', 'Joiner @ Orlan'],
  ],
  [
    '### Orlan\n9 years 2 months\nSite Manager\nMay 2019 - Present (5 years)\nLeeds\nJoiner\nMay 2015 - May 2019 (4 years)\nLeeds',
    ['Site Manager @ Orlan', 'Joiner @ Orlan'],
  ],
  ['• Site Manager, Orlan (2019-2024)\n• Joiner, Brixley (2018)', twoJobs],
  [
    '### Site Manager\nOrlan\n• Ran sites\n### Joiner\nBrixley\n• Hung doors',
    twoJobs,
  ],
  [
    '2019-2024: Orlan, Leeds. Site Manager.\n2015-2019: Brixley, York. Joiner.',
    twoJobs,
  ],
  [
    'Site Manager / Orlan / 2019 - 2024\nJoiner / Brixley / 2015 - 2019',
    twoJobs,
  ],
  [
    '1. Orlan (Site Manager) 2019 - 2024\n2. Brixley (Joiner) 2015 - 2019',
    twoJobs,
  ],
  [
    '• Working as a Site Manager in Orlan from May 2019 to till date.\n• Worked with Brixley as Joiner from 2015 to 2019.',
    twoJobs,
  ],
  [
    '### Orlan\nDesignation: Site Manager\nDuration: 2019 - 2024\n### Brixley\nDesignation: Joiner\nDuration: 2015 - 2019',
    twoJobs,
  ],
  [
    '### Site Manager | Orlan\n2019 - 2024\n• Won the 2021 safety award\n• Harbour Quay scheme (2020-2022)\nSite of the Year 2023\n### Joiner | Brixley\n2015 - 2019',
    twoJobs,
  ],
  [
    '### Career break\t2024 - present\n### Site Manager, Orlan\t2019 - 2024\n### Joiner, Brixley\t2015 - 2019',
    twoJobs,
  ],
  [
    '01/05/2019 – CURRENT Leeds, United Kingdom\n### Site Manager Orlan Ltd',
    ['Site Manager @ Orlan Ltd'],
  ],
  [
    '### Staff Nurse, Cardiology\t2019 - 2024\nSt Anne’s, Leeds',
    ['Staff Nurse @ St Anne’s'],
  ],
  [
    '### Director, Finance\t2019 - 2024\nOrlan Ltd',
    ['Director, Finance @ Orlan Ltd'],
  ],
  [
    '### Cheesemonger\t2019 - 2024\nOrlan\n### Cashier\t2015 - 2019\nBrixley',
    ['Cheesemonger @ Orlan', 'Cashier @ Brixley'],
  ],
  ['### Plasterer\t2019 - 2024\nSelf-employed', ['Plasterer @ Self-employed']],
  [
    '### Paralegal\t2019 - 2024\nOrlan, Brixley & Vane LLP, Leeds',
    ['Paralegal @ Orlan, Brixley & Vane LLP'],
  ],
  ['### Orlan Ltd Site Manager\t2019 - 2024', ['Site Manager @ Orlan Ltd']],
  [
    '### Cocinero en Restaurante Sol\t2019 - 2024',
    ['Cocinero @ Restaurante Sol'],
  ],
  ['### Orlan as a Site Manager\t2019 - 2024', ['Site Manager @ Orlan']],
  ['### Orlan I Dayton, OH\t2019 - 2024\nCashier', ['Cashier @ Orlan']],
  [
    '### Site Manager, Orlan\n• Ran sites\n### Joiner, Brixley\t2015 - 2019',
    twoJobs,
  ],
  ['### Orlan\t2019 - 2024\nPhlebotomist', ['Phlebotomist @ Orlan']],
  ['### Cashier at Halifax, Leeds\t2019 - 2024', ['Cashier @ Halifax']],
  ['### Halifax\t2019 - 2024\nCashier', ['Cashier @ Halifax']],
])('reads the jobs in %j', (history, jobs) => {
  const { employments } = parseTyped(
    `# Gemma Hartley\n## Experience\n${history}`,
  );
  expect(employments.map(job => `${job.title} @ ${job.employer}`)).toEqual(
    jobs,
  );
});

test.each([
  ['HGV CLASS 2 DRIVER', 'HGV Class 2 Driver'],
  ['Payroll Officer at Orlan | CIPP', 'Payroll Officer'],
  ['Sr. Software Engineer', 'Sr. Software Engineer'],
  ['360 Excavator Operator', '360 Excavator Operator'],
  ['Lead Sales\nSpecialist', 'Lead Sales Specialist'],
  ['Site Manager\nJoiner', 'Site Manager'],
  ['SOFTWARE ENGiNEER', 'Software Engineer'],
  ['Site Carpenter', 'Site Carpenter'],
  ['Current role: Ward Sister', 'Ward Sister'],
  ['Title: Mrs', 'Porter'],
  ['Position applied for: Head Chef', 'Porter'],
  ['Aspiring Data Analyst', 'Porter'],
  ['Seeking a role as Office Manager', 'Porter'],
  ['Application for Office Manager', 'Porter'],
  ['12 Baker Street', 'Porter'],
  ['4 Pilot Road, York', 'Porter'],
  ['Car owner and driver', 'Porter'],
  ['Member of the Royal College of Nursing', 'Porter'],
  ['A RELIABLE AND CAREFUL DRIVER.', 'Porter'],
  ['Making every day count', 'Porter'],
])('under the headline %j the title is %s', (headline, title) => {
  expect(parseTop(`# Gemma Hartley\n${headline}`).title).toBe(title);
});

test('does not take a repeated name for the title', () => {
  expect(parseTop('# Minnie Driver\nMinnie Driver').title).toBe('Porter');
});

test('reads courses with and without dates', () => {
  const { education } = parseTyped(
    '# Gemma Hartley\n## Education\nBA (Hons) History, University of Wessex\nA-Levels, Exe Sixth Form College',
  );
  expect(education).toEqual([
    {
      qualification: 'BA (Hons) History',
      institution: 'University of Wessex',
      start: null,
      end: null,
    },
    {
      qualification: 'A-Levels',
      institution: 'Exe Sixth Form College',
      start: null,
      end: null,
    },
  ]);
});
