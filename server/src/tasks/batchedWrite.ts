import { setImmediate, setTimeout as sleep } from 'node:timers/promises';
import type { Backend } from '../backend';
import { write, type Actor, type Work } from '../db/write';

export type BatchedWriter = (actor: Actor, work: Work<void>) => Promise<void>;

type Batch = { works: Work<void>[]; commit: Promise<void> };

/** About the duration of one commit, which a write would otherwise spend queued behind another. */
const batchWindowMs = 4;
/** After a gap this long, a write is probably alone and does not wait for others. */
const idleGapMs = 50;

/** Group commit: the writes that one actor starts within `batchWindowMs` share a transaction. */
export function createBatchedWriter(backend: Backend): BatchedWriter {
  const openBatches = new Map<string, Batch>();
  let lastOpenedAt = -Infinity;

  function waitForMoreWrites(): Promise<void> {
    const gapMs = performance.now() - lastOpenedAt;
    lastOpenedAt = performance.now();
    return gapMs > idleGapMs ? setImmediate() : sleep(batchWindowMs);
  }

  function openBatch(key: string, actor: Actor): Batch {
    const works: Work<void>[] = [];
    const commit = waitForMoreWrites().then(() => {
      openBatches.delete(key);
      return write(backend, actor, async tx => {
        for (const work of works) {
          await work(tx);
        }
      });
    });
    const batch = { works, commit };
    openBatches.set(key, batch);
    return batch;
  }

  return (actor, work) => {
    const key = `${actor.agencyId} ${actor.memberId}`;
    const batch = openBatches.get(key) ?? openBatch(key, actor);
    batch.works.push(work);
    // A failure rolls back the whole batch, so each write then runs alone.
    return batch.commit.catch(() => write(backend, actor, work));
  };
}
