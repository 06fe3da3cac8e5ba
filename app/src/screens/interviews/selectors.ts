import {
  getInterviewEnd,
  type Application,
  type Interview,
} from '@deskhand/core';
import { createSelector } from '@reduxjs/toolkit';
import { selectRecords } from '../../redux/selectors';
import type { RootState } from '../../redux/store';
import { indexByCard } from '../../redux/indexByCard';

export type InterviewWithCard = Interview & { card: Application };

const selectSortedInterviews = createSelector(
  [(state: RootState) => selectRecords(state).interview],
  interviews =>
    Object.values(interviews).sort((a, b) =>
      a.startsAt.localeCompare(b.startsAt),
    ),
);

const selectInterviewLookup = createSelector(
  [selectSortedInterviews],
  interviews => indexByCard(interviews),
);

export const hasEnded = (interview: Interview): boolean =>
  getInterviewEnd(interview) <= new Date();

export const selectUpcomingInterviews = (
  state: RootState,
  card: Application,
): Interview[] =>
  selectInterviewLookup(state)(card).filter(interview => !hasEnded(interview));

/** Interviews joined with their cached application, sorted by `startsAt`. */
export const selectInterviewsWithCards: (
  state: RootState,
) => InterviewWithCard[] = createSelector(
  [
    selectSortedInterviews,
    (state: RootState) => selectRecords(state).application,
  ],
  (interviews, cards) => {
    const candidateIds = new Set(
      interviews.map(interview => interview.candidateId),
    );
    const findCards = indexByCard(
      Object.values(cards).filter(card => candidateIds.has(card.candidateId)),
    );
    return interviews.flatMap(interview =>
      findCards(interview).map(card => ({ ...interview, card })),
    );
  },
);
