import { timeAfter, type Clock } from '../clock';
import { notFound } from '../errors';
import type { Database, Unscoped } from './database';
import { prepared } from './prepared';
import { announce, taskSignal } from './signals';
import { tables } from './tables';
import type { ChangeRow } from './tables/journal';
import { WriteTx } from './writeTx';

export type Actor = {
  agencyId: string;
  memberId: string | null;
  /** How long ago the user made the change, and which outbox sent it. */
  editAgeMs?: number;
  editSource?: string;
};

export type Work<Result> = (tx: WriteTx) => Promise<Result>;
export type Writer = <Result>(work: Work<Result>) => Promise<Result>;

const takeNextVersion = prepared((db, { agencyId }: { agencyId: string }) =>
  db
    .updateTable('agencies')
    .set(eb => ({ version: eb('version', '+', 1) }))
    .where('id', '=', agencyId)
    .returningAll(),
);

const insertChange = prepared(
  (db, { agencyId, version, touched, size }: ChangeRow) =>
    db.insertInto('changes').values({ agencyId, version, touched, size }),
);

/** Adds the write to the change feed, if it touched anything that phones keep. */
async function publish(trx: Unscoped, tx: WriteTx): Promise<boolean> {
  const touched: [string, Set<string>][] = [...tx.touched].filter(
    ([table]) => tables[table].entity,
  );
  if (tx.agencyChanged) {
    touched.push(['agencies', new Set([tx.agency.id])]);
  }
  if (touched.length > 0) {
    await insertChange(trx, {
      agencyId: tx.agency.id,
      version: tx.agency.version,
      touched: JSON.stringify(touched.map(([table, ids]) => [table, [...ids]])),
      size: touched.reduce((sum, [, ids]) => sum + ids.size, 0),
    });
  }
  return touched.length > 0;
}

/**
 * Runs `work` in one durable transaction. It may use only `tx`, and nothing slow: SQLite has one
 * connection, so any other handle would wait for it forever.
 * `beforehand` is for founding or joining an agency, which also changes rows outside it.
 */
export async function write<Result>(
  { database, clock }: { database: Database; clock: Clock },
  actor: Actor,
  work: Work<Result>,
  beforehand?: (trx: Unscoped) => Promise<void>,
): Promise<Result> {
  const done = await database.root.transaction().execute(async trx => {
    await beforehand?.(trx);
    // Lock first, so that an agency's writes run one at a time and commit in version order.
    const [agency] = await takeNextVersion(trx, actor);
    if (!agency) {
      throw notFound();
    }
    const now = clock.now();
    const tx = new WriteTx(database, agency, trx, {
      memberId: actor.memberId,
      now: now.toISOString(),
      edit: {
        at: timeAfter(now, -(actor.editAgeMs ?? 0)),
        source: actor.editSource ?? null,
      },
    });
    const result = await work(tx);
    return {
      result,
      published: await publish(trx, tx),
      scheduled: tx.touched.has('tasks'),
    };
  });
  if (done.published) {
    announce(database, actor.agencyId);
  }
  if (done.scheduled) {
    announce(database, taskSignal);
  }
  return done.result;
}
