import { isDeepStrictEqual } from 'node:util';
import {
  toSearchDocument,
  type RecordType,
  type SearchableRecord,
} from '@deskhand/core';
import {
  removeDocument,
  touchDocument,
  writeDocument,
} from '../../db/search/indexWriter';
import type { WriteTx } from '../../db/writeTx';
import type { RecordRow } from './lookup';
import { findResumeText, resumeFileIdOf, toSearchable } from './searchable';

function indexedParts(record: SearchableRecord): unknown[] {
  return [
    toSearchDocument(record),
    resumeFileIdOf(record),
    record.ownerId,
    record.deletedAt,
  ];
}

/** Brings a record's search entry up to date. Given `before`, only if something in it changed. */
export async function indexRecord(
  tx: WriteTx,
  type: RecordType,
  row: RecordRow,
  before?: RecordRow,
): Promise<void> {
  const record = toSearchable(type, row);
  if (
    before &&
    isDeepStrictEqual(
      indexedParts(record),
      indexedParts(toSearchable(type, before)),
    )
  ) {
    return;
  }
  const key = { type, id: record.id };
  if (record.deletedAt) {
    return removeDocument(tx, key);
  }
  const document = toSearchDocument(record, await findResumeText(tx, record));
  await writeDocument(tx, key, document, record.ownerId);
}

export function touchRecord(
  tx: WriteTx,
  type: RecordType,
  id: string,
  at: string,
): Promise<void> {
  return touchDocument(tx, { type, id }, at);
}
