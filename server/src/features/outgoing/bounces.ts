import type { AgencyDb } from '../../db/agencyDb';
import type { Rows } from '../../db/tables';

export async function findBounce(
  db: AgencyDb,
  address: string,
): Promise<Rows['bounces'] | undefined> {
  const [bounce] = await db.list('bounces', { address: address.toLowerCase() });
  return bounce;
}
