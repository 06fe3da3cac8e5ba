import assert from 'node:assert/strict';
import type { Inspector } from './inspector';
import type { EffectCounts, Operation } from './operations';
import type { Workload, Writer } from './workload';

function assertEffectCounts(
  actual: EffectCounts,
  expectedCount: number,
  label: string,
): void {
  assert(
    Object.values(actual).every(count => count === expectedCount),
    `${label}: expected every effect count to be ${expectedCount}, got ${JSON.stringify(actual)}`,
  );
}

/** Asserts that each of `operations` was committed exactly once. */
export async function verifyDurability(
  inspector: Inspector,
  operations: Operation[],
): Promise<void> {
  for (const operation of operations) {
    const counts = await operation.countPermanentEffects(inspector);
    assertEffectCounts(counts, 1, `Acknowledged ${operation.kind}`);
  }
}

/** Asserts that `operation` has all of its effects or none. Returns whether it committed. */
async function verifyAtomicity(
  inspector: Inspector,
  operation: Operation,
): Promise<boolean> {
  const counts = {
    ...(await operation.countPermanentEffects(inspector)),
    ...(await operation.countMutableEffects?.(inspector)),
  };
  const isCommitted = Object.values(counts).some(count => count > 0);
  assertEffectCounts(counts, isCommitted ? 1 : 0, `Pending ${operation.kind}`);
  return isCommitted;
}

/** Returns whether the writer has a pending operation that committed. */
async function verifyWriter(
  inspector: Inspector,
  writer: Writer,
): Promise<boolean> {
  const { acknowledged, pending } = writer;
  await verifyDurability(inspector, acknowledged.slice(writer.verifiedCount));
  writer.verifiedCount = acknowledged.length;

  if (pending && (await verifyAtomicity(inspector, pending))) {
    return true;
  }
  const latest = acknowledged.at(-1);
  if (latest?.countMutableEffects) {
    const counts = await latest.countMutableEffects(inspector);
    assertEffectCounts(counts, 1, `Latest acknowledged ${latest.kind}`);
  }
  return false;
}

async function verifySearchIndex({ db, user }: Inspector): Promise<void> {
  const { total } = await user.call('search', {
    query: { type: 'candidates' },
  });
  const rowCount = (await db.list('candidates')).length;
  assert.equal(
    total,
    rowCount,
    `Search total ${total} differs from candidate row count ${rowCount}`,
  );
}

async function verifyStageCounts({ db }: Inspector): Promise<void> {
  const [job] = await db.list('jobs');
  for (const { id } of await db.list('stages')) {
    const storedCount = job?.stageCounts[id] ?? 0;
    const rowCount = (await db.list('applications', { stageId: id })).length;
    assert.equal(
      storedCount,
      rowCount,
      `stageCounts[${id}] is ${storedCount}, expected ${rowCount}`,
    );
  }
}

async function verifyTriggerEmails(
  { db }: Inspector,
  triggerStageId: string,
): Promise<void> {
  const moves = await db.list('activities', { kind: 'stage_moved' });
  const moveCount = moves.filter(
    ({ detail }) => detail.stageId === triggerStageId,
  ).length;
  const emailCount = (await db.list('emails', { direction: 'out' })).length;
  assert.equal(
    emailCount,
    moveCount,
    `${moveCount} moves to the trigger stage queued ${emailCount} emails`,
  );
}

/** Asserts every invariant. Returns the number of pending operations that committed. */
export async function verifyWorkload(
  inspector: Inspector,
  { writers, triggerStageId }: Workload,
): Promise<number> {
  let committedPendingCount = 0;
  for (const writer of writers) {
    if (await verifyWriter(inspector, writer)) {
      committedPendingCount += 1;
    }
  }
  await verifySearchIndex(inspector);
  await verifyStageCounts(inspector);
  await verifyTriggerEmails(inspector, triggerStageId);
  return committedPendingCount;
}
