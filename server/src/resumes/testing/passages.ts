import {
  bullets,
  heading,
  p,
  plain,
  strong,
  type Block,
  type Paragraph,
} from './blocks';
import type { Job, Person } from './people';

const months =
  'January February March April May June July August September October November December'.split(
    ' ',
  );

const dateStyles = {
  long: (year: string, month: string) => `${months[Number(month) - 1]} ${year}`,
  short: (year: string, month: string) =>
    `${months[Number(month) - 1]?.slice(0, 3)} ${year}`,
  digits: (year: string, month: string) => `${month}/${year}`,
};

export function dates(
  { start, end }: Job,
  style: keyof typeof dateStyles,
  until = ' – ',
  present = 'Present',
): string {
  return [start, end]
    .map(date =>
      date === 'present'
        ? present
        : dateStyles[style](date.slice(0, 4), date.slice(5)),
    )
    .join(until);
}

/** These hold words and numbers that must not come out as skills or phones. */
export const profile =
  'I excel at calm, swift work and go the extra mile. Colleagues in Reading and Java, Indonesia, know that I keep my word and have a positive outlook.';
export const duties = [
  'Looked after the Excel Freight account, worth 1 250 000 a year, and reported to the Regional Director every week without fail',
  'Trained new starters',
];
export const referee = plain(
  'Margaret Colbourne',
  'Operations Director, Pellam Group',
  '9 Quarry Road, Exeter EX4 9ZZ',
  'Mobile: 07700 900999',
  'margaret.colbourne@example.com',
);

export const summary = (title = 'Profile'): Block[] => [
  heading(title),
  p(profile),
];

export function history(
  person: Person,
  title: string,
  head: (job: Job) => Block[],
): Block[] {
  return [
    heading(title),
    ...person.jobs.flatMap(job => [...head(job), ...bullets(duties)]),
  ];
}

export const usualHistory = (person: Person): Block[] =>
  history(person, 'Work Experience', job => [
    strong(`${job.title}\t${dates(job, 'short')}`),
    p(`${job.employer}, ${job.town}`),
  ]);

export const schooling = ({
  qualification,
  institution,
}: Person): Paragraph[] => [
  heading('Education'),
  strong(qualification),
  p(institution),
  p('2008 – 2011'),
];

/** Everything below the contact details. */
export const usualSections = (person: Person): Block[] => [
  ...summary(),
  ...usualHistory(person),
  ...schooling(person),
  heading('Skills'),
  p(person.skills.join(', ')),
];

export const contactLines = ({ address, phone, email }: Person): Paragraph[] =>
  plain(...address, phone, email);
