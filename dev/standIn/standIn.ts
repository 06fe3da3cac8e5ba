import cors from '@fastify/cors';
import { openDatabase } from '../../server/src/db/database';
import { startTestServer, type TestServer } from '../support';
import { addFaultSwitches } from './faults';

const loopbackPages = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

/** The real routes on a database in memory, with delay and failure on demand. */
export async function startStandIn(
  environment: NodeJS.ProcessEnv = {},
): Promise<TestServer> {
  const standIn: TestServer = await startTestServer(environment, {
    database: await openDatabase(),
    async extend(app) {
      await app.register(cors, {
        origin: loopbackPages,
        methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
        exposedHeaders: ['retry-after'],
      });
      addFaultSwitches(app);
      // For tests that run in another process than the mailbox.
      app.get<{ Params: { email: string } }>(
        '/stand-in/codes/:email',
        async ({ params }) => ({
          code: await standIn.mailbox.takeCode(params.email),
        }),
      );
    },
  });
  return standIn;
}
