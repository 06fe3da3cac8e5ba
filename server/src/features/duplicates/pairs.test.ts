import { expect, test } from 'vitest';
import { addContact } from '../../../../dev/support/contacts';
import { addCandidate, foundAgency, serverForFile } from '../../testing';
import { merge } from '../../testing/merging';

const server = await serverForFile();

const add = (user, fields) =>
  addCandidate(user, { ...fields, allowDuplicate: true });
const list = (user, query = {}) => user.call('listDuplicates', { query });

test.each([
  [{ email: 'a@example.com' }, { otherEmails: ['A@Example.com'] }, ['email']],
  [{ phone: '+44 7700 900236' }, { phone: '+447700900236' }, ['phone']],
  [
    { firstName: 'José', lastName: "O'Neill", employer: 'Norvale Ltd.' },
    { firstName: 'ONEILL', lastName: 'Jose', employer: 'norvale' },
    ['nameAndEmployer'],
  ],
  [
    { email: 'a@example.com', employer: 'Norvale' },
    { email: 'a@example.com', employer: 'Norvale' },
    ['email', 'nameAndEmployer'],
  ],
])('pairs %o with %o', async (one, two, shared) => {
  const maya = await foundAgency(server);
  const candidate = await add(maya, one);
  server.clock.advance(1000);
  const other = await add(maya, two);
  expect((await list(maya)).items).toEqual([{ candidate, other, shared }]);
});

test('leaves out namesakes, contacts, the deleted and the merged', async () => {
  const maya = await foundAgency(server);
  const amara = await add(maya, { employer: 'Norvale' });
  const twin = { email: amara.email, employer: 'Norvale' };
  await add(maya, { employer: 'Tidewell' });
  await add(maya);
  await add(maya);
  await addContact(maya, { email: amara.email });
  await maya.call('deleteCandidate', { params: await add(maya, twin) });
  await merge(maya, amara, await add(maya, twin));
  expect(await list(maya)).toEqual({ items: [], nextCursor: null, total: 0 });
});

test('pages through a family, until each two are marked as different people', async () => {
  const maya = await foundAgency(server);
  for (const firstName of ['Ada', 'Ben', 'Cy']) {
    await add(maya, { firstName, email: 'home@example.com' });
  }
  const mark = ({ candidate, other }, different) =>
    maya.call('markDifferent', {
      params: candidate,
      body: { otherId: other.id, different },
    });
  const first = await list(maya, { limit: 1 });
  const second = await list(maya, { limit: 1, cursor: first.nextCursor });
  expect(second).toMatchObject({ total: 2, nextCursor: null });
  await mark(first.items[0]);
  await mark(second.items[0]);
  const [last] = (await list(maya)).items;
  await mark(last);
  expect((await list(maya)).total).toBe(0);
  await mark(last, false);
  expect((await list(maya)).items).toEqual([last]);
});
