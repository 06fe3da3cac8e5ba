import { type Candidate, type Job, type Stage } from '@deskhand/core';
import {
  addRecruiter,
  foundAgency,
  type SignInTarget,
  type User,
} from '../support';
import { getAgeHeaders } from './ageHeaders';
import { candidateNames, testLogins } from './people';
import { pick, buildResume, buildSampleCandidate } from './sampleCandidate';
import { addSampleClientActivity } from './sampleClientActivity';
import { deliverSampleMail, sendSampleMail } from './sampleMail';
import { addSampleMaintenanceData } from './sampleMaintenanceData';
import { addSampleNotes } from './sampleNotes';
import { addSampleSettings } from './sampleSettings';
import { vacancies, type Vacancy } from './vacancies';

export type SampleAgency = {
  manager: User;
  /** The manager, then the recruiters. */
  team: User[];
  jobs: Job[];
  candidates: Candidate[];
};

const daysPerStage = 1.3;

async function addVacancy(
  owner: User,
  { client, contact, job, status }: Vacancy,
  age: number,
): Promise<Job> {
  const { id: clientId } = await owner.call(
    'createClient',
    { body: client },
    getAgeHeaders(age + 9),
  );
  await owner.call(
    'createContact',
    { body: { ...contact, clientId } },
    getAgeHeaders(age + 8),
  );
  const added = await owner.call(
    'createJob',
    { body: { ...job, clientId } },
    getAgeHeaders(age),
  );
  for (const next of status === 'draft' ? [] : (['open', status] as const)) {
    await owner.call(
      'changeJobStatus',
      { params: { id: added.id }, body: { status: next } },
      getAgeHeaders(age - 1),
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
    getAgeHeaders(getDaysInStage(index) + 5.5),
  );
}

const getDaysInStage = (index: number): number =>
  ((index * 5) % 9) + index / 100;

/** Adds `candidate` to `job` and moves them through each of `stages`, the last one `ageDays` ago. */
async function addApplication(
  owner: User,
  job: Job,
  candidate: Candidate,
  stages: Stage[],
  ageDays: number,
): Promise<void> {
  const addedDaysAgo = ageDays + stages.length * daysPerStage;
  const { id } = await owner.call(
    'createApplication',
    { body: { jobId: job.id, candidateId: candidate.id } },
    getAgeHeaders(addedDaysAgo),
  );
  for (const [index, stage] of stages.entries()) {
    const reason = stage.kind === 'rejected' ? 'Salary' : null;
    await owner.call(
      'moveApplication',
      { params: { id }, body: { stageId: stage.id, reason } },
      getAgeHeaders(addedDaysAgo - (index + 1) * daysPerStage),
    );
  }
}

/** Builds North Staffing through the API, as its team would have. */
export async function addSampleAgency(
  server: SignInTarget & { inboundPort: number },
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
      const visitedStages =
        stage.kind === 'rejected'
          ? [pick(stages, 1), stage]
          : stages.slice(1, stages.indexOf(stage) + 1);
      await addApplication(
        owner,
        job,
        candidate,
        visitedStages,
        getDaysInStage(index),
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
  await addSampleNotes(team, candidates);
  await addSampleClientActivity(manager, pick(jobs, 0));
  await addSampleMaintenanceData(manager, pick(candidates, 3));
  await sendSampleMail(team, candidates);
  await deliverSampleMail(server, manager);
  // Last, so that the triggers do not fire for the moves above.
  await addSampleSettings(manager);
  return { manager, team, jobs, candidates };
}
