import { startPostgres } from './postgres';

/** Starts one cluster for a test run. Each test server takes a database there. */
export default async function setup(): Promise<() => Promise<void>> {
  const postgres = await startPostgres();
  process.env.DESKHAND_TEST_POSTGRES = postgres.url;
  return postgres.stop;
}
