import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import {
  addCandidate,
  addCard,
  addOpenJob,
  addRecruiter,
  foundAgency,
  serverForFile,
  stageId,
} from '../testing';
import { write } from './write';

const server = await serverForFile();

const inAgencyOf = (user, work) =>
  write(
    server.backend,
    { agencyId: user.agency.id, memberId: user.member.id },
    work,
  );

describe('a request with an Idempotency-Key', () => {
  const key = { 'idempotency-key': 'one' };

  test('happens once, and every repeat gets the first answer', async () => {
    const maya = await foundAgency(server);
    const card = await addCard(maya, (await addOpenJob(maya)).id);
    const move = async (stage, headers) =>
      maya.call(
        'moveApplication',
        { params: card, body: { stageId: await stageId(maya, stage) } },
        headers,
      );

    const [first, second] = await Promise.all([
      move('Interview', key),
      move('Interview', key),
    ]);
    const { application } = await move('Offer');

    expect([second, await move('Interview', key)]).toEqual([first, first]);
    expect(
      (await maya.call('getPipeline', { params: { id: card.jobId } })).items,
    ).toEqual([application]);
    expect((await maya.call('listActivity')).counts[0].stageMoves).toBe(2);
  });

  test("is refused if the key was used for something else, but not for a teammate's use of it", async () => {
    const maya = await foundAgency(server);
    const tom = await addRecruiter(server, maya);
    await maya.call('createClient', { body: { name: 'A' } }, key);
    expect(
      (await maya.attempt('createClient', { body: { name: 'B' } }, key)).status,
    ).toBe(422);
    expect(
      (await tom.call('createClient', { body: { name: 'B' } }, key)).name,
    ).toBe('B');
  });
});

test('a create that repeats an id is refused, and overwrites nothing', async () => {
  const maya = await foundAgency(server);
  const { id } = await addCandidate(maya, { firstName: 'First' });
  await expect(
    addCandidate(maya, { id, firstName: 'Second' }),
  ).rejects.toMatchObject({ status: 409 });
  expect((await maya.call('getCandidate', { params: { id } })).firstName).toBe(
    'First',
  );
});

test('a write that fails halfway leaves no row, version or change', async () => {
  const maya = await foundAgency(server);
  const before = [await maya.call('getChanges'), await maya.call('listStages')];
  const failing = inAgencyOf(maya, async tx => {
    await tx.insert('stages', {
      name: 'Trial',
      order: 9,
      isTerminal: false,
      kind: 'active',
    });
    throw new Error('halfway');
  });
  await expect(failing).rejects.toThrow('halfway');
  expect([
    await maya.call('getChanges'),
    await maya.call('listStages'),
  ]).toEqual(before);
});

test('joins and subqueries on id alone stay inside the agency when another holds the same id', async () => {
  const id = randomUUID();
  const [maya, rival] = [await foundAgency(server), await foundAgency(server)];
  await addCard(maya, (await addOpenJob(maya)).id, {
    id,
    firstName: 'Ours',
    skills: ['Java'],
  });
  await addCandidate(rival, { id, firstName: 'Theirs' });

  const rows = await inAgencyOf(maya, tx =>
    tx
      .selectFrom('applications as a')
      .innerJoin('candidates', 'candidates.id', 'a.candidateId')
      .select(eb => [
        'firstName',
        'skills',
        eb
          .selectFrom('candidates')
          .select(eb.fn.countAll().as('n'))
          .as('everyone'),
      ])
      .execute(),
  );
  expect(rows).toEqual([{ firstName: 'Ours', skills: ['Java'], everyone: 1 }]);
});

describe('edits of one record', () => {
  const made = (ageMs, source) => ({
    'edit-age-ms': String(ageMs),
    'edit-source': source,
  });

  test('are settled field by field, by when they were made', async () => {
    const maya = await foundAgency(server);
    const params = await addCandidate(maya);
    await maya.call(
      'updateCandidate',
      { params, body: { title: 'Later' } },
      made(0, 'phone'),
    );
    const late = await maya.call(
      'updateCandidate',
      { params, body: { title: 'Earlier', location: 'York' } },
      made(60_000, 'tablet'),
    );
    expect(late).toMatchObject({
      title: 'Later',
      location: 'York',
      overwritten: ['title'],
    });
  });

  test('never lose to an earlier one from the same outbox', async () => {
    const maya = await foundAgency(server);
    const params = await addCandidate(maya);
    await maya.call(
      'updateCandidate',
      { params, body: { title: 'First' } },
      made(0, 'phone'),
    );
    const second = await maya.call(
      'updateCandidate',
      { params, body: { title: 'Second' } },
      made(60_000, 'phone'),
    );
    expect(second).toMatchObject({ title: 'Second', overwritten: [] });
  });

  test('leave absent fields alone and clear null ones', async () => {
    const maya = await foundAgency(server);
    const params = await addCandidate(maya, {
      skills: ['Java'],
      location: 'Leeds',
    });
    expect(
      await maya.call('updateCandidate', { params, body: { location: null } }),
    ).toMatchObject({ skills: ['Java'], location: null });
  });
});
