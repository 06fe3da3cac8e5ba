import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  ApiClient,
  foundAgency,
  startMailbox,
  startPostgres,
  startServerProcess,
  type Mailbox,
  type Reply,
  type ServerProcess,
  type User,
} from '../../dev/support';

export type Deployment = {
  databaseUrl: string;
  mailbox: Mailbox;
  servers: [ServerProcess, ServerProcess];
  /** Creates an agency through the first server and returns its manager. */
  createManager(): Promise<User>;
  /** Calls `sendRequest` concurrently, alternating between the two servers. */
  sendConcurrently<Result>(
    options: { requestCount: number; token?: string },
    sendRequest: (client: ApiClient, index: number) => Promise<Result>,
  ): Promise<Result[]>;
  stop(): Promise<void>;
};

/** Starts two server processes simultaneously on one empty database and one `DATA_DIR`. */
export async function startDeployment(): Promise<Deployment> {
  const postgres = await startPostgres();
  const mailbox = await startMailbox();
  const settings = {
    DATABASE_URL: await postgres.createDatabase({ empty: true }),
    DATA_DIR: mkdtempSync(join(tmpdir(), 'deskhand-')),
    SMTP_URL: mailbox.smtpUrl,
    ALLOW_PRIVATE_HOSTS: 'true',
  };
  const servers = await Promise.all([
    startServerProcess(settings),
    startServerProcess(settings),
  ]);
  const [firstServer, secondServer] = servers;

  return {
    databaseUrl: settings.DATABASE_URL,
    mailbox,
    servers,
    createManager: () => foundAgency({ url: firstServer.url, mailbox }),
    sendConcurrently({ requestCount, token }, sendRequest) {
      const requests = Array.from({ length: requestCount }, (_, index) => {
        const server = index % 2 === 0 ? firstServer : secondServer;
        return sendRequest(new ApiClient(server.url, token), index);
      });
      return Promise.all(requests);
    },
    async stop() {
      await Promise.all(servers.map(server => server.stop()));
      await Promise.all([mailbox.stop(), postgres.stop()]);
      rmSync(settings.DATA_DIR, { recursive: true });
    },
  };
}

/** Returns the number of replies for each HTTP status. */
export function countByStatus(replies: Reply[]): Record<number, number> {
  const counts: Record<number, number> = {};
  for (const { status } of replies) {
    counts[status] = (counts[status] ?? 0) + 1;
  }
  return counts;
}
