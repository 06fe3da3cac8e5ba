import {
  distinct,
  phoneKey,
  storedPhone,
  getStoredPhoneKey,
} from '@deskhand/core';
import { v7 as uuidv7 } from 'uuid';
import type { AgencyDb } from '../../db/agencyDb';
import type { Rows } from '../../db/tables';
import type { WriteTx } from '../../db/writeTx';

type AddressRow = Rows['addresses'];

export type Reachable = {
  email?: string | null;
  phone?: string | null;
  otherEmails?: string[];
  otherPhones?: string[];
};

/** The same fields, with their phone numbers in international form. */
export function withStoredPhones<Fields extends Reachable>(
  { agency }: AgencyDb,
  fields: Fields,
): Fields {
  const store = (phone: string): string => storedPhone(phone, agency.country);
  return {
    ...fields,
    ...(fields.phone && { phone: store(fields.phone) }),
    ...(fields.otherPhones && {
      otherPhones: distinct(fields.otherPhones.map(store)),
    }),
  };
}

/** A person's emails, then their phones, in the form that look-ups compare. */
export function addressesOf(
  { agency }: AgencyDb,
  person: Reachable,
  getPhoneKey = phoneKey,
): string[] {
  const emails = [person.email ?? '', ...(person.otherEmails ?? [])];
  const phones = distinct([person.phone ?? '', ...(person.otherPhones ?? [])]);
  return distinct([
    ...emails.map(email => email.toLowerCase()),
    ...phones.map(phone => getPhoneKey(phone, agency.country) ?? ''),
  ]);
}

export async function saveAddresses(
  tx: WriteTx,
  recordType: AddressRow['recordType'],
  person: Reachable & { id: string },
): Promise<void> {
  const missing = new Set(addressesOf(tx, person, getStoredPhoneKey));
  for (const row of await tx.list('addresses', {
    recordId: person.id,
    recordType,
  })) {
    if (!missing.delete(row.address)) {
      await tx.remove('addresses', row.id);
    }
  }
  for (const address of missing) {
    await tx.insert('addresses', {
      id: uuidv7(),
      recordType,
      recordId: person.id,
      address,
    });
  }
}

/** Who has any of these addresses, deleted people included, in the order of the addresses. */
export async function listHolders(
  db: AgencyDb,
  addresses: string[],
): Promise<AddressRow[]> {
  const holders: AddressRow[] = [];
  for (const address of addresses) {
    holders.push(...(await db.list('addresses', { address })));
  }
  return holders;
}
