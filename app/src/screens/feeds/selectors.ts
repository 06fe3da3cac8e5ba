import {
  defaultFeedChoices,
  jobBoards,
  type FeedChoices,
  type JobBoard,
} from '@deskhand/core';
import { createSelector } from '@reduxjs/toolkit';
import { selectAgency } from '../../redux/selectors';
import type { RootState } from '../../redux/store';

export const selectFeedChoices = (state: RootState): FeedChoices =>
  state.cache.feedSettings[selectAgency(state).id] ?? defaultFeedChoices;

export const selectBoardsOn: (state: RootState) => JobBoard[] = createSelector(
  [selectFeedChoices],
  choices => jobBoards.filter(board => choices[board]),
);
