import { describe, expect, test } from 'vitest';
import {
  addCandidate,
  addCard,
  addClient,
  addOpenJob,
  addRecruiter,
  foundAgency,
  serverForFile,
  stageId,
} from '../../testing';

const server = await serverForFile();

describe('the list', () => {
  test('pages newest first and leaves out deleted jobs', async () => {
    const maya = await foundAgency(server);
    const ids = [];
    for (const title of ['First', 'Second', 'Third', 'Fourth']) {
      server.clock.advance(1000);
      ids.push((await addOpenJob(maya, { title })).id);
    }
    await maya.call('deleteJob', { params: { id: ids[2]! } });

    const first = await maya.call('listJobs', { query: { limit: 2 } });
    const second = await maya.call('listJobs', {
      query: { limit: 2, cursor: first.nextCursor! },
    });

    expect([...first.items, ...second.items].map(job => job.title)).toEqual([
      'Fourth',
      'Second',
      'First',
    ]);
    expect(second.nextCursor).toBeNull();
    expect(await maya.call('countJobs')).toEqual({ open: 3 });
  });

  test('filters and counts by status, owner and client', async () => {
    const maya = await foundAgency(server);
    const tom = await addRecruiter(server, maya);
    const { clientId } = await addOpenJob(maya, { title: 'Welder' });
    await tom.call('createJob', { body: { title: 'Fitter', clientId } });
    const chef = await addOpenJob(tom, { title: 'Chef' });
    await tom.call('changeJobStatus', {
      params: chef,
      body: { status: 'on_hold' },
    });
    const titles = async (query: object) =>
      (await maya.call('listJobs', { query })).items
        .map(job => job.title)
        .sort();
    const ownerId = tom.member.id;

    expect(await titles({ status: 'open,on_hold' })).toEqual([
      'Chef',
      'Welder',
    ]);
    expect(await titles({ clientId })).toEqual(['Fitter', 'Welder']);
    expect(await titles({ clientId, ownerId })).toEqual(['Fitter']);
    expect(await maya.call('countJobs', { query: { ownerId } })).toEqual({
      draft: 1,
      on_hold: 1,
    });
    await expect(titles({ status: 'open,paused' })).rejects.toMatchObject({
      status: 422,
    });
  });
});

describe('status', () => {
  const statuses = ['draft', 'open', 'on_hold', 'filled', 'closed'] as const;

  test.for([
    { from: 'draft', via: [], allowed: ['open'] },
    { from: 'open', via: ['open'], allowed: ['on_hold', 'filled', 'closed'] },
    {
      from: 'on_hold',
      via: ['open', 'on_hold'],
      allowed: ['open', 'filled', 'closed'],
    },
    { from: 'filled', via: ['open', 'filled'], allowed: [] },
    { from: 'closed', via: ['open', 'closed'], allowed: ['open'] },
  ] as const)(
    'moves from $from only to $allowed',
    async ({ from, via, allowed }) => {
      const maya = await foundAgency(server);
      const body = { title: 'Welder', clientId: (await addClient(maya)).id };
      for (const to of statuses.filter(status => status !== from)) {
        const params = await maya.call('createJob', { body });
        for (const status of via) {
          await maya.call('changeJobStatus', { params, body: { status } });
        }
        const answer = await maya.attempt('changeJobStatus', {
          params,
          body: { status: to },
        });
        const job = await maya.call('getJob', { params });
        expect([answer.status, job.status]).toEqual(
          allowed.some(status => status === to) ? [200, to] : [409, from],
        );
      }
    },
  );
});

test('a job that was deleted while open comes back with its cards', async () => {
  const maya = await foundAgency(server);
  const params = await addOpenJob(maya);
  const card = await addCard(maya, params.id);

  await maya.call('deleteJob', { params });
  expect((await maya.attempt('getPipeline', { params })).status).toBe(404);

  expect((await maya.call('restoreJob', { params })).status).toBe('open');
  expect((await maya.call('getPipeline', { params })).items).toMatchObject([
    { id: card.id },
  ]);
});

test('a copy takes the unplaced cards along in their stages, and the original keeps all of its own', async () => {
  const maya = await foundAgency(server);
  const job = await addOpenJob(maya);
  const cardIn = async (stage: string, reason?: string) => {
    const params = await addCard(maya, job.id, { firstName: stage });
    const body = { stageId: await stageId(maya, stage), reason, fillJob: true };
    return (await maya.call('moveApplication', { params, body })).application;
  };
  const offered = await cardIn('Offer');
  const rejected = await cardIn('Rejected', 'Salary');
  const deleted = await cardIn('Screening');
  await maya.call('deleteCandidate', { params: { id: deleted.candidateId } });
  await cardIn('Placed');

  const copy = await maya.call('createJob', {
    body: { title: job.title, clientId: job.clientId, candidatesFrom: job.id },
  });

  expect(copy.status).toBe('draft');
  expect(copy.stageCounts).toEqual({
    [offered.stageId]: 1,
    [rejected.stageId]: 1,
  });
  const { items } = await maya.call('getPipeline', { params: copy });
  expect(
    items.map(card => [card.candidate.firstName, card.reason]).sort(),
  ).toEqual([
    ['Offer', null],
    ['Rejected', 'Salary'],
  ]);
  expect((await maya.call('getPipeline', { params: job })).items).toHaveLength(
    3,
  );
  expect((await maya.call('getJob', { params: job })).status).toBe('filled');
});

test('adding several passes over whoever is in the job or deleted, and a closed job takes nobody', async () => {
  const maya = await foundAgency(server);
  const params = await addOpenJob(maya);
  const add = (...ids: string[]) =>
    maya.call('addCandidates', {
      params,
      body: { cards: ids.map(candidateId => ({ candidateId })) },
    });
  const card = await addCard(maya, params.id);
  const newcomer = await addCandidate(maya);
  const gone = await addCandidate(maya);
  await maya.call('deleteCandidate', { params: gone });

  const { job } = await add(
    card.candidateId,
    gone.id,
    newcomer.id,
    newcomer.id,
  );
  expect(job.stageCounts).toEqual({ [card.stageId]: 2 });

  await maya.call('changeJobStatus', { params, body: { status: 'closed' } });
  await expect(add((await addCandidate(maya)).id)).rejects.toThrow(
    'takes no new candidates',
  );
});

test("backgrounds give people's cards and jobs, without what has been deleted", async () => {
  const maya = await foundAgency(server);
  const kept = await addOpenJob(maya);
  const deleted = await addOpenJob(maya);
  const { id, candidateId } = await addCard(maya, kept.id);
  await maya.call('createApplication', {
    body: { jobId: deleted.id, candidateId },
  });
  await maya.call('deleteJob', { params: deleted });
  const gone = await addCandidate(maya);
  await maya.call('deleteCandidate', { params: gone });

  expect(
    await maya.call('getBackgrounds', {
      query: { candidateIds: `${candidateId},${gone.id}` },
    }),
  ).toMatchObject({
    candidates: [{ id: candidateId }],
    applications: [{ id }],
    jobs: [{ id: kept.id }],
  });
});
