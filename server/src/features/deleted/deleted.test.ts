import { expect, test } from 'vitest';
import { addContact } from '../../../../dev/support/contacts';
import { dayMs } from '../../clock';
import {
  addCandidate,
  addRecruiter,
  foundAgency,
  serverForFile,
} from '../../testing';

const server = await serverForFile();

test('lists what was deleted, latest first, with who did it and the days left', async () => {
  const maya = await foundAgency(server);
  const tom = await addRecruiter(server, maya);
  await tom.call('deleteCandidate', { params: await addCandidate(maya) });
  server.clock.advance(10.5 * dayMs);
  const { clientId } = await addContact(maya);
  await maya.call('deleteClient', { params: { id: clientId } });

  const first = await tom.call('listDeleted', { query: { limit: 2 } });
  expect(
    first.items.sort((a, b) => a.name.localeCompare(b.name)),
  ).toMatchObject([
    {
      name: 'Grace Whitlock',
      deletedClientName: 'Larkfield Pay',
      daysLeft: 30,
    },
    {
      name: 'Larkfield Pay',
      deletedClientName: null,
      deletedBy: maya.member.id,
    },
  ]);
  expect(
    await tom.call('listDeleted', { query: { cursor: first.nextCursor } }),
  ).toMatchObject({
    items: [{ name: 'Amara Osei', deletedBy: tom.member.id, daysLeft: 20 }],
    nextCursor: null,
  });
});

test('purges every record that is 30 days gone, and none that is not', async () => {
  const maya = await foundAgency(server);
  const people = await Promise.all(
    Array.from({ length: 45 }, () => addCandidate(maya)),
  );
  await Promise.all(
    people.map(person => maya.call('deleteCandidate', { params: person })),
  );
  const [restored, deletedAgain, purged] = people;

  server.clock.advance(29 * dayMs);
  await server.tasks.settle();
  await maya.call('restoreCandidate', { params: restored });
  await maya.call('restoreCandidate', { params: deletedAgain });
  await maya.call('deleteCandidate', { params: deletedAgain });
  server.clock.advance(2 * dayMs);
  await server.tasks.settle();

  const left = await server.backend.database.root
    .selectFrom('candidates')
    .select('id')
    .where('agencyId', '=', maya.agency.id)
    .execute();
  expect(left.map(({ id }) => id).sort()).toEqual(
    [restored.id, deletedAgain.id].sort(),
  );
  expect((await maya.call('listDeleted')).items).toMatchObject([
    { recordId: deletedAgain.id, daysLeft: 28 },
  ]);
  await expect(
    maya.call('restoreCandidate', { params: purged }),
  ).rejects.toMatchObject({ status: 404 });
});
