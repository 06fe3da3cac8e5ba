import { getCompanyKey } from '@deskhand/core';
import type { AgencyDb } from '../../db/agencyDb';
import type { Rows } from '../../db/tables';
import { fold, wordsOf } from '../../resumes/text';
import { listHolders } from '../records/addresses';

type Named = { firstName?: string; lastName?: string };

/** Families and offices share a phone, so a number alone does not make two names one person. */
export function isSamePerson(
  address: string,
  one: Named,
  other: Named,
): boolean {
  const [a = ''] = wordsOf(one.firstName ?? '');
  const [b = ''] = wordsOf(other.firstName ?? '');
  const shareSurname = fold(one.lastName ?? '') === fold(other.lastName ?? '');
  return (
    address.includes('@') ||
    (shareSurname && (a.startsWith(b) || b.startsWith(a)))
  );
}

export async function findSamePerson(
  db: AgencyDb,
  table: 'candidates' | 'contacts',
  { addresses, fields }: { addresses: string[]; fields: Named },
): Promise<Rows[typeof table] | undefined> {
  for (const { address, recordId } of await listHolders(db, addresses)) {
    const known = await db.find(table, recordId);
    if (known && !known.deletedAt && isSamePerson(address, known, fields)) {
      return known;
    }
  }
  return undefined;
}

/** The ids of the agency's clients, by `getCompanyKey`. */
export async function readClientIds(
  db: AgencyDb,
): Promise<Map<string, string>> {
  const clients = await db
    .selectFrom('clients')
    .select(['id', 'name'])
    .where('deletedAt', 'is', null)
    .execute();
  return new Map(clients.map(({ id, name }) => [getCompanyKey(name), id]));
}
