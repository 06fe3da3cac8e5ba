import { expect, test } from 'vitest';
import { addCandidate, foundAgency, serverForFile } from '../../testing';

const server = await serverForFile();
const maya = await foundAgency(server);

test.each([
  [{ email: 'a@example.com' }, 'firstName', 'First or last name required'],
  [{ firstName: 'Rosa', email: ' ' }, 'email', 'Email or phone required'],
  [{ firstName: 'Rosa', email: 'rosa@' }, 'email', 'Enter a valid email'],
  [{ firstName: 'R'.repeat(201) }, 'firstName', 'Keep this to 200 characters'],
  [{ skills: Array(201).fill('a') }, 'skills', 'Keep this to 200 entries'],
  [
    { employments: [{ start: 'spring' }] },
    'employments.0.start',
    'Enter a year, or a month as YYYY-MM',
  ],
])('refuses bad input beside its field (%#)', async (body, field, message) => {
  expect(await maya.attempt('createCandidate', { body })).toMatchObject({
    status: 422,
    body: { error: { message, fields: { [field]: message } } },
  });
});

test('tidies what was typed, and keeps a phone that it cannot read', async () => {
  const candidate = await addCandidate(maya, {
    phone: '0113 496 0001',
    otherPhones: ['ask for ward 4'],
    skills: [' Java ', 'java', '', 'SQL'],
    employments: [{}, { title: 'Nurse', end: 'present' }],
  });
  expect(await maya.call('getCandidate', { params: candidate })).toMatchObject({
    phone: '+441134960001',
    otherPhones: ['ask for ward 4'],
    skills: ['Java', 'SQL'],
    employments: [
      { title: 'Nurse', employer: '', start: null, end: 'present' },
    ],
  });
});

test('an edit touches only the fields it names, and cannot remove the last address', async () => {
  const params = await addCandidate(maya, { skills: ['Java'], payNow: '£40k' });
  expect(
    await maya.call('updateCandidate', { params, body: { payNow: '' } }),
  ).toMatchObject({ skills: ['Java'], payNow: null });
  await expect(
    maya.call('updateCandidate', { params, body: { email: null } }),
  ).rejects.toThrow('Email or phone required');
});

test('completes skills and tags from those in use, the commonest first', async () => {
  const user = await foundAgency(server);
  const complete = async (field, q) =>
    (await user.call('listTerms', { query: { field, q } })).items.map(
      ({ label }) => label,
    );
  const first = await addCandidate(user, { skills: ['Jira', 'Jav', 'SQL'] });
  const second = await addCandidate(user, { skills: ['JIRA'], tags: ['June'] });
  expect(await complete('skills', 'J')).toEqual(['Jira', 'Jav']);
  expect(await complete('skills', '%')).toEqual([]);

  await user.call('updateCandidate', {
    params: first,
    body: { skills: ['Jira'] },
  });
  await user.call('deleteCandidate', { params: second });
  expect(await complete('skills')).toEqual(['Jira']);
  expect(await complete('tags')).toEqual([]);

  await user.call('restoreCandidate', { params: second });
  expect(await complete('tags')).toEqual(['June']);
});

test('finds a candidate by the upper-case id that created it', async () => {
  const id = crypto.randomUUID().toUpperCase();
  const candidate = await addCandidate(maya, { id });
  expect(await maya.call('getCandidate', { params: { id } })).toMatchObject({
    id: candidate.id,
  });
});

test('clears a name or a list that is patched with null', async () => {
  const params = await addCandidate(maya, { skills: ['Java'] });
  const body = { lastName: null, skills: null, employments: null };
  expect(await maya.call('updateCandidate', { params, body })).toMatchObject({
    lastName: '',
    skills: [],
    employments: [],
  });
});
