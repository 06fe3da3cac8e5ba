import { describe, expect, test } from 'vitest';
import { addClient, foundAgency, serverForFile } from '../testing';
import { AgencyDb } from './agencyDb';

const server = await serverForFile();

async function findClientIds({ agency }, ids: string[]): Promise<string[]> {
  const db = new AgencyDb(server.backend.database, agency);
  return (await db.findMany('clients', ids)).map(client => client.id);
}

describe('findMany', () => {
  test('returns rows in the order of the ids', async () => {
    const manager = await foundAgency(server);
    const clients = [
      await addClient(manager, 'First'),
      await addClient(manager, 'Second'),
    ];
    const ids = clients.map(client => client.id);

    expect(await findClientIds(manager, ids)).toEqual(ids);
    expect(await findClientIds(manager, ids.toReversed())).toEqual(
      ids.toReversed(),
    );
  });

  test("omits another agency's row", async () => {
    const manager = await foundAgency(server);
    const foreignClient = await addClient(await foundAgency(server));

    expect(await findClientIds(manager, [foreignClient.id])).toEqual([]);
  });

  test.each(['unknown', 'a\u0000b', '\ud800'])(
    'omits the id %j, which has no row',
    async id => {
      const manager = await foundAgency(server);
      const client = await addClient(manager);

      expect(await findClientIds(manager, [id, client.id])).toEqual([
        client.id,
      ]);
    },
  );
});
