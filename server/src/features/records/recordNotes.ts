import { recordName } from '@deskhand/core';
import type { WriteTx } from '../../db/writeTx';
import type { RecordRow } from './lookup';

/** Notes carry their record's name, for Today, and go and return with the record. */
export async function refreshNotes(
  tx: WriteTx,
  record: RecordRow,
  before: RecordRow | undefined,
): Promise<void> {
  const name = recordName(record);
  const { deletedAt } = record;
  if (
    !before ||
    (recordName(before) === name && before.deletedAt === deletedAt)
  ) {
    return;
  }
  for (const note of await tx.list('notes', { recordId: record.id })) {
    await tx.update('notes', note, { recordName: name, deletedAt });
  }
}

export async function purgeNotes(tx: WriteTx, recordId: string): Promise<void> {
  for (const { id } of await tx.list('notes', { recordId })) {
    await tx.remove('notes', id);
  }
}
