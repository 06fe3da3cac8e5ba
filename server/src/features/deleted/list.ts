import {
  recordName,
  type Deletion,
  type Page,
  type PageQuery,
} from '@deskhand/core';
import type { AgencyDb } from '../../db/agencyDb';
import { readPage } from '../../db/paging';
import { daysLeftToRestore, restoreCutoff } from '../records/deletions';
import { findRecord, type RecordRow } from '../records/lookup';

async function findDeletedClientName(
  db: AgencyDb,
  record: RecordRow,
): Promise<string | null> {
  const client =
    'clientId' in record && (await db.find('clients', record.clientId));
  return client && client.deletedAt ? client.name : null;
}

export async function listDeleted(
  db: AgencyDb,
  now: Date,
  query: PageQuery,
): Promise<Page<Deletion>> {
  const cutoff = restoreCutoff(now);
  const restorable = db
    .selectFrom('deletions')
    .selectAll()
    .where('deletedAt', '>', cutoff);
  const page = await readPage(restorable, 'deletedAt', 'desc', query);
  const items: Deletion[] = [];
  for (const deletion of page.items) {
    const record = await findRecord(db, deletion.recordType, deletion.recordId);
    if (record) {
      items.push({
        ...deletion,
        name: recordName(record),
        daysLeft: daysLeftToRestore(deletion.deletedAt, now),
        deletedClientName: await findDeletedClientName(db, record),
      });
    }
  }
  return { ...page, items };
}
