import type { AgencyDb } from '../../db/agencyDb';
import type { Rows } from '../../db/tables';
import { conflict } from '../../errors';
import { addressesOf, listHolders } from '../records/addresses';

/** Only an address that the candidate did not have before can raise the warning. */
export async function refuseDuplicate(
  db: AgencyDb,
  candidate: Rows['candidates'],
  before: Rows['candidates'] | undefined,
): Promise<void> {
  const known = before ? addressesOf(db, before) : [];
  const added = addressesOf(db, candidate).filter(
    address => !known.includes(address),
  );
  const other = (await listHolders(db, added)).find(
    holder =>
      holder.recordType === 'candidate' && holder.recordId !== candidate.id,
  );
  if (other) {
    throw conflict('duplicate_candidate', 'Possible duplicate', other.recordId);
  }
}
