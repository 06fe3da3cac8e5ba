import { setTimeout as delay } from 'node:timers/promises';
import { sql } from 'kysely';
import type { Unscoped } from '../database';

const PAGES_PER_STEP = 25n;
/** A request takes several event-loop turns. Without a pause, each turn would wait for one step. */
const STEP_PAUSE_MS = 4;

async function countChanges(db: Unscoped): Promise<number> {
  const { rows } = await sql<{
    count: number;
  }>`select total_changes() as count`.execute(db);
  return rows[0]?.count ?? 0;
}

/** Says whether there was anything to merge, which FTS5 reports as two or more changes. */
function mergePages(root: Unscoped, pages: bigint): Promise<boolean> {
  return root.transaction().execute(async trx => {
    const before = await countChanges(trx);
    await sql`insert into searchTokens (searchTokens, rank) values ('merge', ${pages})`.execute(
      trx,
    );
    return (await countChanges(trx)) - before >= 2;
  });
}

/**
 * A contentless FTS5 table retains a deleted row's tokens until its segments are merged.
 * Merges them in short transactions, so that other writes are not blocked.
 */
async function rewriteSearchIndex(root: Unscoped): Promise<void> {
  // A negative count starts a full merge, and a positive count continues it.
  let pages = -PAGES_PER_STEP;
  while (await mergePages(root, pages)) {
    pages = PAGES_PER_STEP;
    await delay(STEP_PAUSE_MS);
  }
}

/** The write-ahead log keeps old copies of pages, and so of removed rows, until it is emptied. */
async function emptyWriteAheadLog(root: Unscoped): Promise<void> {
  const checkpoint = sql<{ busy: number }>`pragma wal_checkpoint(truncate)`;
  const { rows } = await checkpoint.execute(root);
  if (rows[0]?.busy) {
    throw new Error('A reader kept the write-ahead log from being emptied.');
  }
}

export async function scrubStorage(root: Unscoped): Promise<void> {
  await rewriteSearchIndex(root);
  await emptyWriteAheadLog(root);
}
