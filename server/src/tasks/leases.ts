import type { Backend } from '../backend';
import { timeAfter } from '../clock';
import { decodeRow } from '../db/encoding';
import { prepared } from '../db/prepared';
import type { Rows } from '../db/tables';

type TaskRow = Rows['tasks'];

export const leaseMs = 30_000;

/** Matching on `attempts` means that only the holder of the latest lease changes the row. */
function getLeaseKey({ agencyId, id, attempts }: TaskRow): Partial<TaskRow> {
  return { agencyId, id, attempts };
}

const deleteLeasedRow = prepared((db, task: TaskRow) =>
  db.deleteFrom('tasks').where(eb => eb.and(getLeaseKey(task))),
);

/** Returns a function that lists which of `kinds` have a due task, in one query with one index lookup a kind. */
export function prepareDueKindsQuery(
  kinds: string[],
): (backend: Backend) => Promise<string[]> {
  const selectDueFlags = prepared((db, { now }: { now: string }) =>
    db.selectNoFrom(eb =>
      kinds.map(kind =>
        eb
          .exists(
            eb
              .selectFrom('tasks')
              .select('kind')
              .where('kind', '=', kind)
              .where('runAt', '<=', now),
          )
          .as(kind),
      ),
    ),
  );
  return async ({ database, clock }) => {
    const now = clock.now().toISOString();
    const [isDueByKind] = await selectDueFlags(database.root, { now });
    return kinds.filter(kind => isDueByKind?.[kind]);
  };
}

/** Leases up to `limit` due tasks in one commit. If this process dies, they become due again after `leaseMs`. */
export async function claimDueTasks(
  { database, clock }: Backend,
  kind: string,
  limit: number,
): Promise<TaskRow[]> {
  const now = clock.now().toISOString();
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

export async function postponeTask(
  { database, clock }: Backend,
  task: TaskRow,
  delayMs: number,
): Promise<void> {
  await database.root
    .updateTable('tasks')
    .set({ runAt: timeAfter(clock.now(), delayMs) })
    .where(eb => eb.and(getLeaseKey(task)))
    .execute();
}

export async function deleteTask(
  { database }: Backend,
  task: TaskRow,
): Promise<void> {
  await deleteLeasedRow(database.root, task);
}
