import type { Application } from '@deskhand/core';
import { createSelector } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { useAppSelector } from '../../hooks';
import { selectRecords } from '../../redux/selectors';
import type { RootState } from '../../redux/store';
import { sameCards } from './lanes';

function useCardsWith(
  field: 'jobId' | 'candidateId',
  id: string,
): Application[] {
  const selectCards = useMemo(
    () =>
      createSelector(
        [(state: RootState) => selectRecords(state).application],
        cards => Object.values(cards).filter(card => card[field] === id),
      ),
    [field, id],
  );
  return useAppSelector(selectCards, sameCards);
}

/** A job's cards as this device knows them, unsent moves included. */
export const useJobCards = (jobId: string): Application[] =>
  useCardsWith('jobId', jobId);

export const useCandidateCards = (candidateId: string): Application[] =>
  useCardsWith('candidateId', candidateId);
