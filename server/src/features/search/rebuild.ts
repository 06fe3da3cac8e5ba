import { systemClock } from '../../clock';
import type { Database } from '../../db/database';
import { listDocumentsAfter } from '../../db/search/indexWriter';
import { write } from '../../db/write';
import type { WriteTx } from '../../db/writeTx';
import { findRecord } from '../records/lookup';
import { indexRecord } from '../records/searchIndex';

const batchSize = 500;

async function indexBatch(tx: WriteTx, afterDocId: number): Promise<number[]> {
  const documents = await listDocumentsAfter(tx, afterDocId, batchSize);
  for (const { type, id } of documents) {
    const row = await findRecord(tx, type, id);
    if (row) {
      await indexRecord(tx, type, row);
    }
  }
  return documents.map(({ docId }) => docId);
}

/** Fills the full-text index for every record in `searchDocs`, which is all that a restored database lacks. */
export async function rebuildSearchIndex(
  database: Database,
  onIndexed: (count: number) => void = () => {},
): Promise<void> {
  const agencies = await database.root
    .selectFrom('agencies')
    .select('id')
    .execute();
  for (const { id: agencyId } of agencies) {
    let docIds = [0];
    while (docIds.length > 0) {
      const last = Math.max(...docIds);
      docIds = await write(
        { database, clock: systemClock },
        { agencyId, memberId: null },
        tx => indexBatch(tx, last),
      );
      onIndexed(docIds.length);
    }
  }
}
