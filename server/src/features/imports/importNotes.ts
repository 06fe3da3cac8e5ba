import {
  blankNote,
  noteLimits,
  recordName,
  type RecordType,
} from '@deskhand/core';
import { v7 as uuidv7 } from 'uuid';
import type { WriteTx } from '../../db/writeTx';
import { indexedColumns } from '../notes/service';
import type { RecordRow } from '../records/lookup';

/** No note for no text, and several for more than one can hold. */
export function noteBodies(typed: string): string[] {
  const text = typed.trim();
  const size = noteLimits.body;
  return Array.from({ length: Math.ceil(text.length / size) }, (_, part) =>
    text.slice(part * size, (part + 1) * size),
  );
}

/** Unlike a typed note, these count towards nobody's work. Gives their ids. */
export async function addImportNotes(
  tx: WriteTx,
  recordType: RecordType,
  record: RecordRow,
  bodies: string[],
): Promise<string[]> {
  const ids: string[] = [];
  for (const body of bodies) {
    const note = { ...blankNote, body, createdAt: tx.now };
    const { id } = await tx.insert('notes', {
      ...note,
      ...indexedColumns(note),
      id: uuidv7(),
      recordType,
      recordId: record.id,
      recordName: recordName(record),
      authorId: tx.memberId ?? record.ownerId,
      deletedAt: null,
      stamps: {},
    });
    ids.push(id);
  }
  return ids;
}
