import { setImmediate } from 'node:timers/promises';
import type { Writer } from '../write';
import type { WriteTx } from '../writeTx';
import { readValue, run } from './statement';

const PAGES_PER_STEP = 100n;

/** Says whether there was anything to merge, which FTS5 reports as two or more changes. */
async function mergePages(tx: WriteTx, pages: bigint): Promise<boolean> {
  const countChanges = (): Promise<number> =>
    readValue(tx, 'select total_changes()', []);
  const before = await countChanges();
  await run(
    tx,
    "insert into searchTokens (searchTokens, rank) values ('merge', ?)",
    [pages],
  );
  return (await countChanges()) - before >= 2;
}

/**
 * A removed record's words stay in the database file until the index is
 * rewritten. This rewrites it in short writes, so that others can go between.
 */
export async function eraseRemovedWords(write: Writer): Promise<void> {
  // A negative count starts a merge of the whole index, and a positive one carries it on.
  let pages = -PAGES_PER_STEP;
  while (await write(tx => mergePages(tx, pages))) {
    pages = PAGES_PER_STEP;
    await setImmediate();
  }
}
