import type { EmailMessage, NewResume, Thread } from '@deskhand/core';
import { createSelector } from '@reduxjs/toolkit';
import { selectRecords } from './selectors';
import type { RootState } from './store';

export const selectThreads: (state: RootState) => Thread[] = createSelector(
  [(state: RootState) => selectRecords(state).thread],
  threads =>
    Object.values(threads).sort((a, b) => (a.lastAt < b.lastAt ? 1 : -1)),
);

export const selectEmailsIn: (
  state: RootState,
  threadId: string,
) => EmailMessage[] = createSelector(
  [
    (state: RootState) => selectRecords(state).email,
    (_state: RootState, threadId: string) => threadId,
  ],
  (emails, threadId) =>
    Object.values(emails)
      .filter(email => email.threadId === threadId)
      .sort((a, b) => a.position - b.position),
);

export const selectNewResumes: (state: RootState) => NewResume[] =
  createSelector(
    [(state: RootState) => selectRecords(state).newResume],
    resumes =>
      Object.values(resumes).sort((a, b) =>
        a.createdAt + a.id < b.createdAt + b.id ? -1 : 1,
      ),
  );
