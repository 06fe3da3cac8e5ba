import { expect, test } from 'vitest';
import { AgencyDb } from '../db/agencyDb';
import { foundAgency, serverForFile } from '../testing';
import { createBatchedWriter } from './batchedWrite';

const server = await serverForFile();
const { agency, member } = await foundAgency(server);
const actor = { agencyId: agency.id, memberId: null };
const writeBatched = createBatchedWriter(server.backend);

async function countTransactions(actors) {
  const transactions = new Set();
  await Promise.all(
    actors.map(writer =>
      writeBatched(writer, async tx => void transactions.add(tx)),
    ),
  );
  return transactions.size;
}

test('concurrent writes by one actor share a transaction', async () => {
  expect(await countTransactions([actor, actor, actor])).toBe(1);
});

test('concurrent writes by different members do not share a transaction', async () => {
  expect(
    await countTransactions([actor, { ...actor, memberId: member.id }]),
  ).toBe(2);
});

test('a write commits once although another in its batch throws', async () => {
  const results = await Promise.allSettled([
    writeBatched(actor, tx => tx.insert('emailFingerprints', {})),
    writeBatched(actor, () => Promise.reject(new Error('Injected failure'))),
  ]);
  expect(results.map(({ status }) => status)).toEqual([
    'fulfilled',
    'rejected',
  ]);
  const db = new AgencyDb(server.backend.database, agency);
  expect(await db.list('emailFingerprints')).toHaveLength(1);
});
