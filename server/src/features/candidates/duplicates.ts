import { ApiError, displayPhone, getStoredPhoneKey } from '@deskhand/core';
import type { AgencyDb } from '../../db/agencyDb';
import type { Rows } from '../../db/tables';
import type { WriteTx } from '../../db/writeTx';
import { addressesOf, listHolders, type Reachable } from '../records/addresses';
import { restoreCutoff } from '../records/deletions';
import { getHeldRecord } from '../records/lookup';

type Match = { id: string; address: string };

/** A live candidate if there is one, otherwise one who can still be restored. */
async function findMatch(
  tx: WriteTx,
  addresses: string[],
  ownId: string | undefined,
): Promise<Match | undefined> {
  const restorableSince = restoreCutoff(tx.now);
  let deleted: Match | undefined;
  for (const holder of await listHolders(tx, addresses)) {
    const { recordType, recordId: id, address } = holder;
    const other =
      recordType === 'candidate' && id !== ownId
        ? await tx.find('candidates', id)
        : undefined;
    if (other?.deletedAt === null) {
      return { id, address };
    }
    if (other && other.deletedAt >= restorableSince) {
      deleted ??= { id, address };
    }
  }
  return deleted;
}

function describeClash(
  db: AgencyDb,
  person: Reachable,
  address: string,
): Record<string, string> {
  const typed = [person.phone, ...(person.otherPhones ?? [])].find(phone =>
    addressesOf(db, { phone }).includes(address),
  );
  return typed
    ? { phone: `${displayPhone(typed, db.agency.country)} is already in use.` }
    : { email: `${address} is already in use.` };
}

/** Only an address that the candidate did not have before can raise the warning. `fields` must have passed through `withStoredPhones`. */
export async function refuseDuplicate(
  tx: WriteTx,
  fields: Reachable & { id?: string },
  before?: Rows['candidates'],
): Promise<void> {
  const known = before ? addressesOf(tx, before, getStoredPhoneKey) : [];
  const added = addressesOf(tx, fields, getStoredPhoneKey).filter(
    address => !known.includes(address),
  );
  const match = await findMatch(tx, added, before?.id ?? fields.id);
  if (match) {
    throw new ApiError(409, {
      code: 'duplicate_candidate',
      message: 'Possible duplicate',
      existingId: match.id,
      fields: describeClash(tx, fields, match.address),
    });
  }
}

export async function getOverview(
  db: AgencyDb,
  candidateId: string,
): Promise<{ candidate: Rows['candidates']; jobCount: number }> {
  const candidate = await getHeldRecord(db, 'candidate', candidateId);
  const cards = await db.list('applications', { candidateId: candidate.id });
  return { candidate, jobCount: cards.filter(card => !card.deletedAt).length };
}
