import { setImmediate } from 'node:timers/promises';
import type { Backend } from '../backend';
import { taskSignal } from '../db/signals';
import { createBatchedWriter } from './batchedWrite';
import { claimDueTasks, prepareDueKindsQuery } from './leases';
import { logTaskError, runClaimedTask } from './runClaimedTask';
import type { Task } from './task';

export type TaskRunner = {
  /** Resolves once nothing is due or running. */
  settle(): Promise<void>;
  stop(): Promise<void>;
};

const pollIntervalMs = 1_000;

export function startTaskRunner(
  backend: Backend,
  tasks: Task<object>[],
): TaskRunner {
  const listDueKinds = prepareDueKindsQuery(tasks.map(task => task.kind));
  const writeBatched = createBatchedWriter(backend);
  const kindByExecution = new Map<Promise<void>, string>();
  let latestPoll = Promise.resolve();
  let isPollQueued = false;
  let completedCount = 0;
  let isStopped = false;

  async function fillSlots(task: Task<object>): Promise<void> {
    const freeSlots =
      task.slots -
      [...kindByExecution.values()].filter(kind => kind === task.kind).length;
    if (isStopped || freeSlots <= 0) {
      return;
    }
    for (const row of await claimDueTasks(backend, task.kind, freeSlots)) {
      const execution = runClaimedTask(
        backend,
        writeBatched,
        task,
        row,
      ).finally(() => {
        kindByExecution.delete(execution);
        completedCount += 1;
        queuePoll();
      });
      kindByExecution.set(execution, task.kind);
    }
  }

  async function pollTasks(): Promise<void> {
    // SQLite responds without yielding, so a long queue would otherwise starve requests.
    await setImmediate();
    isPollQueued = false;
    const dueKinds = isStopped ? [] : await listDueKinds(backend);
    for (const task of tasks.filter(({ kind }) => dueKinds.includes(kind))) {
      await fillSlots(task);
    }
  }

  /** Calls made before the queued poll starts share it. */
  function queuePoll(): void {
    if (!isPollQueued) {
      isPollQueued = true;
      latestPoll = latestPoll
        .then(pollTasks)
        .catch(error => logTaskError(backend, error));
    }
  }

  const pollTimer = setInterval(queuePoll, pollIntervalMs);
  backend.database.signals.on(taskSignal, queuePoll);

  async function settle(): Promise<void> {
    const completedBefore = completedCount;
    queuePoll();
    await latestPoll;
    // A task that completes during the poll frees a slot that the poll counted as busy.
    if (kindByExecution.size > 0 || completedCount > completedBefore) {
      await Promise.all(kindByExecution.keys());
      await settle();
    }
  }

  return {
    settle,
    stop() {
      isStopped = true;
      clearInterval(pollTimer);
      return settle();
    },
  };
}
