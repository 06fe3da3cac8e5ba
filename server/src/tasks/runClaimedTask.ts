import type { Backend } from '../backend';
import { hourMs } from '../clock';
import { AgencyDb } from '../db/agencyDb';
import { prepared } from '../db/prepared';
import type { Rows } from '../db/tables';
import { write } from '../db/write';
import type { BatchedWriter } from './batchedWrite';
import { deleteTask, leaseMs, postponeTask } from './leases';
import type { Task, TaskContext } from './task';

const selectAgency = prepared((db, { agencyId }: { agencyId: string }) =>
  db.selectFrom('agencies').selectAll().where('id', '=', agencyId),
);

export function logTaskError({ log }: Backend, err: unknown): void {
  log.error({ err }, 'Background work failed');
}

async function createContext(
  backend: Backend,
  writeBatched: BatchedWriter,
  { agencyId, id, attempts }: Rows['tasks'],
): Promise<TaskContext> {
  const [agency] = await selectAgency(backend.database.root, { agencyId });
  if (!agency) {
    throw new Error(`Task ${id} has no agency: agencyId=${agencyId}`);
  }
  return {
    db: new AgencyDb(backend.database, agency),
    write: (work, memberId = null) =>
      write(backend, { agencyId, memberId }, work),
    writeBatched: (work, memberId) =>
      writeBatched({ agencyId, memberId }, work),
    services: backend,
    taskId: id,
    attempt: attempts,
  };
}

/** Runs `task` while renewing the lease on `row`, then deletes or postpones the row. Never rejects. */
export async function runClaimedTask(
  backend: Backend,
  writeBatched: BatchedWriter,
  task: Task<object>,
  row: Rows['tasks'],
): Promise<void> {
  const logError = (error: unknown): void => logTaskError(backend, error);
  const renewalTimer = setInterval(
    () => postponeTask(backend, row, leaseMs).catch(logError),
    leaseMs / 3,
  );
  const retry = await createContext(backend, writeBatched, row)
    .then(context => task.run(context, row.payload))
    .catch((error: unknown) => {
      logError(error);
      return { againInMs: Math.min(1_000 * 4 ** row.attempts, hourMs) };
    });
  clearInterval(renewalTimer);
  await (
    retry
      ? postponeTask(backend, row, retry.againInMs)
      : deleteTask(backend, row)
  ).catch(logError);
}
