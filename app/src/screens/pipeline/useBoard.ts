import type { Application } from '@deskhand/core';
import { useDeferredValue, useMemo } from 'react';
import { useAppSelector } from '../../hooks';
import { selectStages } from '../../redux/selectors';
import { arrangeLanes, noFilter, type LaneOfCards } from './lanes';
import type { BoardControls } from './useBoardControls';
import { useJobCards } from '../../hooks/useJobCards';

export type BoardState = BoardControls & {
  cards: Application[];
  lanes: LaneOfCards[];
};

/** Subscribes to the cards of `jobId`, and groups them into lanes by `controls.filter`. */
export function useBoard(jobId: string, controls: BoardControls): BoardState {
  const cards = useJobCards(jobId);
  const stages = useAppSelector(selectStages);
  const deferredFilter = useDeferredValue(controls.filter ?? noFilter);
  const lanes = useMemo(
    () => arrangeLanes(cards, stages, deferredFilter),
    [cards, stages, deferredFilter],
  );
  return { ...controls, cards, lanes };
}
