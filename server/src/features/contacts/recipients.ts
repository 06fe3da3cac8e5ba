import { fullName } from '@deskhand/core';
import type { AgencyDb } from '../../db/agencyDb';
import type { Rows } from '../../db/tables';
import { invalid } from '../../errors';
import { getRecord } from '../records/lookup';

/** Returns the addresses of `contactIds`. Throws for a contact of another client, since applications are confidential. */
export async function getClientAddresses(
  db: AgencyDb,
  job: Rows['jobs'],
  contactIds: string[],
): Promise<string[]> {
  const addresses: string[] = [];
  for (const id of contactIds) {
    const contact = await getRecord(db, 'contact', id);
    const name = fullName(contact);
    if (contact.clientId !== job.clientId) {
      throw invalid('contactIds', `${name} isn't at ${job.clientName}`);
    }
    if (!contact.email) {
      throw invalid('contactIds', `${name} has no email address`);
    }
    addresses.push(contact.email);
  }
  return addresses;
}
