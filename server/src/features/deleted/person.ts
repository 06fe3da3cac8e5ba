import type { PersonType } from '@deskhand/core';
import type { AgencyDb } from '../../db/agencyDb';
import { notFound } from '../../errors';
import { findRecord, type RecordRow } from '../records/lookup';

/** A person keeps their rights while their record is in Recently deleted. */
export async function getHeldPerson(
  db: AgencyDb,
  type: PersonType,
  id: string,
): Promise<RecordRow<PersonType>> {
  const person = await findRecord(db, type, id);
  if (!person) {
    throw notFound();
  }
  return person;
}
