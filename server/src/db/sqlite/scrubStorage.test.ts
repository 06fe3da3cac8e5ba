import { readFileSync } from 'node:fs';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { addCandidate, foundAgency, serverForFile } from '../../testing';
import { scrubStorage } from './scrubStorage';

const server = await serverForFile();

async function fileHolds(text) {
  const { root, file } = server.backend.database;
  await sql`pragma wal_checkpoint(truncate)`.execute(root);
  return readFileSync(file).includes(text);
}

test("erases a deleted record's words from the file and keeps the others", async () => {
  const maya = await foundAgency(server);
  await addCandidate(maya);
  // Only the index holds these names in small letters.
  const doomed = [
    await addCandidate(maya, { lastName: 'QUARRENDON' }),
    await addCandidate(maya, { lastName: 'ZABLUDOWICZ' }),
  ];
  for (const { id, lastName } of doomed) {
    await maya.call('deleteCandidate', { params: { id } });
    expect(await fileHolds(lastName.toLowerCase())).toBe(true);
    await scrubStorage(server.backend.database.root);
    expect(await fileHolds(lastName.toLowerCase())).toBe(false);
  }
  expect((await maya.call('search', { query: { q: 'amara' } })).total).toBe(1);
});
