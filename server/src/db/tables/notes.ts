import type { Note, Stamps } from '@deskhand/core';
import { defineTable, type Stored } from './table';

export type NoteRow = Stored<Note> & {
  stamps: Stamps;
  /** Sorts a record's notes: by pin, then by time. */
  position: string;
  /** Whether it has an unread mention or an open follow-up, so that Today reads only those. */
  pending: boolean;
  /** Set while the record is deleted. */
  deletedAt: string | null;
};

export const noteTables = {
  notes: defineTable<NoteRow>({
    entity: 'note',
    encoded: {
      mentions: 'json',
      unreadBy: 'json',
      pinned: 'boolean',
      done: 'boolean',
      pending: 'boolean',
      stamps: 'json',
    },
  }),
};
