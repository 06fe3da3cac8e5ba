import type { AgencyDb } from '../../db/agencyDb';
import { getRecord } from './lookup';

/** Contacts and jobs carry their client's name, so lists and search need no second record. */
export async function deriveClientName(
  db: AgencyDb,
  { clientId }: { clientId?: string },
): Promise<{ clientName?: string }> {
  return clientId
    ? { clientName: (await getRecord(db, 'client', clientId)).name }
    : {};
}
