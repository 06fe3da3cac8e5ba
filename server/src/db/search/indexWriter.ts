import type { RecordType, SearchDocument } from '@deskhand/core';
import { engineOf, readValue, run } from '../statement';
import type { WriteTx } from '../writeTx';
import { docIdRange } from './docIds';
import { indexTokens } from './tokens';

export type RecordKey = { type: RecordType; id: string };

const IS_RECORD = '"agencyNumber" = ? and "recordId" = ? and type = ?';

const keyValues = (tx: WriteTx, { type, id }: RecordKey): unknown[] => [
  tx.agency.number,
  id,
  type,
];

async function addDocument(tx: WriteTx, key: RecordKey): Promise<number> {
  const { first, last } = docIdRange(tx.agency.number, key.type);
  const docId = await readValue<number>(
    tx,
    'select coalesce(max("docId") + 1, ?) from "searchDocs" where "docId" between ? and ?',
    [first, first, last],
  );
  // With `returning`, SQLite opens a savepoint, at which FTS5 writes out a segment for each record.
  await run(
    tx,
    'insert into "searchDocs" ("docId", "agencyNumber", "recordId", type, "lastActivityMs") values (?, ?, ?, ?, ?)',
    [docId, ...keyValues(tx, key), Date.parse(tx.edit.at)],
  );
  return docId;
}

export async function writeDocument(
  tx: WriteTx,
  key: RecordKey,
  document: SearchDocument,
  ownerId: string,
): Promise<void> {
  const docId =
    (await readValue<number | undefined>(
      tx,
      `select "docId" from "searchDocs" where ${IS_RECORD}`,
      keyValues(tx, key),
    )) ?? (await addDocument(tx, key));
  await engineOf(tx).search.writeTokens(
    tx,
    BigInt(docId),
    indexTokens(document, ownerId),
  );
}

export async function removeDocument(
  tx: WriteTx,
  key: RecordKey,
): Promise<void> {
  const docId = await readValue<number | undefined>(
    tx,
    `delete from "searchDocs" where ${IS_RECORD} returning "docId"`,
    keyValues(tx, key),
  );
  if (docId !== undefined) {
    await engineOf(tx).search.removeTokens(tx, BigInt(docId));
  }
}

/** Call once in each transaction of a bulk write. */
export async function mergeSearchIndex(tx: WriteTx): Promise<void> {
  await engineOf(tx).search.mergeIndex(tx);
}

export function listDocumentsAfter(
  tx: WriteTx,
  afterDocId: number,
  limit: number,
): Promise<(RecordKey & { docId: number })[]> {
  const { first, last } = docIdRange(tx.agency.number);
  return run(
    tx,
    `select "docId", type, "recordId" as id from "searchDocs"
     where "docId" between ? and ? order by "docId" limit ?`,
    [afterDocId < first ? first : afterDocId + 1, last, limit],
  );
}

/** Removes up to `limit` of the agency's entries, and says how many there were. */
export async function removeSomeDocuments(
  tx: WriteTx,
  limit: number,
): Promise<number> {
  const keys = await listDocumentsAfter(tx, 0, limit);
  for (const key of keys) {
    await removeDocument(tx, key);
  }
  return keys.length;
}

/** Never moves back, since offline work can arrive after newer activity. */
export async function touchDocument(
  tx: WriteTx,
  key: RecordKey,
  at: string,
): Promise<void> {
  const atMs = Date.parse(at);
  // The unary plus prevents a range scan of searchDocs_by_activity.
  await run(
    tx,
    `update "searchDocs" set "lastActivityMs" = ? where ${IS_RECORD} and +"lastActivityMs" < ?`,
    [atMs, ...keyValues(tx, key), atMs],
  );
}
