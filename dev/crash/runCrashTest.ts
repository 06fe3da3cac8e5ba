import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  ApiClient,
  foundAgency,
  startMailbox,
  startServerProcess,
  type ServerProcess,
  type User,
} from '../support';
import { inspectStorage } from './inspector';
import { verifyDurability, verifyWorkload } from './invariants';
import type { Connection } from './operations';
import { createWorkload, sendNextOperation, type Writer } from './workload';

type Options = { killCount: number; databaseUrl?: string; onKill?(): void };

export type CrashTestResult = {
  acknowledgedCountByKind: Record<string, number>;
  /** Operations that were in flight at a kill. */
  interruptedCount: number;
  /** Interrupted operations that had committed, so that only the response was lost. */
  committedInterruptedCount: number;
};

function createConnection(
  { url, inboundPort }: ServerProcess,
  { token, member, agency }: User,
): Connection {
  return {
    user: Object.assign(new ApiClient(url, token), { member, agency }),
    inboundPort,
  };
}

/** Runs all `writers` concurrently, and sends SIGKILL at a random point of an operation of `target`. */
async function killUnderLoad(
  server: ServerProcess,
  connection: Connection,
  writers: Writer[],
  target: Writer,
): Promise<void> {
  let scheduledKill: Promise<void> | undefined;
  let isKilled = false;

  async function scheduleKill(maxDelayMs: number): Promise<void> {
    await sleep(Math.random() * maxDelayMs);
    isKilled = true;
    await server.stop('SIGKILL');
  }

  async function runWriter(writer: Writer): Promise<void> {
    while (!isKilled) {
      const startTime = performance.now();
      await sendNextOperation(connection, writer).catch((error: unknown) => {
        if (!isKilled) {
          throw error;
        }
      });
      if (writer === target) {
        scheduledKill ??= scheduleKill(performance.now() - startTime);
      }
    }
  }

  // Warm-up: the duration of a cold operation would overestimate the next one's.
  await sendNextOperation(connection, target);
  await Promise.all(writers.map(runWriter));
  await scheduledKill;
}

/** Kills and restarts the built server `killCount` times under load. Throws at the first violated invariant. */
export async function runCrashTest({
  killCount,
  databaseUrl,
  onKill,
}: Options): Promise<CrashTestResult> {
  const mailbox = await startMailbox();
  const environment = {
    DATA_DIR: mkdtempSync(join(tmpdir(), 'deskhand-')),
    DATABASE_URL: databaseUrl,
    SMTP_URL: mailbox.smtpUrl,
  };
  const result: CrashTestResult = {
    acknowledgedCountByKind: {},
    interruptedCount: 0,
    committedInterruptedCount: 0,
  };
  let server = await startServerProcess(environment);
  try {
    const user = await foundAgency({ url: server.url, mailbox });
    const workload = await createWorkload(user);
    const { writers } = workload;
    let connection = createConnection(server, user);

    for (let index = 0; index < killCount; index += 1) {
      const target = writers[index % writers.length] as Writer;
      await killUnderLoad(server, connection, writers, target);
      result.interruptedCount += writers.filter(
        ({ pending }) => pending,
      ).length;
      onKill?.();
      server = await startServerProcess(environment);
      connection = createConnection(server, user);
      result.committedInterruptedCount += await inspectStorage(
        environment,
        connection.user,
        inspector => verifyWorkload(inspector, workload),
      );
    }

    for (const writer of writers) {
      await sendNextOperation(connection, writer);
    }
    const operations = writers.flatMap(({ acknowledged }) => acknowledged);
    await inspectStorage(environment, connection.user, async inspector => {
      await verifyWorkload(inspector, workload);
      // A later crash could have damaged an operation that was verified earlier.
      await verifyDurability(inspector, operations);
    });
    const counts = result.acknowledgedCountByKind;
    for (const { kind } of operations) {
      counts[kind] = (counts[kind] ?? 0) + 1;
    }
    return result;
  } finally {
    await server.stop('SIGKILL');
    await mailbox.stop();
    rmSync(environment.DATA_DIR, { recursive: true });
  }
}
