import type { RecordType } from '@deskhand/core';
import type { AgencyDb } from '../../db/agencyDb';
import type { Rows } from '../../db/tables';
import { notFound, recordDeleted } from '../../errors';

export type RecordRow<Type extends RecordType = RecordType> = {
  candidate: Rows['candidates'];
  contact: Rows['contacts'];
  client: Rows['clients'];
  job: Rows['jobs'];
}[Type];

export function tableOf(type: RecordType): `${RecordType}s` {
  return `${type}s`;
}

/** Finds deleted records too. */
export function findRecord<Type extends RecordType>(
  db: AgencyDb,
  type: Type,
  id: string,
): Promise<RecordRow<Type> | undefined> {
  return db.find(tableOf(type), id) as Promise<RecordRow<Type> | undefined>;
}

export async function getRecord<Type extends RecordType>(
  db: AgencyDb,
  type: Type,
  id: string,
): Promise<RecordRow<Type>> {
  const record = await findRecord(db, type, id);
  if (!record) {
    throw notFound();
  }
  if (record.deletedAt) {
    throw recordDeleted(`This ${type} has been deleted.`);
  }
  return record;
}
