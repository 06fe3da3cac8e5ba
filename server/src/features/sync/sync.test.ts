import { expect, test } from 'vitest';
import { write } from '../../db/write';
import {
  addCandidate,
  addRecruiter,
  foundAgency,
  serverForFile,
} from '../../testing';

const server = await serverForFile();

const changesSince = (user, { cursor }) =>
  user.call('getChanges', { query: { since: cursor } });

const addStages = (user, count) =>
  write(
    server.backend,
    { agencyId: user.agency.id, memberId: null },
    async tx => {
      for (let order = 0; order < count; order += 1) {
        await tx.insert('stages', {
          name: 'Extra',
          order,
          isTerminal: false,
          kind: 'active',
        });
      }
    },
  );

test('a waiting poll wakes with the record, and later with null once it is deleted', async () => {
  const maya = await foundAgency(server);
  const waiting = changesSince(maya, await maya.call('getChanges'));
  const candidate = await addCandidate(maya);
  const page = await waiting;
  expect(page.changes).toEqual([
    {
      type: 'candidate',
      id: candidate.id,
      version: candidate.version,
      record: candidate,
    },
  ]);

  const { version } = await maya.call('deleteCandidate', { params: candidate });
  expect((await changesSince(maya, page)).changes).toEqual([
    { type: 'candidate', id: candidate.id, version, record: null },
  ]);
});

test('a record changed twice is reported once, as it is now', async () => {
  const maya = await foundAgency(server);
  const start = await maya.call('getChanges');
  await maya.call('updateCandidate', {
    params: await addCandidate(maya),
    body: { title: 'Nurse' },
  });
  expect((await changesSince(maya, start)).changes).toMatchObject([
    { record: { title: 'Nurse' } },
  ]);
});

test('a backlog comes in pages of whole transactions', async () => {
  const maya = await foundAgency(server);
  const start = await maya.call('getChanges');
  await Promise.all([
    addStages(maya, 200),
    addStages(maya, 200),
    addStages(maya, 200),
  ]);
  const first = await changesSince(maya, start);
  expect([
    first.changes.length,
    (await changesSince(maya, first)).changes.length,
  ]).toEqual([400, 200]);
});

test.each([
  ['a backlog of over 5,000 rows', ({ maya }) => addStages(maya, 5_001)],
  [
    'a change of role',
    ({ maya, tom }) =>
      maya.call('changeRole', {
        params: tom.member,
        body: { role: 'manager' },
      }),
  ],
])('%s expires the cursor', async (_cause, cause) => {
  const maya = await foundAgency(server);
  const tom = await addRecruiter(server, maya);
  const start = await tom.call('getChanges');
  await cause({ maya, tom });
  await expect(changesSince(tom, start)).rejects.toMatchObject({
    status: 409,
    problem: { code: 'cursor_expired' },
  });
});

test('a cursor with a fractional version is rejected as expired', async () => {
  const user = await foundAgency(server);
  const { cursor } = await user.call('getChanges');
  const since = cursor.replace(/\d+$/, '0.5');
  expect((await user.attempt('getChanges', { query: { since } })).status).toBe(
    409,
  );
});
