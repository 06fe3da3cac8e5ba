import { choiceFields } from '@deskhand/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { dayMs } from '../../clock';
import {
  addCandidate,
  addMail,
  addOpenJob,
  foundAgency,
  serverForFile,
  stageId,
} from '../../testing';
import { merge, noteOn, putInJob, undoMerge } from '../../testing/merging';
import { boardOf, historyOf, move } from '../../testing/pipeline';

const server = await serverForFile();

const byId = ({ items }) => items.sort((a, b) => a.id.localeCompare(b.id));

async function everythingOn(user, { id }) {
  const params = { id };
  const query = { recordType: 'candidate', recordId: id };
  const threads = byId(
    await user.call('listThreads', { query: { recordId: id } }),
  );
  const all = {
    candidate: await user.call('getCandidate', { params }),
    notes: byId(await user.call('listNotes', { query })),
    files: byId(await user.call('listResumes', { params })),
    cards: byId(await user.call('listCandidateApplications', { params })),
    mail: await Promise.all(
      threads.map(
        async thread =>
          (await user.call('getThread', { params: thread })).messages,
      ),
    ),
    timeline: byId(await user.call('getTimeline', { query })).filter(
      ({ kind }) => !kind.includes('merge'),
    ),
  };
  return JSON.parse(
    JSON.stringify(all, (key, value) =>
      ['version', 'updatedAt'].includes(key) ? undefined : value,
    ),
  );
}

const oneOf = fc.constantFrom;
const person = fc.record({
  fields: fc.record({
    firstName: oneOf('Amara', 'Ama', ''),
    email: oneOf('a@example.com', 'A@example.com', 'b@example.com'),
    phone: oneOf(null, '07700 900236', '+44 7700 900111'),
    title: oneOf(null, 'Engineer', 'Developer'),
    skills: fc.shuffledSubarray(['Java', 'java', 'SQL', 'Go']),
    otherEmails: fc.subarray(['c@example.com', 'd@example.com']),
    employments: fc.subarray([
      { employer: 'Norvale', start: '2015' },
      { employer: 'Norvale', start: '2020' },
      { employer: 'Tidewell' },
    ]),
    doNotContact: fc.boolean(),
  }),
  notes: fc.subarray(['Rang', 'Met']),
  resumes: fc.subarray(['old.txt', 'new.txt']),
  threads: fc.subarray([0, 1]),
  stages: fc.array(oneOf(null, 'Applied', 'Interview', 'Rejected'), {
    minLength: 2,
    maxLength: 2,
  }),
});

async function addPerson(
  user,
  { fields, notes, resumes, threads, stages },
  jobs,
  mail,
) {
  const candidate = await addCandidate(user, {
    ...fields,
    allowDuplicate: true,
  });
  for (const note of notes) {
    await noteOn(user, candidate, note);
  }
  for (const name of resumes) {
    const file = await user.upload('uploadFile', name, Buffer.from(name));
    await user.call('updateCandidate', {
      params: candidate,
      body: { resumeFileId: file.id },
    });
  }
  for (const index of threads) {
    await user.call('linkThread', {
      params: { id: mail[index].threadId },
      body: { recordType: 'candidate', recordId: candidate.id },
    });
  }
  for (const [index, stage] of stages.entries()) {
    if (stage) {
      await move(user, await putInJob(user, candidate, jobs[index]), stage);
    }
  }
  return candidate;
}

test(
  'a merge keeps all that both had, and Undo gives each their own back',
  { timeout: 120_000 },
  () =>
    fc.assert(
      fc.asyncProperty(
        person,
        person,
        fc.subarray([...choiceFields]),
        async (one, two, take) => {
          const maya = await foundAgency(server);
          const jobs = [await addOpenJob(maya), await addOpenJob(maya)];
          const mail = [
            await addMail(server, maya),
            await addMail(server, maya),
          ];
          const pair = [
            await addPerson(maya, one, jobs, mail),
            await addPerson(maya, two, jobs, mail),
          ];
          const readBoth = () =>
            Promise.all(pair.map(each => everythingOn(maya, each)));
          const before = await readBoth();

          const merged = await everythingOn(
            maya,
            await merge(maya, ...pair, take),
          );
          const keysOf = (part, held) =>
            held[part]
              .flat()
              .map(row => (part === 'cards' ? row.jobId : row.id));
          for (const part of ['notes', 'files', 'mail', 'cards', 'timeline']) {
            expect(new Set(keysOf(part, merged))).toEqual(
              new Set(before.flatMap(held => keysOf(part, held))),
            );
          }

          await undoMerge(maya, ...pair);
          expect(await readBoth()).toEqual(before);
          for (const job of jobs) {
            const { stageCounts } = await maya.call('getJob', { params: job });
            const counted = Object.entries(stageCounts).flatMap(([id, count]) =>
              Array(count).fill(id),
            );
            expect(counted.sort()).toEqual(
              (await boardOf(maya, job)).map(card => card.stageId).sort(),
            );
          }
        },
      ),
      { seed: 6, numRuns: 12, endOnFailure: true },
    ),
);

test('Undo spares the work done since', async () => {
  const maya = await foundAgency(server);
  const amara = await addCandidate(maya, { skills: ['Java'] });
  const double = await addCandidate(maya, {
    title: 'Nurse',
    location: 'York',
    skills: ['Triage'],
  });
  const card = await putInJob(maya, double, await addOpenJob(maya));
  const { skills } = await merge(maya, amara, double);

  await maya.call('updateCandidate', {
    params: amara,
    body: { title: 'Lead', skills: [...skills, 'Go'] },
  });
  await noteOn(maya, amara, 'Since');
  const newCard = await putInJob(maya, amara, await addOpenJob(maya));
  await move(maya, card, 'Offer');
  await addMail(server, maya, { from: double.email });
  await undoMerge(maya, amara, double);

  expect(await everythingOn(maya, amara)).toMatchObject({
    candidate: {
      title: 'Lead',
      location: null,
      skills: ['Java', 'Go'],
      otherEmails: [],
      noteCount: 1,
    },
    notes: [{ body: 'Since' }],
    cards: [{ id: newCard.id }],
    mail: [],
  });
  expect(await everythingOn(maya, double)).toMatchObject({
    candidate: { id: double.id, title: 'Nurse', noteCount: 0 },
    cards: [{ id: card.id, stageId: await stageId(maya, 'Offer') }],
    mail: [[{ linkedRecordId: double.id }]],
  });
  expect(await historyOf(maya, card)).toEqual([
    'added_to_job Applied',
    'stage_moved Offer',
  ]);
});

test('merges are undone latest first, for 30 days, and old links outlast that', async () => {
  const maya = await foundAgency(server);
  const amara = await addCandidate(maya);
  const first = await addCandidate(maya);
  const second = await addCandidate(maya);
  const latest = async () =>
    (await maya.call('getLatestMerge', { params: amara })).merge;
  await merge(maya, amara, first);
  await merge(maya, amara, second);
  await expect(undoMerge(maya, amara, first)).rejects.toMatchObject({
    status: 409,
  });

  server.clock.advance(29 * dayMs);
  await server.tasks.settle();
  await undoMerge(maya, amara, second);
  expect(await latest()).toMatchObject({ otherId: first.id, daysLeft: 1 });

  server.clock.advance(2 * dayMs);
  await server.tasks.settle();
  expect(await latest()).toBeNull();
  await expect(undoMerge(maya, amara, first)).rejects.toMatchObject({
    status: 409,
  });
  expect(
    await server.backend.database.root
      .selectFrom('merges')
      .select('id')
      .execute(),
  ).toEqual([]);
  expect((await maya.call('getCandidate', { params: first })).id).toBe(
    amara.id,
  );
});
