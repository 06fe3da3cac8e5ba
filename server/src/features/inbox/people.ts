import {
  describePerson,
  type LinkedPerson,
  type PersonType,
} from '@deskhand/core';
import type { AgencyDb } from '../../db/agencyDb';
import { listHolders } from '../records/addresses';
import { findRecord, type RecordRow } from '../records/lookup';

export type PersonRow = RecordRow<PersonType>;
export type PersonKey = Pick<LinkedPerson, 'recordType' | 'recordId'>;

/** Each person once, leaving out the deleted. */
export async function listPeople(
  db: AgencyDb,
  keys: PersonKey[],
): Promise<LinkedPerson[]> {
  const people: LinkedPerson[] = [];
  const types = new Map(keys.map(key => [key.recordId, key.recordType]));
  for (const [id, type] of types) {
    const person = await findRecord(db, type, id);
    if (person && !person.deletedAt) {
      people.push(describePerson(person));
    }
  }
  return people;
}

export async function listPeopleAt(
  db: AgencyDb,
  address: string,
): Promise<LinkedPerson[]> {
  return listPeople(db, await listHolders(db, [address]));
}

/** The one candidate and the one contact with this address. Where two share it, a guess could misfile private mail. */
export async function listSoleHolders(
  db: AgencyDb,
  address: string,
): Promise<LinkedPerson[]> {
  const people = await listPeopleAt(db, address);
  return ['candidate', 'contact'].flatMap(type => {
    const holders = people.filter(person => person.recordType === type);
    return holders.length === 1 ? holders : [];
  });
}
