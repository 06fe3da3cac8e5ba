import {
  banner,
  bullets,
  heading,
  p,
  plain,
  strong,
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
  usualSections,
} from './passages';
import type { Person } from './people';

/** Resumes in one column. */
export const flowingLayouts = {
  classic: person => ({
    body: [
      banner(person.signed),
      p(person.title, { size: 12 }),
      p(person.address.join(', ')),
      p(`${person.phone} | ${person.email}`),
      ...usualSections(person),
      heading('References'),
      ...referee,
    ],
  }),

  'centred under a larger title': person => ({
    body: [
      p('CURRICULUM VITAE', { size: 26, centred: true }),
      p(person.signed, { size: 14, bold: true, centred: true }),
      ...contactLines(person).map(line => ({ ...line, centred: true })),
      ...schooling(person),
      ...history(person, 'Where I’ve Been', job => [
        strong(`${job.employer}\t${job.town}`),
        p(`${job.title}\t${dates(job, 'digits')}`),
      ]),
      heading('Toolkit'),
      p(person.skills.join(' • ')),
    ],
  }),

  'typed in one size, oldest job first': person => ({
    body: plain(
      person.signed,
      ...person.address,
      `tel ${person.phone}    email ${person.email}`,
      '',
      'Work history:',
      ...person.jobs
        .toReversed()
        .flatMap(job => [
          '',
          `${dates(job, 'long', ' to ', 'now')} ${job.title} at ${job.employer}`,
          `${duties.join('. ')}.`,
        ]),
      '',
      'Skills:',
      ...person.skills.map(skill => `- ${skill}`),
      '',
      'Education:',
      `${person.qualification}, ${person.institution}, 2008-2011`,
      '',
      'Referee: Margaret Colbourne',
      '07700 900999',
    ),
  }),

  'details in the page header': person => ({
    header: [
      banner(person.signed),
      p(`${person.address.join(' • ')}`),
      p(`T: ${person.phone} • E: ${person.email}`),
    ],
    body: usualSections(person),
  }),

  'details in the page footer, after the referees': person => ({
    body: [
      banner(person.signed),
      ...usualSections(person),
      heading('Referees'),
      ...referee,
    ],
    footer: [
      p(person.address.join(', '), { size: 8, centred: true }),
      p(`${person.phone} · ${person.email}`, { size: 8, centred: true }),
    ],
  }),

  'details in a text box': person => ({
    box: contactLines(person),
    body: [
      banner(person.firstName),
      banner(person.lastName),
      p(person.title, { size: 12 }),
      ...plain('', '', ''),
      ...usualSections(person),
    ],
  }),

  'letter-spaced, with the email behind a link': person => ({
    body: [
      p(`${person.firstName} ${person.lastName}`.toUpperCase(), {
        size: 20,
        tracking: 5,
      }),
      p(person.title.toUpperCase(), { tracking: 3 }),
      p(`${person.address.join(', ')} / ${person.phone}`),
      p('Write to me', { link: `mailto:${person.email}?subject=Work` }),
      ...usualSections(person).map(block =>
        'text' in block && block.size
          ? { ...block, text: block.text.toUpperCase(), tracking: 4 }
          : block,
      ),
    ],
  }),

  'Indeed export': person => ({
    body: [
      banner(person.signed),
      ...plain(person.address.slice(1).join(', '), person.email, person.phone),
      p('Willing to relocate to: Denver, CO', { spaceAbove: 10 }),
      ...history(person, 'Work Experience', job => [
        strong(job.title),
        p(`${job.employer} - ${job.town}`),
        p(dates(job, 'long', ' to ')),
      ]),
      ...schooling(person),
      heading('Skills'),
      ...bullets(
        person.skills.map((skill, index) => `${skill} (${index + 2} years)`),
      ),
    ],
  }),

  "on an agency's letterhead": person => ({
    header: [
      p('Larkspur Recruitment', { size: 24, bold: true }),
      p(
        '1 Exchange Square, Leeds LS1 9ZZ | 0113 496 0700 | hello@larkspur.example.com',
        { size: 8 },
      ),
    ],
    body: [
      ...plain(
        'Your consultant: Oliver Trent',
        'Mobile: 07700 900555',
        'Email: oliver.trent@larkspur.example.com',
      ),
      p(`Candidate: ${person.signed}`, { bold: true, spaceAbove: 14 }),
      ...plain(
        `Location: ${person.town}`,
        `Phone: ${person.phone}`,
        `Email: ${person.email}`,
        'Notice period: 4 weeks',
      ),
      ...usualSections(person),
    ],
    footer: [
      p('Introduced under our terms of business. Company no. 04412876', {
        size: 8,
      }),
    ],
  }),

  'after its cover letter': person => ({
    body: [
      ...plain(
        'Helen Marsh',
        'Hiring Manager',
        'Pellam Group Ltd',
        '9 Quarry Road, Exeter EX4 9ZZ',
        '',
        'Dear Ms Marsh,',
        '',
        profile,
        '',
        'Yours sincerely,',
        person.firstName,
      ),
      { ...banner(person.signed), spaceAbove: 60 },
      ...contactLines(person),
      ...usualSections(person),
    ],
  }),

  'personal details last': person => ({
    body: [
      p(`Resume of ${person.signed}`, { size: 16, bold: true }),
      ...summary('Objective'),
      heading('Key Skills'),
      ...plain(
        `Main: ${person.skills.slice(0, 3).join('; ')}`,
        `Also: ${person.skills.slice(3).join('; ')}`,
        'Languages: English, French',
      ),
      ...usualHistory(person),
      ...schooling(person),
      heading('Personal Details'),
      ...plain(
        'Place of birth: Lisbon',
        'Passport number: 533380006',
        'Emergency contact: Ann Reeve, 07700 900321',
        `Address: ${person.address.join(', ')}`,
        'Fax: 0113 496 0701',
        `Telephone: ${person.phone}`,
        `E-mail: ${person.email}`,
      ),
    ],
  }),

  'unbulleted, with captions and supervisors': person => ({
    body: [
      p(`${person.signed} – ${person.title}`, { size: 14, bold: true }),
      p(`${person.town} | ${person.phone} | ${person.email}`),
      heading('Employment'),
      ...person.jobs.flatMap(job => [
        strong(`${job.employer} – ${job.title} (${dates(job, 'short')})`),
        p('General duties'),
        strong('Key Achievements'),
        ...plain(...duties, 'Supervisor: Dale Finch, 07700 900444'),
      ]),
      heading('Skills'),
      ...plain(...person.skills),
      ...schooling(person),
    ],
  }),
} satisfies Record<string, (person: Person) => Sheet>;
