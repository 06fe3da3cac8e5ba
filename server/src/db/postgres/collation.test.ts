import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { serverForFile } from '../../testing';

const server = await serverForFile();

test('every text column uses the C collation, which sorts as SQLite does', async () => {
  const { rows: otherColumns } = await sql`
    select table_name, column_name from information_schema.columns
    where table_schema = current_schema() and data_type = 'text'
      and collation_name is distinct from 'C'`.execute(
    server.backend.database.root,
  );

  expect(otherColumns).toEqual([]);
});
