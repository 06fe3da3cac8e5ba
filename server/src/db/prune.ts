import { dayMs, timeAfter } from '../clock';
import { internals } from './internals';
import type { WriteTx } from './writeTx';

/** A phone further behind than this many changed rows starts afresh instead of catching up. */
export const maxBacklog = 5_000;
const receiptLifeMs = 30 * dayMs;

/** Drops the receipts and change-feed rows that no phone can still ask for. */
export async function pruneJournal(tx: WriteTx): Promise<void> {
  const { executor } = tx[internals];
  await executor
    .deleteFrom('receipts')
    .where('agencyId', '=', tx.agency.id)
    .where('createdAt', '<', timeAfter(tx.now, -receiptLifeMs))
    .execute();
  await executor
    .deleteFrom('changes')
    .where('agencyId', '=', tx.agency.id)
    .where('version', '<', tx.agency.version - 2 * maxBacklog)
    .execute();
}
