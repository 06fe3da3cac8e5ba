import { writeHeaders, type Candidate, type Job } from '@deskhand/core';
import { dayMs } from '../../server/src/clock';
import { addRecruiter, foundAgency, type Door, type User } from '../support';
import { candidateNames, testLogins } from './people';
import { pick, buildResume, buildSampleCandidate } from './sampleCandidate';
import { addSampleClientActivity } from './sampleClientActivity';
import { deliverSampleMail, sendSampleMail } from './sampleMail';
import { addSampleMaintenanceData } from './sampleMaintenanceData';
import { addSampleSettings } from './sampleSettings';
import { vacancies, type Vacancy } from './vacancies';

export type SampleAgency = {
  manager: User;
  /** The manager, then the recruiters. */
  team: User[];
  jobs: Job[];
  candidates: Candidate[];
};

/** Dates a request as a phone dates offline work, which gives the sample a past. */
const daysAgo = (days: number): Record<string, string> => ({
  [writeHeaders.ageMs]: String(days * dayMs),
});

async function addVacancy(
  owner: User,
  { client, contact, job, status }: Vacancy,
  age: number,
): Promise<Job> {
  const { id: clientId } = await owner.call(
    'createClient',
    { body: client },
    daysAgo(age + 9),
  );
  await owner.call(
    'createContact',
    { body: { ...contact, clientId } },
    daysAgo(age + 8),
  );
  const added = await owner.call(
    'createJob',
    { body: { ...job, clientId } },
    daysAgo(age),
  );
  for (const next of status === 'draft' ? [] : (['open', status] as const)) {
    await owner.call(
      'changeJobStatus',
      { params: { id: added.id }, body: { status: next } },
      daysAgo(age - 1),
    );
  }
  return added;
}

async function addPerson(
  owner: User,
  vacancy: Vacancy,
  index: number,
): Promise<Candidate> {
  const name = pick(candidateNames, index);
  const person = buildSampleCandidate(name, vacancy, index);
  const resume = await owner.upload(
    'uploadFile',
    `${name}.docx`,
    await buildResume(person),
  );
  return owner.call(
    'createCandidate',
    { body: { ...person, resumeFileId: resume.id } },
    daysAgo(daysInStage(index) + 3.1),
  );
}

const daysInStage = (index: number): number => ((index * 5) % 9) + index / 100;

async function addNotes(
  [maya, tom, priya]: User[],
  candidates: Candidate[],
): Promise<void> {
  const about = (index: number) =>
    ({
      recordType: 'candidate',
      recordId: pick(candidates, index).id,
    }) as const;
  const { id = '', name } = maya?.member ?? {};
  const question = `Strong on Kafka, four weeks' notice. @${name} can you get her in front of Larkfield this week?`;
  await tom?.call(
    'createNote',
    { body: { ...about(6), body: question, mentions: [id] } },
    daysAgo(0.1),
  );
  await priya?.call(
    'logCall',
    {
      body: {
        ...about(9),
        outcome: 'spoke',
        body: 'Has another offer due on Friday.',
      },
    },
    daysAgo(1),
  );
  const dueOn = new Date().toISOString().slice(0, 10);
  await maya?.call(
    'createNote',
    { body: { ...about(8), body: 'Ring back about the salary range.', dueOn } },
    daysAgo(2),
  );
}

/** Builds North Staffing through the API, as its team would have. */
export async function addSampleAgency(
  server: Door & { inboundPort: number },
): Promise<SampleAgency> {
  const [founder, ...recruiters] = testLogins;
  const manager = await foundAgency(server, {
    email: founder.email,
    memberName: founder.name,
  });
  const team = [
    manager,
    ...(await Promise.all(
      recruiters.map(({ name, email }) =>
        addRecruiter(server, manager, name, email),
      ),
    )),
  ];
  const { items: stages } = await manager.call('listStages');
  const jobs: Job[] = [];
  const candidates: Candidate[] = [];

  for (const vacancy of vacancies) {
    const job = await addVacancy(
      pick(team, jobs.length),
      vacancy,
      15 + jobs.length,
    );
    jobs.push(job);
    for (const stage of vacancy.board.flatMap((count, order) =>
      Array.from({ length: count }, () => pick(stages, order)),
    )) {
      const index = candidates.length;
      const owner = pick(team, index);
      const candidate = await addPerson(owner, vacancy, index);
      candidates.push(candidate);
      const body = { jobId: job.id, candidateId: candidate.id };
      const { id } = await owner.call(
        'createApplication',
        { body },
        daysAgo(daysInStage(index) + 1.2),
      );
      await owner.call(
        'moveApplication',
        {
          params: { id },
          body: {
            stageId: stage.id,
            reason: stage.kind === 'rejected' ? 'Salary' : null,
          },
        },
        daysAgo(daysInStage(index)),
      );
    }
  }
  // These are on no board yet, so the draft job has people to suggest.
  while (candidates.length < candidateNames.length) {
    candidates.push(
      await addPerson(
        manager,
        pick(vacancies, vacancies.length - 1),
        candidates.length,
      ),
    );
  }
  await addNotes(team, candidates);
  await addSampleClientActivity(manager, pick(jobs, 0));
  await addSampleMaintenanceData(manager, pick(candidates, 3));
  await sendSampleMail(team, candidates);
  await deliverSampleMail(server, manager);
  // Last, so that the triggers do not fire for the moves above.
  await addSampleSettings(manager);
  return { manager, team, jobs, candidates };
}
