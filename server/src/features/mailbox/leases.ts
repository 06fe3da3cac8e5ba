import type { Backend } from '../../backend';
import { timeAfter } from '../../clock';
import type { MailboxRow } from '../../db/tables/mailbox';

export const leaseDurationMs = 30_000;

export const noLease: Pick<MailboxRow, 'leaseOwnerId' | 'leaseExpiresAt'> = {
  leaseOwnerId: null,
  leaseExpiresAt: '',
};

/** Renews the leases of `ownerId` and acquires expired ones. Returns each leased mailbox's revision by agency ID. */
export async function acquireLeases(
  { database: { root }, clock }: Backend,
  ownerId: string,
): Promise<Map<string, number>> {
  const now = clock.now().toISOString();
  const availableRows = await root
    .selectFrom('mailboxes')
    .select(['agencyId', 'revision', 'leaseExpiresAt'])
    .where(eb =>
      eb('leaseOwnerId', '=', ownerId).or('leaseExpiresAt', '<=', now),
    )
    .execute();
  const revisions = new Map<string, number>();
  for (const row of availableRows) {
    // Compare-and-swap: if two processes read the same row, only the first update matches.
    const { numUpdatedRows } = await root
      .updateTable('mailboxes')
      .set({
        leaseOwnerId: ownerId,
        leaseExpiresAt: timeAfter(now, leaseDurationMs),
      })
      .where(eb => eb.and(row))
      .executeTakeFirstOrThrow();
    if (numUpdatedRows > 0) {
      revisions.set(row.agencyId, row.revision);
    }
  }
  return revisions;
}

export async function releaseLeases(
  { database }: Backend,
  ownerId: string,
): Promise<void> {
  await database.root
    .updateTable('mailboxes')
    .set(noLease)
    .where('leaseOwnerId', '=', ownerId)
    .execute();
}
