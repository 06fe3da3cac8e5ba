import type { Services } from '../backend';
import { timeAfter } from '../clock';
import type { AgencyDb } from '../db/agencyDb';
import type { Work } from '../db/write';
import type { WriteTx } from '../db/writeTx';

export type TaskContext = {
  db: AgencyDb;
  /** One transaction, on behalf of a member or of nobody. A task may make several. */
  write<Result>(work: Work<Result>, memberId?: string | null): Promise<Result>;
  /** Like `write`, but may share its transaction with other tasks' writes, and may run `work` twice. */
  writeBatched(work: Work<void>, memberId: string | null): Promise<void>;
  services: Services;
  /** A task may remove its own row in its last write, which saves the runner a commit. */
  taskId: string;
  /** 1 on the first run. */
  attempt: number;
};

/** Background work. A process can die at any point and the task run again, so it must be safe to repeat. */
export type Task<Payload extends object> = {
  kind: string;
  /** How many may run at once in one process. */
  slots: number;
  /** Returning a delay runs the task again after it. Throwing does too, with growing gaps. */
  run(
    context: TaskContext,
    payload: Payload,
  ): Promise<{ againInMs: number } | void>;
};

/** Stored with the write that causes it, so neither exists without the other. */
export async function scheduleTask<Payload extends object>(
  tx: WriteTx,
  task: Task<Payload>,
  payload: Payload,
  { id, delayMs = 0 }: { id?: string; delayMs?: number } = {},
): Promise<void> {
  await tx.insert('tasks', {
    id,
    kind: task.kind,
    payload,
    runAt: timeAfter(tx.now, delayMs),
    attempts: 0,
  });
}
