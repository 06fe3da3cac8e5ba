import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import type { Backend } from './backend';
import { systemClock, type Clock } from './clock';
import { prepareDataDir } from './dataDir';
import { openDatabase, type Database } from './db/database';
import { createMailboxWatchers } from './features/mailbox/watchers';
import { tasks } from './features/tasks';
import { openCheckedFileStore } from './files/checkFileStore';
import { buildServer } from './api/buildServer';
import { createListenErrorHandler } from './network/listenFailure';
import { createLog } from './log';
import { startInboundMail } from './features/inbox/inboundListener';
import { createMailer } from './mail/mailer';
import { createMailReader } from './mail/reading/mailReader';
import { createResumeReader } from './resumes';
import type { Settings } from './settings';
import { startTaskRunner, type TaskRunner } from './tasks/runner';

/** Node's default of 511 overflows when all phones reconnect after a restart. */
const listenBacklog = 4_096;

export type ServerParts = {
  database?: Database;
  clock?: Clock;
  log?: FastifyBaseLogger;
  /** Adds plugins or hooks ahead of the routes. */
  extend?(app: FastifyInstance): Promise<void>;
};

export type RunningServer = {
  url: string;
  inboundPort: number;
  backend: Backend;
  tasks: TaskRunner;
  /** Lets requests and tasks under way finish, then releases everything. */
  stop(): Promise<void>;
};

export async function startServer(
  settings: Settings,
  parts: ServerParts = {},
): Promise<RunningServer> {
  prepareDataDir(settings.dataDir);
  const files = await openCheckedFileStore(settings);
  const database = parts.database ?? (await openDatabase(settings));
  const backend: Backend = {
    settings,
    ownUrl: () => settings.publicUrl ?? url,
    database,
    clock: parts.clock ?? systemClock,
    log: parts.log ?? createLog(),
    files,
    resumes: createResumeReader(),
    mailReader: createMailReader(),
    mailboxes: createMailboxWatchers(() => backend),
    mailer: settings.smtpUrl ? createMailer(settings.smtpUrl) : undefined,
  };

  const app = await buildServer(backend, parts.extend);
  const inbound = await startInboundMail(backend).catch(
    createListenErrorHandler('mail'),
  );
  const url = await app
    .listen({
      port: settings.port,
      host: settings.bindAddress,
      backlog: listenBacklog,
    })
    .catch(createListenErrorHandler('http'));
  const runner = startTaskRunner(backend, tasks);
  const relay = database.url ? await import('./db/postgres/relay') : undefined;
  const relaying = relay?.relaySignals(database);
  await backend.mailboxes.start();

  return {
    url,
    inboundPort: inbound.port,
    backend,
    tasks: runner,
    async stop() {
      database.closing.abort();
      // A connection that falls idle after closing began would stay open until its keep-alive ran out.
      const sweep = setInterval(() => app.server.closeIdleConnections(), 50);
      await Promise.all([
        app.close(),
        inbound.stop(),
        backend.mailboxes.stop(),
        runner.stop(),
        relaying,
      ]);
      clearInterval(sweep);
      backend.mailer?.close();
      await backend.mailReader.close();
      await backend.resumes.close();
      await database.root.destroy();
    },
  };
}
