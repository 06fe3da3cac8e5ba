import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { minuteMs } from '../../clock';
import { tables } from '../../db/tables';
import {
  addCandidate,
  addOpenJob,
  foundAgency,
  serverForFile,
  stageId,
} from '../../testing';
import { merge, noteOn, putInJob } from '../../testing/merging';
import { boardOf, madeAgo, move } from '../../testing/pipeline';

const server = await serverForFile();

async function setUpPair(own = {}, theirs = {}) {
  const maya = await foundAgency(server);
  const amara = await addCandidate(maya, {
    title: 'Engineer',
    skills: ['Java', 'SQL'],
    ...own,
  });
  const double = await addCandidate(maya, {
    title: 'Developer',
    skills: ['java', 'Kafka'],
    ...theirs,
  });
  return { maya, amara, double };
}

const found = async (user, q) =>
  (await user.call('search', { query: { q, type: 'candidates' } })).items.map(
    row => row.id,
  );

async function unkeptValues(user, { id }) {
  const { items } = await user.call('getTimeline', {
    query: { recordType: 'candidate', recordId: id },
  });
  return items.find(({ kind }) => kind === 'record_merged').detail.changes;
}

test('the survivor keeps its values, gains what it lacks and is found by both', async () => {
  const { maya, amara, double } = await setUpPair(
    {},
    { location: 'Leeds', tags: ['Hot'], doNotContact: true },
  );
  expect(await merge(maya, amara, double)).toMatchObject({
    id: amara.id,
    title: 'Engineer',
    location: 'Leeds',
    email: amara.email,
    otherEmails: [double.email],
    skills: ['Java', 'SQL', 'Kafka'],
    tags: ['Hot'],
    doNotContact: true,
  });
  for (const q of ['', 'kafka', double.email]) {
    expect(await found(maya, q)).toEqual([amara.id]);
  }
  expect(await unkeptValues(maya, amara)).toEqual([
    { field: 'title', from: ['Developer'], to: 'Engineer' },
  ]);
  expect((await maya.call('listDeleted')).items).toEqual([]);
});

test('takes the chosen fields, and keeps a replaced email as a further one', async () => {
  const { maya, amara, double } = await setUpPair({ location: 'York' });
  expect(
    await merge(maya, amara, double, ['title', 'email', 'location']),
  ).toMatchObject({
    title: 'Developer',
    location: 'York',
    email: double.email,
    otherEmails: [amara.email],
  });
});

test('what does not fit in a full list stays in the timeline', async () => {
  const tags = Array.from({ length: 50 }, (_, index) => `tag${index}`);
  const { maya, amara, double } = await setUpPair({ tags }, { tags: ['Hot'] });
  expect((await merge(maya, amara, double)).tags).toEqual(tags);
  expect(await unkeptValues(maya, amara)).toContainEqual({
    field: 'tags',
    from: ['Hot'],
    to: tags,
  });
});

test('refuses the same record, a deleted one, and a pair already merged', async () => {
  const { maya, amara, double } = await setUpPair();
  const deleted = await maya.call('deleteCandidate', {
    params: await addCandidate(maya),
  });
  await merge(maya, amara, double);
  await expect(merge(maya, amara, amara)).rejects.toMatchObject({
    status: 422,
  });
  await expect(merge(maya, amara, deleted)).rejects.toMatchObject({
    status: 404,
  });
  await expect(merge(maya, double, amara)).rejects.toMatchObject({
    status: 409,
  });
});

test('on a shared job the later-moved card stays, and takes moves meant for the other', async () => {
  const { maya, amara, double } = await setUpPair();
  const job = await addOpenJob(maya);
  const kept = await putInJob(maya, double, job);
  await move(maya, kept, 'Interview');
  const dropped = await putInJob(maya, amara, job);
  expect(await boardOf(maya, job)).toHaveLength(2);
  await merge(maya, amara, double);
  expect(await boardOf(maya, job)).toMatchObject([
    {
      id: kept.id,
      stageId: await stageId(maya, 'Interview'),
      candidate: { id: amara.id, title: 'Engineer' },
    },
  ]);

  expect((await move(maya, dropped, 'Screening')).application.id).toBe(kept.id);
  const offer = await stageId(maya, 'Offer');
  const both = await maya.call('moveApplications', {
    params: job,
    body: {
      stageId: offer,
      moves: [kept, dropped].map(({ id }) => ({
        applicationId: id,
        moveId: randomUUID(),
      })),
    },
  });
  expect(
    Object.entries(both.job.stageCounts).filter(([, count]) => count > 0),
  ).toEqual([[offer, 1]]);
});

test("an edit to the survivor queued before the merge removes none of the other's skills", async () => {
  const { maya, amara, double } = await setUpPair();
  await merge(maya, amara, double);
  const request = { params: amara, body: { skills: ['Java', 'Go'] } };
  const late = await maya.call('updateCandidate', request, madeAgo(minuteMs));
  expect(late.skills).toEqual(['Java', 'Go', 'Kafka']);
  expect(await maya.call('updateCandidate', request)).toMatchObject(
    request.body,
  );
});

describe('what names the merged-away record', () => {
  test('lands on the survivor, even after a second merge', async () => {
    const { maya, amara, double } = await setUpPair();
    const { id } = await addCandidate(maya);
    await merge(maya, amara, double);
    await merge(maya, { id }, amara);
    expect((await maya.call('getCandidate', { params: double })).id).toBe(id);
    expect((await noteOn(maya, double, 'Rang')).recordId).toBe(id);
    const job = await addOpenJob(maya);
    const card = await putInJob(maya, double, job);
    expect(card.candidateId).toBe(id);
    const again = await maya.call('addCandidates', {
      params: job,
      body: { cards: [{ candidateId: double.id }] },
    });
    expect(again.applications).toEqual([card]);
  });

  test("an edit queued before the merge applies, and removes none of the survivor's skills", async () => {
    const { maya, amara, double } = await setUpPair();
    await merge(maya, amara, double);
    const edited = await maya.call(
      'updateCandidate',
      {
        params: double,
        body: { title: 'Lead', skills: [...double.skills, 'Go'] },
      },
      madeAgo(minuteMs),
    );
    expect(edited).toMatchObject({
      id: amara.id,
      title: 'Lead',
      skills: ['Java', 'SQL', 'Kafka', 'Go'],
      overwritten: [],
    });
  });

  test('a delete or an erase leaves the survivor alone', async () => {
    const { maya, amara, double } = await setUpPair();
    await merge(maya, amara, double);
    for (const route of ['deleteCandidate', 'eraseCandidate']) {
      expect((await maya.attempt(route, { params: double })).status).toBe(409);
    }
    await maya.call('changeCandidates', {
      body: { candidateIds: [double.id], change: { action: 'delete' } },
    });
    expect(await found(maya, '')).toEqual([amara.id]);
  });
});

test('erasing the survivor leaves nothing of those merged into it', async () => {
  const { maya, amara, double } = await setUpPair();
  const first = await maya.call(
    'createCandidate',
    {
      body: {
        lastName: 'Quillfeather',
        email: 'quillfeather@example.com',
        employer: 'Norvale',
      },
    },
    { 'idempotency-key': randomUUID() },
  );
  await maya.call('markDifferent', {
    params: first,
    body: { otherId: (await addCandidate(maya)).id },
  });
  await merge(maya, double, first);
  await merge(maya, amara, double);
  await maya.call('eraseCandidate', { params: amara });
  await server.tasks.settle();

  for (const table of Object.keys(tables)) {
    const rows = await server.backend.database.root
      .selectFrom(table)
      .selectAll()
      .execute();
    expect(JSON.stringify(rows), table).not.toMatch(
      new RegExp(`quillfeather|${first.id}`, 'i'),
    );
  }
});
