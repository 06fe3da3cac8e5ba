import { setImmediate } from 'node:timers/promises';
import { sql } from 'kysely';
import type { Unscoped } from '../database';

const PAGES_PER_STEP = 100n;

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
 * A removed record's words stay in the database file until the index is
 * rewritten. This rewrites it in short writes, so that others can go between.
 */
async function eraseRemovedWords(root: Unscoped): Promise<void> {
  // A negative count starts a merge of the whole index, and a positive one carries it on.
  let pages = -PAGES_PER_STEP;
  while (await mergePages(root, pages)) {
    pages = PAGES_PER_STEP;
    await setImmediate();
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

export async function eraseRemains(root: Unscoped): Promise<void> {
  await eraseRemovedWords(root);
  await emptyWriteAheadLog(root);
}
