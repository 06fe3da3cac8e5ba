import { expect, test } from 'vitest';
import { addRecruiter, foundAgency, serverForFile } from '../../testing';

const server = await serverForFile();
const body = {
  name: 'Auditors',
  criteria: { q: 'audit OR ifrs', type: 'candidates', tag: 'Hot' },
};

test('keeps a saved search until it is deleted', async () => {
  const maya = await foundAgency(server);
  const { id } = await maya.call('saveSearch', { body });
  expect((await maya.call('listSavedSearches')).items).toMatchObject([body]);
  await maya.call('deleteSavedSearch', { params: { id } });
  expect((await maya.call('listSavedSearches')).items).toEqual([]);
});

test('hides a saved search from teammates', async () => {
  const maya = await foundAgency(server);
  const tom = await addRecruiter(server, maya);
  const { cursor: since } = await maya.call('getChanges');
  const { id } = await tom.call('saveSearch', { body });
  await tom.call('createClient', { body: { name: 'Norvale' } });

  expect((await maya.call('listSavedSearches')).items).toEqual([]);
  expect(
    JSON.stringify(await maya.call('getChanges', { query: { since } })),
  ).not.toContain('Auditors');
  expect(
    (await maya.attempt('deleteSavedSearch', { params: { id } })).status,
  ).toBe(404);
});

test.each([
  [{ ...body, name: 'AUDITORS' }, 'You already have a search with this name.'],
  [{ ...body, name: ' ' }, 'Name required'],
  [{ name: 'Broken', criteria: { q: '(audit' } }, 'Check your brackets.'],
])('refuses %j', async (refused, message) => {
  const maya = await foundAgency(server);
  await maya.call('saveSearch', { body });
  await expect(maya.call('saveSearch', { body: refused })).rejects.toThrow(
    message,
  );
});
