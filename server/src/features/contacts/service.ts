import {
  blankContact,
  type BodyOf,
  type Page,
  type PageQuery,
} from '@deskhand/core';
import type { AgencyDb } from '../../db/agencyDb';
import { readPage } from '../../db/paging';
import type { Rows } from '../../db/tables';
import type { WriteTx } from '../../db/writeTx';
import { linkSourceEmail } from '../inbox/linking';
import { withStoredPhones } from '../records/addresses';
import { getRecord } from '../records/lookup';
import type { Edited } from '../records/recordRepository';
import { contacts } from './repository';

export async function listClientContacts(
  db: AgencyDb,
  clientId: string,
  page: PageQuery,
): Promise<Page<Rows['contacts']>> {
  await getRecord(db, 'client', clientId);
  const present = db
    .selectFrom('contacts')
    .selectAll()
    .where('clientId', '=', clientId)
    .where('deletedAt', 'is', null);
  return readPage(present, 'firstName', 'asc', page);
}

export async function createContact(
  tx: WriteTx,
  { sourceEmailId, ...fields }: BodyOf<'createContact'>,
): Promise<Rows['contacts']> {
  const contact = await contacts.create(tx, {
    ...blankContact,
    ...withStoredPhones(tx, fields),
  });
  await linkSourceEmail(tx, sourceEmailId, 'contact', contact.id);
  return contact;
}

export async function updateContact(
  tx: WriteTx,
  id: string,
  patch: BodyOf<'updateContact'>,
): Promise<Edited<'contact'>> {
  const before = await getRecord(tx, 'contact', id);
  return contacts.edit(tx, before, withStoredPhones(tx, patch));
}
