import pg from 'pg';
import { SetupError } from '../../setupError';
import { connectionConfig } from './connection';

const oldestVersion = 15;

type Facts = { version: number; encoding: string; mayCreate: boolean | null };

const selectFacts = `select
  current_setting('server_version_num')::int / 10000 as version,
  current_setting('server_encoding') as encoding,
  has_schema_privilege(current_schema(), 'create') as "mayCreate"`;

function findProblem({
  version,
  encoding,
  mayCreate,
}: Facts): string | undefined {
  if (version < oldestVersion) {
    return `it is PostgreSQL ${version}, and ${oldestVersion} or later is needed`;
  }
  if (encoding !== 'UTF8') {
    return `its encoding is ${encoding}, and UTF8 is needed`;
  }
  return mayCreate ? undefined : 'this user may not create tables in it';
}

/** Stops with a sentence for the operator unless the database answers and will do. */
export async function checkPostgres(url: string): Promise<void> {
  const client = new pg.Client(connectionConfig(url));
  // A lost connection also fails the query, which is where it is reported.
  client.on('error', () => {});
  const problem = await client
    .connect()
    .then(() => client.query<Facts>(selectFacts))
    .then(
      ({ rows }) => rows.map(findProblem)[0],
      (error: NodeJS.ErrnoException) => error.message || error.code,
    );
  await client.end();
  if (problem) {
    throw new SetupError(
      `Deskhand can't use the database that DATABASE_URL names (${problem}).`,
    );
  }
}
