import type { Page, PageQuery, QueryOf } from '@deskhand/core';
import type { AgencyDb } from '../../db/agencyDb';
import { readPage } from '../../db/paging';
import type { NoteRow } from '../../db/tables/notes';
import { notFound } from '../../errors';
import { getRecord } from '../records/lookup';

export async function getNote(db: AgencyDb, id: string): Promise<NoteRow> {
  const note = await db.find('notes', id);
  if (!note) {
    throw notFound('This note is no longer available.');
  }
  await getRecord(db, note.recordType, note.recordId);
  return note;
}

export async function listNotes(
  db: AgencyDb,
  query: QueryOf<'listNotes'>,
): Promise<Page<NoteRow>> {
  const { id } = await getRecord(db, query.recordType, query.recordId);
  const notes = db.selectFrom('notes').selectAll().where('recordId', '=', id);
  return readPage(notes, 'position', 'desc', query);
}

export function listNotesFor(
  db: AgencyDb,
  memberId: string,
  query: PageQuery,
): Promise<Page<NoteRow>> {
  const notes = db
    .selectFrom('notes')
    .selectAll()
    .where('pending', '=', true)
    .where('deletedAt', 'is', null)
    .where(eb =>
      eb.or([
        // The object form of `and` emits `is false`, which PostgreSQL rejects for an integer column.
        eb('assigneeId', '=', memberId).and('done', '=', false),
        eb(eb.cast<string>('unreadBy', 'text'), 'like', `%"${memberId}"%`),
      ]),
    );
  return readPage(notes, 'createdAt', 'desc', query);
}
