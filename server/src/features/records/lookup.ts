import { recordName, type RecordType } from '@deskhand/core';
import type { AgencyDb } from '../../db/agencyDb';
import type { Rows, TableName } from '../../db/tables';
import { conflict, notFound, recordDeleted } from '../../errors';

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

/** The row with this id, or the one that a merge put in its place. */
export async function findSurviving<Name extends TableName>(
  db: AgencyDb,
  table: Name,
  id: string,
): Promise<Rows[Name] | undefined> {
  const row = await db.find(table, id);
  const redirect = row ? undefined : await db.find('redirects', id);
  return redirect ? findSurviving(db, table, redirect.targetId) : row;
}

/** As `getRecord`, but a record in Recently deleted will do. */
export async function getHeldRecord<Type extends RecordType>(
  db: AgencyDb,
  type: Type,
  id: string,
): Promise<RecordRow<Type>> {
  const record = await findSurviving(db, tableOf(type), id);
  if (!record) {
    throw notFound();
  }
  return record as RecordRow<Type>;
}

/** The record that a request names. After a merge that is the survivor, so go on with the answer's id. */
export async function getRecord<Type extends RecordType>(
  db: AgencyDb,
  type: Type,
  id: string,
): Promise<RecordRow<Type>> {
  const record = await getHeldRecord(db, type, id);
  if (record.deletedAt) {
    throw recordDeleted(`This ${type} has been deleted.`);
  }
  return record;
}

/** Whoever wanted a duplicate gone did not mean the record that it has since become part of. */
export function refuseIfMerged(found: RecordRow, namedId: string): void {
  if (found.id !== namedId) {
    throw conflict(
      'record_merged',
      `This record has been merged into ${recordName(found)}, who was kept.`,
    );
  }
}
