import type { CandidateFields } from '@deskhand/core';
import { wordFile } from '../support/wordFile';
import type { Vacancy } from './vacancies';

export type SampleCandidate = Pick<
  CandidateFields,
  | 'firstName'
  | 'lastName'
  | 'skills'
  | 'employments'
  | 'education'
  | 'tags'
  | 'rightToWork'
> &
  Record<
    | 'email'
    | 'phone'
    | 'title'
    | 'location'
    | 'employer'
    | 'noticePeriod'
    | 'source',
    string
  >;

export function pick<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length] as Item;
}

export function buildSampleCandidate(
  name: string,
  vacancy: Vacancy,
  index: number,
): SampleCandidate {
  const [firstName = '', lastName = ''] = name.split(' ');
  const title = pick(vacancy.titles, index);
  const employer = pick(vacancy.employers, index);
  const since = String(2019 + (index % 5));
  return {
    firstName,
    lastName,
    email: `${firstName}.${lastName}@example.com`
      .normalize('NFD')
      .replace(/[^\w.@]/g, '')
      .toLowerCase(),
    // Ofcom keeps this range for fiction.
    phone: `07700 900${200 + index}`,
    title,
    employer,
    location: pick(
      [
        vacancy.job.location ?? '',
        'Leeds',
        vacancy.job.location ?? '',
        'Manchester',
      ],
      index,
    ),
    skills: [0, 1, 2, 3].map(offset => pick(vacancy.skills, index + offset)),
    employments: [
      { employer, title, start: since, end: 'present' },
      {
        employer: pick(vacancy.employers, index + 1),
        title: pick(vacancy.titles, index + 1),
        start: '2015',
        end: since,
      },
    ],
    education: [
      {
        institution: pick(
          ['University of Leeds', 'University of York', 'Hull College'],
          index,
        ),
        qualification: vacancy.qualification,
        start: '2012',
        end: '2015',
      },
    ],
    tags: pick([['Open to hybrid'], [], ['Will relocate'], [], []], index),
    rightToWork: pick(['Citizen', 'Citizen', 'Permanent resident'], index),
    noticePeriod: pick(['4 weeks', '1 week', '3 months'], index),
    source: pick(['Referral', 'Website', 'Job board'], index),
  };
}

export function buildResume(person: SampleCandidate): Promise<Buffer> {
  return wordFile([
    `${person.firstName} ${person.lastName}`,
    person.title,
    `${person.location} | ${person.email} | ${person.phone}`,
    'Experience',
    ...person.employments.map(
      job => `${job.title}, ${job.employer}, ${job.start} – ${job.end}`,
    ),
    'Education',
    ...person.education.map(
      entry =>
        `${entry.qualification}, ${entry.institution}, ${entry.start} – ${entry.end}`,
    ),
    'Skills',
    person.skills.join(', '),
  ]);
}
