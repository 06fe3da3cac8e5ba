import { afterAll, expect, test } from 'vitest';
import { addSampleAgency } from '../sample/sampleAgency';
import {
  addCandidate,
  addOpenJob,
  addRecruiter,
  foundAgency,
} from '../support';
import { startStandIn } from './standIn';

const standIn = await startStandIn();
afterAll(standIn.stop);

test('answers 401 to a removed member, 409 to a duplicate or a blocked delete, and 422 to a bad form', async () => {
  const maya = await foundAgency(standIn);
  const tom = await addRecruiter(standIn, maya);
  await maya.call('removeMember', { params: tom.member });
  const { email } = await addCandidate(maya);
  const { clientId } = await addOpenJob(maya);

  const replies = [
    await tom.attempt('getMe'),
    await maya.attempt('createCandidate', {
      body: { firstName: 'Again', email },
    }),
    await maya.attempt('deleteClient', { params: { id: clientId } }),
    await maya.attempt('createCandidate', { body: { firstName: 'Alone' } }),
  ];
  expect(replies.map(({ status }) => status)).toEqual([401, 409, 409, 422]);
});

test('fails on demand, as often as asked and for that session only', async () => {
  const [maya, other] = [
    await foundAgency(standIn),
    await foundAgency(standIn),
  ];
  await maya.send('PUT', '/stand-in/faults', [
    { route: 'getMe', fail: 503, times: 1 },
  ]);
  expect((await other.attempt('getMe')).status).toBe(200);
  expect((await maya.attempt('getMe')).status).toBe(503);
  expect((await maya.attempt('getMe')).status).toBe(200);
});

test.each([
  ['request', 0],
  ['answer', 1],
])('can lose the %s of a write', async (fail, stored) => {
  const maya = await foundAgency(standIn);
  await maya.send('PUT', '/stand-in/faults', [
    { route: 'createCandidate', fail },
  ]);
  await expect(addCandidate(maya)).rejects.toThrow('fetch failed');
  expect((await maya.call('search')).total).toBe(stored);
});

test('delays on demand', async () => {
  const maya = await foundAgency(standIn);
  await maya.send('PUT', '/stand-in/faults', [
    { route: 'getMe', delayMs: 1_500 },
  ]);
  const answered = [];
  await Promise.all(
    ['getMe', 'listStages'].map(route =>
      maya.call(route).then(() => answered.push(route)),
    ),
  );
  expect(answered).toEqual(['listStages', 'getMe']);
});

test('holds the sample agency, with its board and new resumes', async () => {
  const { manager, jobs } = await addSampleAgency(standIn);
  await standIn.tasks.settle();
  expect(
    (await manager.call('getPipeline', { params: jobs[0] })).items,
  ).toHaveLength(17);
  expect((await manager.call('listNewResumes')).items).toHaveLength(2);
});
