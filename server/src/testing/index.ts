import { afterAll } from 'vitest';
import { startTestServer, type TestServer } from '../../../dev/support';

export * from '../../../dev/support';

/** A server for the tests of one file. Each test founds an agency of its own on it. */
export async function serverForFile(
  ...options: Parameters<typeof startTestServer>
): Promise<TestServer> {
  const server = await startTestServer(...options);
  afterAll(() => server.stop());
  return server;
}
