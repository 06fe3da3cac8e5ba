import { randomBytes } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import pMap from 'p-map';
import { afterAll, describe, expect, test } from 'vitest';
import {
  ApiClient,
  createAgencyFixture,
  fetchResponses,
  queryPostgres,
  startPostgres,
  startS3Server,
} from '../dev/support';
import { findFreePorts } from '../dev/support/freePorts';
import { findBytes, openFileStore } from '../server/src/files/fileStore';
import { readSettings } from '../server/src/settings';
import {
  newDataDir,
  runCli,
  startScopedServer,
} from '../server/src/testing/commands';

const s3 = await startS3Server();
afterAll(s3.stop);
const bucketSettings = await s3.createBucket();

describe('the S3 store', () => {
  const files = openFileStore(readSettings(bucketSettings));
  const content = Buffer.from('Hello');

  test.each([0, 1, 50 * 1024 * 1024])('round-trips %i bytes', async size => {
    const bytes = randomBytes(size);
    const key = await files.put('agency', bytes);
    expect(bytes.equals(await files.read(key))).toBe(true);
    expect(bytes.equals(await buffer(await files.stream(key)))).toBe(true);
  });

  test('reports a removed key as ENOENT', async () => {
    const key = await files.put('agency', content);
    await files.remove(key);
    await expect(files.stream(key)).rejects.toMatchObject({ code: 'ENOENT' });
  });

  test('ignores the removal of a missing key', async () => {
    await expect(files.remove('agency/missing')).resolves.toBeUndefined();
  });

  test("removes more than one page of an agency's files", async () => {
    const options = { concurrency: 8 };
    const keys = await pMap(
      Array(1_005),
      () => files.put('large', content),
      options,
    );
    await files.removeAllOf('large');
    const remaining = await pMap(keys, key => findBytes(files, key), options);
    expect(remaining.filter(Boolean)).toEqual([]);
  });

  test('keeps the files of an agency whose id has the same prefix', async () => {
    const key = await files.put('prefix2', content);
    await files.removeAllOf('prefix');
    expect(await files.read(key)).toEqual(content);
  });
});

test('a wrong S3_SECRET_ACCESS_KEY stops start-up', async () => {
  const settings = {
    ...bucketSettings,
    DATA_DIR: newDataDir(),
    S3_SECRET_ACCESS_KEY: 'wrong',
  };
  expect(await runCli(['serve'], settings, 1)).toMatch(
    /S3_SECRET_ACCESS_KEY.*403 SignatureDoesNotMatch/,
  );
});

test('an unreachable S3_BUCKET_URL stops start-up', async () => {
  const [closedPort] = await findFreePorts(1);
  const settings = {
    ...bucketSettings,
    DATA_DIR: newDataDir(),
    S3_BUCKET_URL: `http://127.0.0.1:${closedPort}/a`,
  };
  expect(await runCli(['serve'], settings, 1)).toMatch(
    /S3_BUCKET_URL.*ECONNREFUSED/,
  );
});

describe('backup and restore', async () => {
  const postgres = await startPostgres();
  afterAll(postgres.stop);

  const createLocalStorage = () => ({
    DATA_DIR: newDataDir(),
    DATABASE_URL: '',
  });
  const createSharedStorage = async () => ({
    DATA_DIR: newDataDir(),
    DATABASE_URL: await postgres.createDatabase({ empty: true }),
    ...(await s3.createBucket()),
  });

  async function expectLosslessTransfer(source, target) {
    const { manager, responses } = await createAgencyFixture(
      await startScopedServer(source),
    );
    const path = join(newDataDir(), 'backup.tar');
    await runCli(['backup', path], source);
    await runCli(['restore', path], target);
    await runCli(['doctor'], target);
    const { url } = await startScopedServer(target);
    const client = new ApiClient(url, manager.token);
    expect(await fetchResponses(client, Object.keys(responses))).toEqual(
      responses,
    );
  }

  test('move an agency from SQLite and disk to PostgreSQL and S3', async () => {
    const target = await createSharedStorage();
    await expectLosslessTransfer(createLocalStorage(), target);
    expect(readdirSync(join(target.DATA_DIR, 'files'))).toEqual([]);
  });

  test('move an agency to SQLite from a PostgreSQL that has unrelated tables', async () => {
    const source = await createSharedStorage();
    await queryPostgres(
      source.DATABASE_URL,
      'create table unrelated (id text)',
    );
    await expectLosslessTransfer(source, createLocalStorage());
  });
});
