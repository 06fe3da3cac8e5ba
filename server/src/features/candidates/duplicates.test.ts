import { expect, test } from 'vitest';
import {
  addCandidate,
  foundAgency,
  freshEmail,
  serverForFile,
} from '../../testing';

const server = await serverForFile();
const maya = await foundAgency(server);
const known = await addCandidate(maya, {
  email: 'idris@example.com',
  phone: '0113 496 0123',
  otherEmails: ['idris@work.example'],
});

const warningOf = saving =>
  saving.then(
    () => undefined,
    error => ({ status: error.status, ...error.problem }),
  );

test.each([
  [
    { email: '  IDRIS@Example.com ' },
    { email: 'idris@example.com is already in use.' },
  ],
  [
    { email: 'idris@work.example' },
    { email: 'idris@work.example is already in use.' },
  ],
  [
    { phone: '+44 (113) 496-0123' },
    { phone: '0113 496 0123 is already in use.' },
  ],
  [
    { otherPhones: ['01134960123'] },
    { phone: '0113 496 0123 is already in use.' },
  ],
])('warns about %j, on create and on edit', async (body, fields) => {
  const warning = {
    status: 409,
    code: 'duplicate_candidate',
    message: 'Possible duplicate',
    existingId: known.id,
    fields,
  };
  const params = await addCandidate(maya);
  expect(await warningOf(addCandidate(maya, body))).toEqual(warning);
  expect(
    await warningOf(maya.call('updateCandidate', { params, body })),
  ).toEqual(warning);
});

test("a namesake or another agency's candidate is no duplicate", async () => {
  const rival = await foundAgency(server);
  expect(await warningOf(addCandidate(maya))).toBeUndefined();
  expect(
    await warningOf(addCandidate(rival, { email: known.email })),
  ).toBeUndefined();
});

test('after Save anyway, later edits do not warn again', async () => {
  const { email } = await addCandidate(maya);
  const params = await addCandidate(maya, { email, allowDuplicate: true });
  const body = { email, title: 'Twin' };
  expect(await maya.call('updateCandidate', { params, body })).toMatchObject(
    body,
  );
});

test('of two people saved at once with one address, one is warned', async () => {
  const email = freshEmail();
  const warnings = await Promise.all(
    [1, 2].map(() => warningOf(addCandidate(maya, { email }))),
  );
  expect(warnings.filter(Boolean)).toHaveLength(1);
});

test('names a recently deleted match, unless there is a live one', async () => {
  const deleted = await addCandidate(maya);
  const { email } = deleted;
  await maya.call('deleteCandidate', { params: deleted });

  expect(await warningOf(addCandidate(maya, { email }))).toMatchObject({
    existingId: deleted.id,
  });
  const { candidate } = await maya.call('getCandidateOverview', {
    params: deleted,
  });
  expect(candidate.deletedAt).not.toBeNull();
  expect(
    await warningOf(addCandidate(maya, { email, phone: known.phone })),
  ).toMatchObject({ existingId: known.id });
});
