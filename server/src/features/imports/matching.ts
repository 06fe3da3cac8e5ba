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

/** Equal for "Hart & Sons Ltd." and "hart and sons". */
export function companyKey(name: string): string {
  const words = fold(name)
    .replace(/&/g, ' and ')
    .replace(/[.']/g, '')
    .match(/[\p{L}\p{M}\p{N}+#]+/gu);
  return (
    words
      ?.join(' ')
      .replace(/ (ltd|limited|inc|llc|llp|plc|corp|gmbh|bv|sa|srl)$/, '') ??
    name
  );
}

/** The ids of the agency's clients, by `companyKey`. */
export async function readClientIds(
  db: AgencyDb,
): Promise<Map<string, string>> {
  const clients = await db
    .selectFrom('clients')
    .select(['id', 'name'])
    .where('deletedAt', 'is', null)
    .execute();
  return new Map(clients.map(({ id, name }) => [companyKey(name), id]));
}
