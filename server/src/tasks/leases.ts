import type { Backend } from '../backend';
import { timeAfter } from '../clock';
import { decodeRow } from '../db/encoding';
import { prepared } from '../db/prepared';
import type { Rows } from '../db/tables';

type TaskRow = Rows['tasks'];

export const leaseMs = 30_000;

const listDue = prepared(
  (db, { kind, now, limit }: { kind: string; now: string; limit: number }) =>
    db
      .selectFrom('tasks')
      .selectAll()
      .where('kind', '=', kind)
      .where('runAt', '<=', now)
      .orderBy('runAt')
      .limit(limit),
);

/** Matching on `attempts` means that only the holder of the latest lease changes the row. */
const heldAs = ({ agencyId, id, attempts }: TaskRow): Partial<TaskRow> => ({
  agencyId,
  id,
  attempts,
});

/** Takes due tasks by pushing their time forward: if this process dies, they simply come due again. */
export async function claimDue(
  { database, clock }: Backend,
  kind: string,
  limit: number,
): Promise<TaskRow[]> {
  const now = clock.now().toISOString();
  const claimed: TaskRow[] = [];
  for (const due of await listDue(database.root, { kind, now, limit })) {
    const task = await database.root
      .updateTable('tasks')
      .set({ attempts: due.attempts + 1, runAt: timeAfter(now, leaseMs) })
      .where(eb => eb.and(heldAs(due)))
      .where('runAt', '<=', now)
      .returningAll()
      .executeTakeFirst();
    if (task) {
      claimed.push(decodeRow('tasks', task));
    }
  }
  return claimed;
}

export async function postpone(
  { database, clock }: Backend,
  task: TaskRow,
  delayMs: number,
): Promise<void> {
  await database.root
    .updateTable('tasks')
    .set({ runAt: timeAfter(clock.now(), delayMs) })
    .where(eb => eb.and(heldAs(task)))
    .execute();
}

export async function finish(
  { database }: Backend,
  task: TaskRow,
): Promise<void> {
  await database.root
    .deleteFrom('tasks')
    .where(eb => eb.and(heldAs(task)))
    .execute();
}
