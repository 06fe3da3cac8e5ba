import { expect, test } from 'vitest';
import { queryPostgres } from '../../testing';
import { checkPostgres } from './check';

const clusterUrl = process.env.DESKHAND_TEST_POSTGRES;

test('rejects a database whose encoding is not UTF8', async () => {
  await queryPostgres(
    clusterUrl,
    "create database latin1 template template0 encoding 'LATIN1' locale_provider libc",
  );

  await expect(
    checkPostgres(new URL('latin1', clusterUrl).href),
  ).rejects.toThrow(/DATABASE_URL.*LATIN1, and UTF8 is needed/);
});

test('rejects a database that does not exist', async () => {
  await expect(
    checkPostgres(new URL('missing', clusterUrl).href),
  ).rejects.toThrow(/DATABASE_URL.*does not exist/);
});
