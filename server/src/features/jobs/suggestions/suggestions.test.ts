import { expect, test } from 'vitest';
import { wordFile } from '../../../../../dev/support/wordFile';
import {
  addCandidate,
  addOpenJob,
  foundAgency,
  serverForFile,
} from '../../../testing';

const server = await serverForFile();
const maya = await foundAgency(server);

for (const [firstName, title, location, skills = ''] of [
  ['Amara', 'Senior Java Engineer', 'Leeds', 'Java,Spring Boot,Kafka,Postgres'],
  ['Callum', 'Java Developer', 'Glasgow, UK', 'Java,Spring,Docker'],
  ['Felix', 'Java Developer', 'Leeds, UK', 'Java,Spring,Docker'],
  ['Owen', 'Kotlin Developer', 'Cardiff', 'Kotlin,Kafka,PostgreSQL'],
  ['Mei', 'Senior JavaScript Developer', 'Leeds', 'JavaScript,React'],
  ['Dev', '.NET Developer', 'Hull', 'C#,ASP.NET'],
  ['Ines', 'Embedded Developer', 'Hull', 'C++,C'],
  ['Hana', 'Financial Controller', 'York', 'IFRS,Excel,Budgeting'],
  ['Jonas', 'Store Manager', 'York', 'Excel,Merchandising'],
  ['Lucía', 'Staff Nurse', 'Málaga', 'Wound care'],
  ['Noor', 'RGN', 'Hull', 'Triage'],
  ['Tess', 'Office Administrator', 'Hull', 'Excel'],
]) {
  server.clock.advance(1000);
  await addCandidate(maya, {
    firstName,
    title,
    location,
    skills: skills.split(','),
  });
}

async function suggestFor(
  fields: Parameters<typeof addOpenJob>[1],
  user = maya,
) {
  const params = await addOpenJob(user, { location: '', ...fields });
  const answer = await user.call('suggestCandidates', { params });
  return {
    ...answer,
    names: answer.items.map(item => item.candidate.firstName),
  };
}

test('ranks by skills and title, then location, and says why', async () => {
  const skills = ['Java', 'Spring', 'Kafka', 'PostgreSQL'];
  const { names, items } = await suggestFor({
    title: 'Senior Java Developer',
    location: 'Glasgow, UK (hybrid)',
    skills,
  });

  expect(names).toEqual(['Amara', 'Callum', 'Felix', 'Owen']);
  expect(items).toMatchObject([
    { title: 'same', sameLocation: false, skills },
    { title: 'same', sameLocation: true, skills: ['Java', 'Spring'] },
    { title: 'same', sameLocation: false },
    { title: null, skills: ['Kafka', 'PostgreSQL'] },
  ]);
});

test.for([
  {
    job: {
      title: 'Finance Manager',
      location: 'York',
      skills: ['Excel', 'IFRS', 'Budgeting'],
    },
    names: ['Hana'],
  },
  {
    job: {
      title: 'Registered Nurse - Nights - Malaga - €38k',
      location: 'Malaga',
    },
    names: ['Lucía', 'Noor'],
  },
  { job: { title: 'Software Engineer', skills: ['C#'] }, names: ['Dev'] },
  { job: { title: 'Operating Theatre Nurse' }, names: ['Noor', 'Lucía'] },
  { job: { title: 'Administrator' }, names: ['Tess'] },
  { job: { title: 'Senior Quarry Manager', location: 'York' }, names: [] },
  {
    job: { title: '"*) OR (', location: '(', skills: ['"', 'NOT', '***'] },
    names: [],
  },
])('suggests $names for $job.title', async ({ job, names }) => {
  expect((await suggestFor(job)).names).toEqual(names);
});

test('takes the skills from the description when the job lists none', async () => {
  const { names, wantedSkills } = await suggestFor({
    title: 'Platform Lead',
    description: 'You will run our Kafka and PostgreSQL clusters.',
  });

  expect(wantedSkills).toEqual(['Kafka', 'PostgreSQL']);
  expect(names).toEqual(['Owen', 'Amara']);
});

test('counts a skill that is only in the resume, for less than one on the profile', async () => {
  const tom = await foundAgency(server);
  await addCandidate(tom, {
    firstName: 'Profile',
    title: 'Welder',
    skills: ['TIG'],
  });
  const resume = await tom.upload(
    'uploadFile',
    'resume.docx',
    await wordFile([
      'Experience',
      'Six years of TIG welding on stainless pipework.',
    ]),
  );
  await addCandidate(tom, {
    firstName: 'Resume',
    title: 'Welder',
    resumeFileId: resume.id,
  });
  await addCandidate(tom, { firstName: 'Neither', title: 'Welder' });
  await server.tasks.settle();

  const { names, items } = await suggestFor(
    { title: 'Welder', skills: ['TIG'] },
    tom,
  );

  expect(names).toEqual(['Profile', 'Resume', 'Neither']);
  expect(items[1]).toMatchObject({ skills: [], resumeSkills: ['TIG'] });
});

test('leaves out people who are in the job, deleted or not to be contacted', async () => {
  const tom = await foundAgency(server);
  const welder = (fields = {}) =>
    addCandidate(tom, { title: 'Welder', ...fields });
  const job = await addOpenJob(tom, { title: 'Welder' });
  const free = await welder();
  await welder({ doNotContact: true });
  await tom.call('deleteCandidate', { params: await welder() });
  await tom.call('createApplication', {
    body: { jobId: job.id, candidateId: (await welder()).id },
  });

  const { items } = await tom.call('suggestCandidates', { params: job });

  expect(items.map(item => item.candidate.id)).toEqual([free.id]);
});

test('finds the best match behind many newer ones, and orders equals by latest activity', async () => {
  const tom = await foundAgency(server);
  await addCandidate(tom, {
    firstName: 'Best',
    title: 'Welder',
    skills: ['TIG'],
  });
  for (let number = 1; number <= 150; number++) {
    server.clock.advance(1000);
    await addCandidate(tom, { firstName: `N${number}`, title: 'Welder' });
  }

  const { names } = await suggestFor({ title: 'Welder', skills: ['TIG'] }, tom);

  expect(names).toHaveLength(30);
  expect(names.slice(0, 3)).toEqual(['Best', 'N150', 'N149']);
});
