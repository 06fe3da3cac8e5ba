import * as z from 'zod';
import { listOf, pageQueryFields } from '../api/lists';
import { defineRoutes } from '../api/route';
import { idField } from '../records/fields';
import { overwrittenField, recordTypeSchema } from '../records/record';
import {
  newCallSchema,
  newNoteSchema,
  notePatchSchema,
  noteSchema,
} from './note';

export const noteRoutes = defineRoutes({
  listNotes: {
    summary: "A record's notes and calls: pinned ones, then the newest first",
    method: 'GET',
    path: '/notes',
    access: 'member',
    query: z.object({
      ...pageQueryFields,
      recordType: recordTypeSchema,
      recordId: idField(),
    }),
    response: listOf(noteSchema),
  },
  listNotesForMe: {
    summary: 'The notes with your unread mentions and your open follow-ups',
    method: 'GET',
    path: '/me/notes',
    access: 'member',
    query: z.object(pageQueryFields),
    response: listOf(noteSchema),
  },
  createNote: {
    summary: 'Add a note to a record',
    method: 'POST',
    path: '/notes',
    access: 'member',
    body: newNoteSchema,
    response: noteSchema,
    status: 201,
  },
  logCall: {
    summary: 'Log how a call went, with an optional note and follow-up',
    method: 'POST',
    path: '/calls',
    access: 'member',
    body: newCallSchema,
    response: noteSchema,
    status: 201,
  },
  updateNote: {
    summary: 'Edit or pin a note, or change its follow-up',
    method: 'PATCH',
    path: '/notes/:id',
    access: 'member',
    body: notePatchSchema,
    response: noteSchema.extend(overwrittenField),
  },
  readMention: {
    summary: 'Mark your mention in a note as read',
    method: 'POST',
    path: '/notes/:id/read',
    access: 'member',
    response: noteSchema,
  },
  deleteNote: {
    summary: 'Delete a note for good',
    method: 'DELETE',
    path: '/notes/:id',
    access: 'member',
    response: noteSchema.extend({ deletedAt: z.string() }),
  },
});
