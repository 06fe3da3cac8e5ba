import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readSettings } from '../../server/src/settings';
import {
  startServer,
  type RunningServer,
  type ServerParts,
} from '../../server/src/startServer';
import { startMailbox, type Mailbox } from './mailbox';
import { createMovableClock, type MovableClock } from './movableClock';
import { createTestDatabase } from './postgres';

export type TestServer = RunningServer & {
  mailbox: Mailbox;
  clock: MovableClock;
  /** Stops the server and starts it again on the same data and ports. */
  restart(): Promise<void>;
};

/** The real server in this process, on a database of its own and a real SMTP server. */
export async function startTestServer(
  environment: NodeJS.ProcessEnv = {},
  parts: ServerParts = {},
): Promise<TestServer> {
  const dataDir = mkdtempSync(join(tmpdir(), 'deskhand-'));
  const mailbox = await startMailbox();
  const clock = createMovableClock();
  const DATABASE_URL = await createTestDatabase();
  const start = (
    PORT: string,
    INBOUND_SMTP_PORT: string,
  ): Promise<RunningServer> =>
    startServer(
      readSettings({
        PORT,
        INBOUND_SMTP_PORT,
        DATA_DIR: dataDir,
        DATABASE_URL,
        SMTP_URL: mailbox.smtpUrl,
        RATE_LIMIT_PER_MINUTE: '1000000',
        ...environment,
      }),
      { clock, ...parts },
    );

  let running = await start('0', '0');
  const server: TestServer = {
    ...running,
    mailbox,
    clock,
    async restart() {
      await running.stop();
      running = await start(
        new URL(running.url).port,
        String(running.inboundPort),
      );
      Object.assign(server, { backend: running.backend, tasks: running.tasks });
    },
    async stop() {
      await running.stop();
      await mailbox.stop();
      rmSync(dataDir, { recursive: true });
    },
  };
  return server;
}
