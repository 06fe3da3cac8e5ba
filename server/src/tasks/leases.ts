import type { Backend } from '../backend';
import { timeAfter } from '../clock';
import { decodeRow } from '../db/encoding';
import { prepared } from '../db/prepared';
import type { Rows } from '../db/tables';

type TaskRow = Rows['tasks'];

export const leaseMs = 30_000;

const listDueTaskIds = prepared(
  (db, { kind, now }: { kind: string; now: string }) =>
    db
      .selectFrom('tasks')
      .select('id')
      .where('kind', '=', kind)
      .where('runAt', '<=', now)
      .limit(1),
);

/** Matching on `attempts` means that only the holder of the latest lease changes the row. */
const heldAs = ({ agencyId, id, attempts }: TaskRow): Partial<TaskRow> => ({
  agencyId,
  id,
  attempts,
});

/** Leases up to `limit` due tasks in one commit. If this process dies, they become due again after `leaseMs`. */
export async function claimDueTasks(
  { database, clock }: Backend,
  kind: string,
  limit: number,
): Promise<TaskRow[]> {
  const now = clock.now().toISOString();
  // Most polls find nothing, and this read is cheaper than an empty update.
  if ((await listDueTaskIds(database.root, { kind, now })).length === 0) {
    return [];
  }
  const claimedRows = await database.root
    .with(
      cte => cte('dueTasks').materialized(),
      db =>
        db
          .selectFrom('tasks')
          .select(['agencyId', 'id'])
          .where('kind', '=', kind)
          .where('runAt', '<=', now)
          .orderBy('runAt')
          .limit(limit)
          .modifyEnd(database.engine.skipLockedClause),
    )
    .updateTable('tasks')
    .set(eb => ({
      attempts: eb('attempts', '+', 1),
      runAt: timeAfter(now, leaseMs),
    }))
    .where(eb =>
      eb(
        eb.refTuple('agencyId', 'id'),
        'in',
        eb
          .selectFrom('dueTasks')
          .select(['dueTasks.agencyId', 'dueTasks.id'])
          .$asTuple('agencyId', 'id'),
      ),
    )
    .returningAll()
    .execute();
  return claimedRows.map(row => decodeRow('tasks', row));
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
