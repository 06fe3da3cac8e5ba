import type { Application } from '@deskhand/core';
import { createSelector } from '@reduxjs/toolkit';
import { useAppSelector } from './useAppSelector';
import { selectRecords } from '../redux/selectors';
import type { RootState } from '../redux/store';

type CardsSelector = (state: RootState, id: string) => Application[];

export const areCardsEqual = (a: Application[], b: Application[]): boolean =>
  a === b ||
  (a.length === b.length && a.every((card, index) => card === b[index]));

/** Memoized per `id`, so every subscriber shares one scan of the applications. */
const createCardsSelector = (field: 'jobId' | 'candidateId'): CardsSelector =>
  createSelector(
    [
      (state: RootState) => selectRecords(state).application,
      (_state: RootState, id: string) => id,
    ],
    (cards, id) => Object.values(cards).filter(card => card[field] === id),
  );

export const selectJobCards = createCardsSelector('jobId');
const selectCandidateCards = createCardsSelector('candidateId');

/** A job's cached cards, with unsent moves applied. */
export const useJobCards = (jobId: string): Application[] =>
  useAppSelector(state => selectJobCards(state, jobId), areCardsEqual);

export const useCandidateCards = (candidateId: string): Application[] =>
  useAppSelector(
    state => selectCandidateCards(state, candidateId),
    areCardsEqual,
  );
