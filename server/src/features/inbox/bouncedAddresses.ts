import type { AgencyDb } from '../../db/agencyDb';
import type { Rows } from '../../db/tables';
import type { WriteTx } from '../../db/writeTx';
import { notFound } from '../../errors';

export async function findBounce(
  db: AgencyDb,
  address: string,
): Promise<Rows['bounces'] | undefined> {
  const [bounce] = await db.list('bounces', { address: address.toLowerCase() });
  return bounce;
}

export async function clearBounce(
  tx: WriteTx,
  id: string,
): Promise<Record<string, never>> {
  if (!(await tx.find('bounces', id))) {
    throw notFound('This address is no longer flagged.');
  }
  await tx.remove('bounces', id);
  return {};
}

export async function unflagAddresses(
  tx: WriteTx,
  addresses: string[],
): Promise<void> {
  for (const address of addresses) {
    for (const { id } of await tx.list('bounces', { address })) {
      await tx.remove('bounces', id);
    }
  }
}

export async function flagAddress(
  tx: WriteTx,
  address: string,
  reason: string,
): Promise<void> {
  await unflagAddresses(tx, [address]);
  await tx.insert('bounces', { address, reason });
}
