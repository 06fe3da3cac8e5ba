import {
  banner,
  bullets,
  grid,
  heading,
  p,
  plain,
  strong,
  table,
  type Block,
  type Sheet,
} from './blocks';
import {
  contactLines,
  dates,
  duties,
  history,
  profile,
  referee,
  schooling,
  summary,
  usualHistory,
} from './passages';
import type { Person } from './people';

const sidebar = (person: Person): Block[] => [
  heading('Skills'),
  ...plain(...person.skills),
  ...schooling(person),
];

/** Resumes arranged in columns and tables. */
export const tabularLayouts = {
  'left sidebar with labels above the values': person => ({
    body: [
      table(
        [0.33, 0.67],
        [
          [
            heading('Contact'),
            strong('Phone'),
            p(person.phone),
            strong('Email'),
            p(person.email),
            strong('Address'),
            ...plain(...person.address),
            ...sidebar(person),
          ],
          [
            banner(person.signed),
            p(person.title, { size: 14 }),
            ...summary(),
            ...usualHistory(person),
            heading('Reference'),
            table([0.5, 0.5], [referee, referee]),
          ],
        ],
      ),
    ],
  }),

  'right sidebar under a banner': person => ({
    body: [
      p(person.title.toUpperCase(), { centred: true }),
      { ...banner(person.signed), centred: true },
      table(
        [0.66, 0.34],
        [
          [
            ...summary('About Me'),
            ...history(person, 'Experience', job => [
              p(dates(job, 'digits'), { spaceAbove: 8 }),
              p(`${job.employer} | ${job.town}`),
              p(job.title, { bold: true }),
            ]),
            heading('References'),
            ...referee,
          ],
          [p(''), ...contactLines(person), ...sidebar(person)],
        ],
      ),
    ],
  }),

  'LinkedIn export': person => ({
    body: [
      table(
        [0.3, 0.7],
        [
          [
            heading('Contact'),
            ...plain(
              `${person.phone} (Mobile)`,
              person.email,
              'www.linkedin.com/in/someone-else-0412345678 (LinkedIn)',
            ),
            heading('Top Skills'),
            ...plain(...person.skills),
          ],
          [
            banner(person.signed),
            p('Helping teams do their best work | Open to offers', {
              size: 12,
            }),
            p(person.address.slice(1).join(', '), { size: 12 }),
            ...summary('Summary'),
            ...history(person, 'Experience', job => [
              p(job.employer, { size: 12, spaceAbove: 10 }),
              p(job.title, { size: 11 }),
              p(`${dates(job, 'long', ' - ')} (4 years 6 months)`),
              p(job.town),
            ]),
            heading('Education'),
            p(person.institution, { size: 12 }),
            p(`${person.qualification} · (2008 - 2011)`),
          ],
        ],
      ),
    ],
    footer: [p('Page 1 of 1', { centred: true })],
  }),

  Europass: person => ({
    body: [
      table(
        [0.36, 0.64],
        [
          [
            p('Europass', { size: 16, bold: true }),
            p('Curriculum Vitae', { size: 16, bold: true }),
          ],
          [],
        ],
        [[heading('Personal information')], []],
        ...grid(
          [],
          [
            'Surname(s) / First name(s)',
            `${person.lastName}, ${person.firstName}`,
          ],
          ['Address(es)', person.address.join(', ')],
          ['Telephone(s)', person.phone],
          ['E-mail', person.email],
          ['Date of birth', '04.11.1988'],
          ['Gender', 'Male'],
        ).rows,
        [[heading('Work experience')], []],
        ...person.jobs.flatMap(
          job =>
            grid(
              [],
              ['Dates', dates(job, 'digits')],
              ['Occupation or position held', job.title],
              ['Main activities and responsibilities', duties.join('; ')],
              ['Name and address of employer', `${job.employer}, ${job.town}`],
            ).rows,
        ),
        [[heading('Education and training')], []],
        ...grid(
          [],
          ['Dates', '2008 – 2011'],
          ['Title of qualification awarded', person.qualification],
          ['Institution', person.institution],
        ).rows,
        [[heading('Personal skills')], []],
        ...grid(
          [],
          ['Mother tongue(s)', 'English'],
          ['Technical skills and competences', person.skills.join(', ')],
        ).rows,
      ),
    ],
  }),

  'headings in the margin': person => ({
    body: [
      table([0.55, 0.45], [[banner(person.signed)], contactLines(person)]),
      table(
        [0.22, 0.78],
        [[strong('PROFILE')], [p(profile, { spaceAbove: 6 })]],
        [[strong('EXPERIENCE')], usualHistory(person).slice(1)],
        [[strong('EDUCATION')], schooling(person).slice(1)],
        [[strong('SKILLS')], [p(person.skills.join(' | '), { spaceAbove: 6 })]],
      ),
    ],
  }),

  'dates in the margin and skills in a grid': person => ({
    body: [
      banner(person.signed),
      ...contactLines(person),
      heading('Core Competencies'),
      grid(
        [0.33, 0.33, 0.34],
        person.skills.slice(0, 3),
        person.skills.slice(3),
      ),
      heading('Career History'),
      table(
        [0.22, 0.78],
        ...person.jobs.map(job => [
          plain(dates(job, 'long')),
          [p(job.title, { bold: true }), p(job.employer), ...bullets(duties)],
        ]),
      ),
      heading('Education'),
      grid(
        [0.22, 0.78],
        ['2008 – 2011', `${person.qualification}, ${person.institution}`],
      ),
    ],
  }),

  'a form with its history in a table': person => ({
    body: [
      p('PERSONAL DATA SHEET', { size: 18, bold: true, centred: true }),
      grid(
        [0.18, 0.32, 0.18, 0.32],
        ['Surname', person.lastName, 'First name', person.firstName],
        ["Father's name", 'Robert Ellison', 'ID number', '8811045800087'],
        ['Town', person.town, 'Mobile', person.phone],
      ),
      grid([0.18, 0.82], ['Email', person.email]),
      heading('Employment Record'),
      grid(
        [0.13, 0.13, 0.27, 0.24, 0.23],
        ['From', 'To', 'Employer', 'Position', 'Reason for leaving'],
        ...person.jobs.map(job => [
          ...dates(job, 'digits').split(' – '),
          job.employer,
          job.title,
          'Better hours',
        ]),
      ),
      heading('Education'),
      grid(
        [0.4, 0.4, 0.2],
        ['Qualification', 'Institution', 'Years'],
        [person.qualification, person.institution, '2008-2011'],
      ),
      heading('Skills'),
      grid([0.4, 0.3], ...person.skills.map(skill => [skill, 'Advanced'])),
    ],
  }),

  'centred headings, with skills in two lists': person => {
    const centred = (text: string): Block => ({
      ...heading(text),
      centred: true,
    });
    return {
      body: [
        { ...banner(person.signed), centred: true },
        p(`${person.address.join(', ')} • ${person.phone}`, { centred: true }),
        p(person.email, { centred: true }),
        centred('Skills'),
        table(
          [0.35, 0.65],
          [bullets(person.skills.slice(0, 3)), bullets(person.skills.slice(3))],
        ),
        centred('Experience'),
        ...usualHistory(person).slice(1),
        centred('Education'),
        ...schooling(person).slice(1),
      ],
    };
  },

  'two sections side by side at the foot': person => ({
    body: [
      banner(person.signed),
      grid(
        [0.25, 0.25, 0.5],
        [`${person.town} area`, person.phone, person.email],
      ),
      ...history(person, 'Experience', job => [
        strong(`${job.title}, ${job.employer}`),
        p(`${dates(job, 'short')} | Full-time`),
      ]),
      table(
        [0.5, 0.5],
        [[heading('Education')], [heading('Skills')]],
        [schooling(person).slice(1), bullets(person.skills)],
      ),
    ],
  }),
} satisfies Record<string, (person: Person) => Sheet>;
