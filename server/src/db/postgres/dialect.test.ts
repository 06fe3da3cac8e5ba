import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { serverForFile } from '../../testing';
import { queriesPerReplan } from './dialect';

const server = await serverForFile();

async function explainActivityLookup(trx): Promise<string> {
  const statements = await sql`
    select name from pg_prepared_statements
    where statement like 'select * from activities %'`.execute(trx);
  const statementName = sql.id(statements.rows[0].name);
  const plan =
    await sql`explain execute ${statementName}('agency', '1')`.execute(trx);
  return JSON.stringify(plan.rows);
}

test('a lookup first planned on an empty table uses the primary key after the table grows', async () => {
  // Autovacuum cannot analyze uncommitted rows, so it cannot be what invalidates the plan.
  await server.backend.database.root.transaction().execute(async trx => {
    const lookup = sql`select * from activities where "agencyId" = ${'agency'} and id = ${'1'}`;
    await lookup.execute(trx);
    await sql`
      insert into activities ("agencyId", id, kind, at, position, detail)
      select 'agency', id, 'note_added', '', id, '{}' from generate_series(1, 5000) id`.execute(
      trx,
    );

    for (let queryCount = 0; queryCount < queriesPerReplan; queryCount++) {
      await sql`select 1`.execute(trx);
    }

    expect(await explainActivityLookup(trx)).toContain('activities_key');
  });
});
