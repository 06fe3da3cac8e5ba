import type { Backend } from '../backend';
import type { AgencyRow } from '../db/tables/accounts';

export type Recipient = AgencyRow | 'postmaster';

/** Whose address this is, in any letter case and with any "+tag". */
export async function findRecipient(
  { database, settings }: Backend,
  address: string,
): Promise<Recipient | undefined> {
  const [, name = '', domain = settings.inboundDomain] =
    /^([^@+]+)(?:\+[^@]*)?(?:@(.+))?$/.exec(address.toLowerCase()) ?? [];
  if (domain !== settings.inboundDomain) {
    return undefined;
  }
  if (name === 'postmaster') {
    return name;
  }
  return database.root
    .selectFrom('agencies')
    .selectAll()
    .where('inboundName', '=', name)
    .executeTakeFirst();
}
