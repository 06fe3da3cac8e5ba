import type { Candidate } from '@deskhand/core';
import { deliverMail, type User } from '../support';
import { wordFile } from '../support/wordFile';
import { getAgeHeaders } from './ageHeaders';
import { pick, buildResume, buildSampleCandidate } from './sampleCandidate';
import { vacancies } from './vacancies';

const letters = [
  {
    from: 'Callum Reid <callum.reid@example.com>',
    subject: 'Thanks for the call',
    text: 'Hi Maya,\n\nGood to talk today. I can do any afternoon next week.\n\nCallum',
  },
  {
    from: 'Ben Adeyemi <ben@oakmere.example.com>',
    subject: 'Two more roles for spring',
    text: 'Hi,\n\nThe board has signed off a buyer and a payroll clerk. Can we talk on Friday?\n\nBen',
  },
  {
    from: 'Grace Whitlock <grace@larkfield.example.com>',
    subject: 'Interview slots for Thursday',
    text: 'Hi Maya,\n\nWe can see Hana at 10:00 and Callum at 14:00. Does that work for them?\n\nGrace',
  },
];

const applicants = ['Idris Calloway', 'Yuki Sorensen'];

/** States the job title only in prose, so the review form asks for it to be checked. */
const ambiguousResumeLines = [
  'Idris Calloway',
  'Leeds | idris.calloway@example.com | 07700 900418',
  'Summary',
  'Backend engineer with six years on card payment systems, most recently at Fernhill Bank.',
  'Education',
  'BSc Computer Science, University of York, 2014 – 2017',
  'Skills',
  'Java, Spring, Kafka, SQL',
];

export async function deliverSampleMail(
  server: { inboundPort: number },
  { agency }: User,
): Promise<void> {
  for (const letter of letters) {
    await deliverMail(server, agency.inboundAddress, letter);
  }
  for (const [index, name] of applicants.entries()) {
    const vacancy = pick(vacancies, index);
    const person = buildSampleCandidate(name, vacancy, 100 + index);
    await deliverMail(server, agency.inboundAddress, {
      from: { name, address: person.email },
      subject: `Applying for the ${vacancy.job.title} role`,
      text: `Hello,\n\nI saw the ${vacancy.job.title} role on your website and can start next month. My resume is attached.\n\nBest wishes,\n${person.firstName}`,
      attachments: [
        {
          filename: `${name}.docx`,
          content: await (index === 0
            ? wordFile(ambiguousResumeLines)
            : buildResume(person)),
        },
      ],
    });
  }
}

/** Sends one email from each member of `team` to a candidate. */
export async function sendSampleMail(
  team: User[],
  candidates: Candidate[],
): Promise<void> {
  for (const [index, member] of team.entries()) {
    const { id, email, firstName } = pick(candidates, 12 + index);
    await member.call(
      'sendEmail',
      {
        body: {
          to: email ?? '',
          subject: pick(
            [
              'Your offer from Larkfield Pay',
              'References',
              'Your first day',
              'Other roles for you',
            ],
            index,
          ),
          bodyText: `Hi ${firstName},\n\nDo you have ten minutes for a call this afternoon?`,
          about: { recordType: 'candidate', recordId: id },
        },
      },
      getAgeHeaders(0.05 + index * 0.1),
    );
  }
}
