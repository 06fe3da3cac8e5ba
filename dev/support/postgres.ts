import { execFileSync, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import {
  chownSync,
  mkdtempSync,
  readdirSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { openDatabase } from '../../server/src/db/database';
import { findFreePorts } from './freePorts';

export type Postgres = {
  /** Where to connect to make and drop databases. */
  url: string;
  /** Gives the `DATABASE_URL` of a new database, which has Deskhand's tables unless `empty`. */
  createDatabase(options?: { empty?: boolean }): Promise<string>;
  /** Stops the server and keeps its data. SIGQUIT skips the checkpoint, as a crash would. */
  halt(signal?: 'SIGINT' | 'SIGQUIT'): Promise<void>;
  /** Starts it again on the same port. */
  resume(): Promise<void>;
  /** Stops it and removes its data. */
  stop(): Promise<void>;
};

const debianRoot = '/usr/lib/postgresql';
const migratedTemplate = 'migrated';

function program(name: string): string {
  const binDir =
    process.env.POSTGRES_BIN_DIR ??
    join(
      debianRoot,
      String(Math.max(...readdirSync(debianRoot).map(Number))),
      'bin',
    );
  return join(binDir, name);
}

/** PostgreSQL refuses to run as root. */
function findOtherUser(): { uid: number; gid: number } | undefined {
  const idOf = (flag: string): number =>
    Number(execFileSync('id', [flag, 'postgres']));
  return process.getuid?.() === 0
    ? { uid: idOf('-u'), gid: idOf('-g') }
    : undefined;
}

/** Runs one statement on a connection of its own. */
export async function queryPostgres(
  url: string,
  statement: string,
): Promise<Record<string, unknown>[]> {
  const client = new pg.Client(url);
  await client.connect();
  try {
    return (await client.query(statement)).rows;
  } finally {
    await client.end();
  }
}

/** For a process that has only a cluster's `url`. */
export async function createDatabaseAt(
  clusterUrl: string,
  { empty = false, name = `desk_${randomBytes(6).toString('hex')}` } = {},
): Promise<string> {
  await queryPostgres(
    clusterUrl,
    `create database ${name} template ${empty ? 'template0' : migratedTemplate}`,
  );
  return new URL(name, clusterUrl).href;
}

/** Returns a new `DATABASE_URL` if `DESKHAND_TEST_POSTGRES` is set, otherwise undefined. */
export async function createTestDatabase(): Promise<string | undefined> {
  const cluster = process.env.DESKHAND_TEST_POSTGRES;
  return cluster && createDatabaseAt(cluster);
}

/** A throwaway cluster of Debian's PostgreSQL on a free loopback port. It syncs to disk only if `durable`. */
export async function startPostgres({
  durable = false,
} = {}): Promise<Postgres> {
  // The usual temporary folder can be held in memory, where a commit costs nothing.
  const home = mkdtempSync(
    join(durable ? '/var/tmp' : tmpdir(), 'deskhand-postgres-'),
  );
  const user = findOtherUser();
  if (user) {
    chownSync(home, user.uid, user.gid);
  }
  const asOwner = { ...user, cwd: home, env: { LC_ALL: 'C' } };
  const password = randomBytes(12).toString('hex');
  writeFileSync(join(home, 'password'), password);
  execFileSync(
    program('initdb'),
    [
      ...['--pgdata=data', '--no-sync', '--encoding=UTF8'],
      ...['--username=deskhand', '--pwfile=password', '--auth=scram-sha-256'],
      // A language's own order, as operators' databases have, which no result may depend on.
      ...['--locale-provider=icu', '--icu-locale=en'],
    ],
    asOwner,
  );
  const [port] = await findFreePorts(1);
  const url = `postgres://deskhand:${password}@127.0.0.1:${port}/postgres`;
  let halt: Postgres['halt'];

  async function resume(): Promise<void> {
    const server = spawn(
      program('postgres'),
      [
        ...['-D', 'data', '-h', '127.0.0.1', '-p', String(port), '-k', ''],
        ...(durable ? ['--shared_buffers=1GB'] : ['--fsync=off']),
      ],
      { ...asOwner, stdio: ['ignore', 'ignore', 'pipe'] },
    );
    const exited = once(server, 'close');
    halt = async (signal = 'SIGINT') => {
      server.kill(signal);
      await exited;
    };
    await new Promise<void>((resolve, reject) => {
      let log = '';
      server.stderr.on('data', (chunk: Buffer) => {
        log = log.slice(-2_000) + chunk;
        if (log.includes('ready to accept connections')) {
          resolve();
        }
      });
      exited.then(() => reject(new Error(log)), reject);
    });
  }

  async function stop(): Promise<void> {
    await halt('SIGQUIT');
    rmSync(home, { recursive: true });
  }

  await resume();
  try {
    const databaseUrl = await createDatabaseAt(url, {
      empty: true,
      name: migratedTemplate,
    });
    const { root } = await openDatabase({ dataDir: home, databaseUrl });
    await root.destroy();
  } catch (error) {
    await stop();
    throw error;
  }
  return {
    url,
    createDatabase: options => createDatabaseAt(url, options),
    halt: signal => halt(signal),
    resume,
    stop,
  };
}
