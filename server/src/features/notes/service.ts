import { randomUUID } from 'node:crypto';
import {
  blankNote,
  checkNote,
  mayRewriteNote,
  recordName,
  settleEdit,
  ApiError,
  type BodyOf,
} from '@deskhand/core';
import type { MemberRow } from '../../db/tables/accounts';
import type { NoteRow } from '../../db/tables/notes';
import type { WriteTx } from '../../db/writeTx';
import { refuseIfAny } from '../../errors';
import { logActivity } from '../records/activityLog';
import { candidates } from '../candidates/repository';
import { getRecord } from '../records/lookup';
import { getNote } from './queries';
import { alertMentioned, chooseAssignee } from './teammates';

export function indexedColumns(
  note: Pick<NoteRow, 'pinned' | 'createdAt' | 'unreadBy' | 'dueOn' | 'done'>,
): Pick<NoteRow, 'position' | 'pending'> {
  return {
    position: `${Number(note.pinned)}${note.createdAt}`,
    pending: note.unreadBy.length > 0 || (note.dueOn !== null && !note.done),
  };
}

function refuseUnlessTheirs(note: NoteRow, member: MemberRow): void {
  if (!mayRewriteNote(note, member)) {
    throw new ApiError(403, {
      code: 'not_author',
      message: 'Only its author or a manager can edit or delete a note.',
    });
  }
}

async function shiftNoteCount(
  tx: WriteTx,
  note: NoteRow,
  by: 1 | -1,
): Promise<void> {
  if (note.recordType === 'candidate' && !note.outcome) {
    const candidate = await getRecord(tx, 'candidate', note.recordId);
    await candidates.change(tx, candidate, {
      noteCount: candidate.noteCount + by,
    });
  }
}

/** The Activity names the note and holds none of its words, so an edit or a delete leaves no copy. */
function logNote(
  tx: WriteTx,
  { id: noteId, recordType, recordId, outcome }: NoteRow,
): Promise<unknown> {
  return logActivity(tx, {
    recordType,
    recordId,
    jobId: recordType === 'job' ? recordId : null,
    ...(outcome
      ? { kind: 'call_logged', detail: { noteId, outcome }, tally: 'calls' }
      : {
          kind: 'note_added',
          detail: { noteId },
          tally: tx.memberId ? 'notes' : null,
        }),
  });
}

export async function addNote(
  tx: WriteTx,
  author: MemberRow | null,
  { id = randomUUID(), ...fields }: BodyOf<'createNote'> | BodyOf<'logCall'>,
): Promise<NoteRow> {
  const record = await getRecord(tx, fields.recordType, fields.recordId);
  const given = { ...blankNote, ...fields, createdAt: tx.edit.at };
  const unreadBy = await alertMentioned(
    tx,
    { ...blankNote, id },
    given.mentions,
  );
  const note = await tx.insert('notes', {
    ...given,
    ...indexedColumns({ ...given, unreadBy }),
    id,
    recordId: record.id,
    recordName: recordName(record),
    authorId: author?.id ?? null,
    unreadBy,
    assigneeId: await chooseAssignee(tx, given),
    deletedAt: null,
    stamps: {},
  });
  await shiftNoteCount(tx, note, 1);
  await logNote(tx, note);
  return note;
}

export async function updateNote(
  tx: WriteTx,
  member: MemberRow,
  id: string,
  patch: BodyOf<'updateNote'>,
): Promise<NoteRow & { overwritten: string[] }> {
  const before = await getNote(tx, id);
  if (patch.body !== undefined || patch.mentions) {
    refuseUnlessTheirs(before, member);
  }
  const { changes, stamps, overwritten } = settleEdit(before, patch, tx.edit);
  const edited = { ...before, ...changes };
  refuseIfAny(checkNote(edited));
  const unreadBy = await alertMentioned(tx, before, edited.mentions);
  const note = await tx.update('notes', before, {
    ...changes,
    ...indexedColumns({ ...edited, unreadBy }),
    unreadBy,
    assigneeId: await chooseAssignee(tx, edited),
    editedAt: changes.body === undefined ? before.editedAt : tx.edit.at,
    stamps,
  });
  return { ...note, overwritten };
}

export async function readMention(tx: WriteTx, id: string): Promise<NoteRow> {
  const note = await getNote(tx, id);
  const unreadBy = note.unreadBy.filter(memberId => memberId !== tx.memberId);
  return tx.update('notes', note, {
    ...indexedColumns({ ...note, unreadBy }),
    unreadBy,
  });
}

export async function deleteNote(
  tx: WriteTx,
  member: MemberRow,
  id: string,
): Promise<NoteRow & { deletedAt: string }> {
  const note = await getNote(tx, id);
  refuseUnlessTheirs(note, member);
  await tx.remove('notes', id);
  await shiftNoteCount(tx, note, -1);
  return { ...note, deletedAt: tx.now, version: tx.agency.version };
}
