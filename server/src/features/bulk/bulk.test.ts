import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import {
  addCandidate,
  addClient,
  addRecruiter,
  foundAgency,
  serverForFile,
} from '../../testing';

const server = await serverForFile();

async function setUp() {
  const maya = await foundAgency(server);
  const tom = await addRecruiter(server, maya);
  const mine = await addCandidate(maya, { tags: ['hot'] });
  const his = await addCandidate(tom);
  const send = body => maya.call('changeCandidates', { body });
  return {
    maya,
    tom,
    mine,
    his,
    apply: change =>
      send({ candidateIds: [mine.id, randomUUID(), his.id], change }),
    takeBack: ({ undo }) => Promise.all(undo.map(send)),
    matching: async query =>
      (await maya.call('listMatchingCandidates', { query })).candidateIds,
  };
}

test('undoing a tag leaves it on those who had it before', async () => {
  const { mine, apply, takeBack, matching } = await setUp();
  const done = await apply({ action: 'tag', tags: ['Hot', 'Remote'] });
  expect(await matching({ tag: 'Remote' })).toHaveLength(2);
  await takeBack(done);
  expect(await matching({ tag: 'Remote' })).toEqual([]);
  expect(await matching({ tag: 'hot' })).toEqual([mine.id]);
});

test('undoing a change of owner gives each their own back', async () => {
  const { tom, his, apply, takeBack, matching } = await setUp();
  const ownerId = tom.member.id;
  const done = await apply({ action: 'assign', ownerId });
  expect(await matching({ ownerId })).toHaveLength(2);
  await takeBack(done);
  expect(await matching({ ownerId })).toEqual([his.id]);
});

test("undoing a delete does not restore a teammate's", async () => {
  const { maya, tom, mine, his, apply, takeBack, matching } = await setUp();
  await addClient(maya);
  await tom.call('deleteCandidate', { params: his });
  const done = await apply({ action: 'delete' });
  expect(done.changed).toBe(1);
  expect(await matching({})).toEqual([]);
  await takeBack(done);
  expect(await matching({})).toEqual([mine.id]);
});

test('passes over someone with no room for the tags', async () => {
  const { his, apply, matching } = await setUp();
  const tags = Array.from({ length: 50 }, (_, index) => `tag${index}`);
  expect((await apply({ action: 'tag', tags })).changed).toBe(1);
  expect(await matching({ tag: 'tag7' })).toEqual([his.id]);
});
