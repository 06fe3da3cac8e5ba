import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { addClient, foundAgency, serverForFile } from '../../testing';

const server = await serverForFile();
const user = await foundAgency(server);
const client = await addClient(user);

/** Past max_page_count, SQLite returns SQLITE_FULL, as it does for ENOSPC. */
const setMaxPageCount = pageCount =>
  sql`pragma max_page_count = ${sql.lit(pageCount)}`.execute(
    server.backend.database.root,
  );

const createLargeJob = () =>
  user.attempt('createJob', {
    body: {
      title: 'Welder',
      clientId: client.id,
      description: 'word '.repeat(3_900),
    },
  });

test('SQLITE_FULL is reported as 503 disk_full', async () => {
  await setMaxPageCount(1);
  expect(await createLargeJob()).toMatchObject({
    status: 503,
    body: { error: { code: 'disk_full' } },
  });
});

test('the connection accepts writes again after SQLITE_FULL', async () => {
  await setMaxPageCount(1);
  expect((await createLargeJob()).status).toBe(503);

  await setMaxPageCount(1_000_000);
  expect((await createLargeJob()).body).toMatchObject({ title: 'Welder' });
});
