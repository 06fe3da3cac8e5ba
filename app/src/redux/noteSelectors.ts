import type { Note } from '@deskhand/core';
import { createSelector } from '@reduxjs/toolkit';
import { selectMe, selectRecords } from './selectors';
import type { RootState } from './store';

export type FollowUp = Note & { dueOn: string };

const selectMyId = (state: RootState): string => selectMe(state).id;

const selectNewestFirst = createSelector(
  [(state: RootState) => selectRecords(state).note],
  notes =>
    Object.values(notes).sort(
      (a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt),
    ),
);

export const selectNotesOf: (state: RootState, recordId: string) => Note[] =
  createSelector(
    [selectNewestFirst, (_: RootState, recordId: string) => recordId],
    (notes, recordId) => notes.filter(note => note.recordId === recordId),
  );

export const selectUnreadMentions: (state: RootState) => Note[] =
  createSelector([selectNewestFirst, selectMyId], (notes, me) =>
    notes.filter(note => note.unreadBy.includes(me)),
  );

/** My open follow-ups, the earliest due first. */
export const selectFollowUps: (state: RootState) => FollowUp[] = createSelector(
  [selectNewestFirst, selectMyId],
  (notes, me) =>
    notes
      .filter(
        (note): note is FollowUp =>
          note.dueOn !== null && !note.done && note.assigneeId === me,
      )
      .sort((a, b) => Date.parse(a.dueOn) - Date.parse(b.dueOn)),
);
