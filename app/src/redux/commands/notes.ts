import { blankNote, recordName, type Note } from '@deskhand/core';
import { i18n } from '../../i18n';
import type { Records } from '../slice/cacheSlice';
import type { CommandRules, Made } from './rule';

function shiftNoteCount(view: Records, note: Note, by: 1 | -1): void {
  if (note.recordType !== 'candidate' || note.outcome) {
    return;
  }
  const onCards = Object.values(view.application)
    .filter(card => card.candidateId === note.recordId)
    .map(card => card.candidate);
  for (const candidate of [view.candidate[note.recordId], ...onCards]) {
    if (candidate) {
      candidate.noteCount += by;
    }
  }
}

function nameOfRecord(
  view: Records,
  { recordType, recordId }: Pick<Note, 'recordType' | 'recordId'>,
): string {
  // From a board, the phone may hold the card and not the candidate.
  const record =
    view[recordType][recordId] ??
    Object.values(view.application).find(card => card.candidateId === recordId)
      ?.candidate;
  return record ? recordName(record) : i18n.t(`sync.unnamed.${recordType}`);
}

function addNote(
  view: Records,
  {
    body: { id = '', ...fields },
    at,
    memberId,
    agency,
  }: Made<'createNote'> | Made<'logCall'>,
): void {
  if (view.note[id]) {
    return;
  }
  const note: Note = {
    ...blankNote,
    ...fields,
    entity: 'note',
    id,
    agencyId: agency.id,
    version: 0,
    recordName: nameOfRecord(view, fields),
    authorId: memberId,
    createdAt: at,
  };
  view.note[id] = note;
  shiftNoteCount(view, note, 1);
}

export const noteCommands: CommandRules = {
  createNote: {
    replay: addNote,
    describe: (view, { body }) =>
      i18n.t('notes.commands.add', { name: nameOfRecord(view, body) }),
  },
  logCall: {
    replay: addNote,
    describe: (view, { body }) =>
      i18n.t('notes.commands.logCall', { name: nameOfRecord(view, body) }),
  },
  updateNote: {
    replay(view, { params, body, at }) {
      const note = view.note[params.id];
      if (note) {
        const reworded = body.body !== undefined && body.body !== note.body;
        Object.assign(note, body, reworded && { editedAt: at });
      }
    },
    describe(view, { params }) {
      const name = view.note[params.id]?.recordName;
      return name
        ? i18n.t('notes.commands.editOn', { name })
        : i18n.t('notes.commands.edit');
    },
  },
  readMention: {
    replay(view, { params, memberId }) {
      const note = view.note[params.id];
      if (note) {
        note.unreadBy = note.unreadBy.filter(id => id !== memberId);
      }
    },
    describe: () => i18n.t('notes.commands.read'),
    whenRefused: () => i18n.t('notes.commands.readRefused'),
  },
  deleteNote: {
    replay(view, { params }) {
      const note = view.note[params.id];
      if (note) {
        shiftNoteCount(view, note, -1);
        delete view.note[params.id];
      }
    },
    describe: () => i18n.t('notes.commands.delete'),
    whenRefused: () => i18n.t('notes.commands.deleteRefused'),
  },
};
