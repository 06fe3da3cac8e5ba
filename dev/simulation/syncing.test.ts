import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { addCard, addOpenJob, addRecruiter, stageId } from '../support';
import { waitUntil } from './phone';
import { phonesForFile } from './testing';

const { server, phoneWithCandidate } = await phonesForFile();

const setFaults = (phone, ...faults) =>
  phone.client.send('PUT', '/stand-in/faults', faults);
const retitle = (id, title) => [
  'updateCandidate',
  { params: { id }, body: { title } },
];

test('a resent edit does not put its old answer into a new cache', async () => {
  const { phone, id } = await phoneWithCandidate();
  await setFaults(phone, { route: 'updateCandidate', fail: 'answer' });
  await phone.syncEngine.outbox.submit(...retitle(id, 'Earlier'));
  phone.network.signal = 'none';
  await phone.loseSession();
  await phone.client.call(...retitle(id, 'Later'));
  await phone.drain();
  await phone.catchUp();
  expect(phone.view.candidate[id]?.title).not.toBe('Earlier');
});

test('when its cursor expires, a phone keeps its outbox and reads its viewed records back', async () => {
  const { phone, id, writeNote, notesOnServer } = await phoneWithCandidate();
  const tom = await addRecruiter(server, phone.user);
  await writeNote('Before');
  await phone.drain();
  await phone.syncEngine.close('nothing');
  phone.network.signal = 'none';
  await phone.start();
  await writeNote('While away');
  await tom.call(...retitle(id, 'Architect'));
  // A new role voids a cursor, as a restored backup or a long absence does.
  await phone.client.call('changeRole', {
    params: { id: tom.member.id },
    body: { role: 'manager' },
  });
  await tom.call('changeRole', {
    params: { id: phone.user.member.id },
    body: { role: 'recruiter' },
  });

  await phone.drain();
  await waitUntil(
    () =>
      phone.state.cache.cursor?.includes('recruiter') &&
      phone.state.cache.prefetchQueue.length === 0,
  );
  expect(phone.view.candidate[id].title).toBe('Architect');
  expect(Object.keys(phone.view.note)).toHaveLength(2);
  expect(await notesOnServer()).toEqual(['While away', 'Before']);
});

test('a server that cannot take changes for now says why, and gets them later', async () => {
  const { phone, writeNote, notesOnServer } = await phoneWithCandidate();
  await setFaults(phone, { route: 'createNote', fail: 503 });
  await writeNote('Patient');
  await waitUntil(
    () => phone.state.connection.holdUp === 'The stand-in was told to fail.',
  );
  await setFaults(phone);
  await phone.drain();
  expect(phone.state.connection.holdUp).toBeNull();
  expect(await notesOnServer()).toEqual(['Patient']);
});

test('a move that keeps meeting server errors is kept for a retry', async () => {
  const { phone } = await phoneWithCandidate();
  const { id } = await addCard(
    phone.client,
    (await addOpenJob(phone.client)).id,
  );
  const body = { stageId: await stageId(phone.client, 'Offer') };
  await setFaults(phone, { route: 'moveApplication', fail: 500, times: 5 });
  const { key } = await phone.syncEngine.outbox.queue('moveApplication', {
    params: { id },
    body,
  });
  await waitUntil(() => phone.slidBack.has(key));
  phone.syncEngine.outbox.retry(key);
  await phone.drain();
  expect(phone.state.cache.application[id]).toMatchObject(body);
});

test("a refused edit of a job does not hold up its cards' moves", async () => {
  const { phone } = await phoneWithCandidate();
  const card = await addCard(phone.client, (await addOpenJob(phone.client)).id);
  const params = { id: card.jobId };
  await phone.syncEngine.outbox.queue('updateJob', {
    params,
    body: { clientId: randomUUID() },
  });
  const outcome = await phone.syncEngine.outbox.submit('moveApplications', {
    params,
    body: {
      stageId: await stageId(phone.client, 'Offer'),
      moves: [{ applicationId: card.id }],
    },
  });
  expect(phone.state.outbox.commands[0].status).toBe('refused');
  expect(outcome.status).toBe('accepted');
});

test("adding and removing a card offline leaves a teammate's card for that candidate alone", async () => {
  const { phone } = await phoneWithCandidate();
  const { jobId, candidateId } = await addCard(
    phone.client,
    (await addOpenJob(phone.client)).id,
  );
  const id = randomUUID();
  phone.network.signal = 'none';
  await phone.syncEngine.outbox.queue('createApplication', {
    body: { id, jobId, candidateId },
  });
  await phone.syncEngine.outbox.queue('removeApplication', { params: { id } });
  await phone.drain();
  expect(
    (await phone.client.call('getPipeline', { params: { id: jobId } })).items,
  ).toHaveLength(1);
});

test('a backlog drains in order without being replayed after every answer', async () => {
  const { phone, id } = await phoneWithCandidate();
  const backlog = 200;
  phone.network.signal = 'none';
  await Promise.all(
    Array.from({ length: backlog }, (_, index) =>
      phone.syncEngine.outbox.queue(...retitle(id, `Title ${index + 1}`)),
    ),
  );
  const views = new Set();
  phone.syncEngine.store.subscribe(() => views.add(phone.view));
  await phone.drain();
  expect(phone.state.cache.candidate[id].title).toBe(`Title ${backlog}`);
  expect(views.size).toBeLessThan(backlog * 1.5);
});

test.each(['open', 'on_hold'])(
  'Undo of a fill that was sent shows the job as %s again before the server answers',
  async status => {
    const { phone } = await phoneWithCandidate();
    const { id, jobId } = await addCard(
      phone.client,
      (await addOpenJob(phone.client)).id,
    );
    await phone.client.attempt('changeJobStatus', {
      params: { id: jobId },
      body: { status },
    });
    const moveId = randomUUID();
    await phone.syncEngine.outbox.submit('moveApplication', {
      params: { id },
      body: {
        stageId: await stageId(phone.client, 'Placed'),
        moveId,
        fillJob: true,
      },
    });
    await phone.catchUp();
    expect(phone.view.job[jobId].status).toBe('filled');

    phone.network.signal = 'none';
    await phone.syncEngine.outbox.queue('undoMove', {
      params: { id },
      body: { moveId },
    });
    expect(phone.view.job[jobId].status).toBe(status);
  },
);

test('a background check drains the outbox even if the feed responds first', async () => {
  const { phone, id, writeNote, notesOnServer } = await phoneWithCandidate();
  phone.network.signal = 'none';
  await writeNote('One');
  await writeNote('Two');
  phone.syncEngine.pause();
  await phone.client.call(...retitle(id, 'Architect'));
  await setFaults(phone, { route: 'createNote', delayMs: 100 });
  phone.network.signal = 'good';
  await phone.syncEngine.checkOnce();
  expect(await notesOnServer()).toHaveLength(2);
});

test('a deleted entity stays hidden between an empty response and the next feed page', async () => {
  const { phone } = await phoneWithCandidate();
  const { id } = await phone.syncEngine.call('saveSearch', {
    body: { name: 'Java', criteria: { q: 'java' } },
  });
  phone.syncEngine.pause();
  const { status } = await phone.syncEngine.outbox.submit('deleteSavedSearch', {
    params: { id },
  });
  expect(status).toBe('accepted');
  expect(phone.state.cache.savedSearch).toHaveProperty([id]);
  expect(phone.view.savedSearch).toEqual({});
});
