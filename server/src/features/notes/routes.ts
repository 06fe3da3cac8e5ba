import type { noteRoutes } from '@deskhand/core';
import type { Handlers } from '../../http/handlers';
import { listNotes, listNotesFor } from './queries';
import { addNote, deleteNote, readMention, updateNote } from './service';

export const noteHandlers: Handlers<typeof noteRoutes> = {
  listNotes: ({ db, query }) => listNotes(db, query),
  listNotesForMe: ({ db, member, query }) => listNotesFor(db, member.id, query),
  createNote: ({ write, member, body }) =>
    write(tx => addNote(tx, member, body)),
  logCall: ({ write, member, body }) => write(tx => addNote(tx, member, body)),
  updateNote: ({ write, member, params, body }) =>
    write(tx => updateNote(tx, member, params.id, body)),
  readMention: ({ write, params }) => write(tx => readMention(tx, params.id)),
  deleteNote: ({ write, member, params }) =>
    write(tx => deleteNote(tx, member, params.id)),
};
