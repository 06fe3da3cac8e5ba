import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Backend } from '../backend';
import { hourMs } from '../clock';
import { AgencyDb } from '../db/agencyDb';
import { taskSignal } from '../db/signals';
import type { Rows } from '../db/tables';
import { write } from '../db/write';
import { claimDueTasks, finish, leaseMs, postpone } from './leases';
import type { Task, TaskContext } from './task';

export type TaskRunner = {
  /** Resolves once nothing is due or running. */
  settle(): Promise<void>;
  stop(): Promise<void>;
};

const pollMs = 1_000;

async function contextOf(
  backend: Backend,
  { agencyId, attempts }: Rows['tasks'],
): Promise<TaskContext> {
  const agency = await backend.database.root
    .selectFrom('agencies')
    .selectAll()
    .where('id', '=', agencyId)
    .executeTakeFirstOrThrow();
  return {
    db: new AgencyDb(backend.database, agency),
    write: (work, memberId = null) =>
      write(backend, { agencyId, memberId }, work),
    services: backend,
    attempt: attempts,
  };
}

export function startTaskRunner(
  backend: Backend,
  tasks: Task<object>[],
): TaskRunner {
  const running = new Map<Promise<void>, string>();
  let claiming = Promise.resolve();
  let completedCount = 0;
  let stopped = false;

  const report = (err: unknown): void =>
    backend.log.error({ err }, 'Background work failed');

  async function run(task: Task<object>, row: Rows['tasks']): Promise<void> {
    const renewal = setInterval(
      () => postpone(backend, row, leaseMs).catch(report),
      leaseMs / 3,
    );
    const next = await contextOf(backend, row)
      .then(context => task.run(context, row.payload))
      .catch((error: unknown) => {
        report(error);
        return { againInMs: Math.min(1_000 * 4 ** row.attempts, hourMs) };
      });
    clearInterval(renewal);
    await (next
      ? postpone(backend, row, next.againInMs)
      : finish(backend, row));
  }

  async function fillSlots(): Promise<void> {
    for (const task of tasks) {
      const busy = [...running.values()].filter(
        kind => kind === task.kind,
      ).length;
      if (stopped || busy >= task.slots) {
        continue;
      }
      for (const row of await claimDueTasks(
        backend,
        task.kind,
        task.slots - busy,
      )) {
        const work = run(task, row)
          .catch(report)
          .finally(() => {
            running.delete(work);
            completedCount += 1;
            wake();
          });
        running.set(work, task.kind);
      }
    }
  }

  function wake(): void {
    // SQLite answers without yielding, so a long queue would otherwise starve requests.
    claiming = claiming
      .then(() => nextTurn())
      .then(fillSlots)
      .catch(report);
  }

  const poll = setInterval(wake, pollMs);
  backend.database.signals.on(taskSignal, wake);

  async function settle(): Promise<void> {
    const completedBefore = completedCount;
    wake();
    await claiming;
    // A task that completes during the claim frees a slot that the claim counted as busy.
    if (running.size > 0 || completedCount > completedBefore) {
      await Promise.all(running.keys());
      await settle();
    }
  }

  return {
    settle,
    stop() {
      stopped = true;
      clearInterval(poll);
      return settle();
    },
  };
}
