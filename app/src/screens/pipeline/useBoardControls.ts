import type { Job } from '@deskhand/core';
import { useCallback, useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { useAppSelector, useRead, type Read } from '../../hooks';
import { selectRecords, selectStages } from '../../redux/selectors';
import type { BoardFilter } from './lanes';
import { selectJobCards } from '../../hooks/useJobCards';

export type BoardControls = {
  read: Read<unknown>;
  cardCount: number;
  laneCount: number;
  /** Index of the lane that is visible on a phone. */
  laneIndex: number;
  setLaneIndex(index: number): void;
  /** Undefined while the filter bar is closed. */
  filter: BoardFilter | undefined;
  setFilter(filter: BoardFilter | undefined): void;
  /** Undefined outside selection mode. */
  selectedIds: ReadonlySet<string> | undefined;
  select(ids: string[] | undefined): void;
  toggleSelected(id: string): void;
};

/** The board state that the Job screen's header shares. A move does not re-render its caller. */
export function useBoardControls({
  id: jobId,
  version,
  stageCounts,
}: Job): BoardControls {
  const isOnServer = version > 0;
  const read = useRead(
    'getPipeline',
    isOnServer ? { params: { id: jobId } } : undefined,
  );
  const cardCount = useAppSelector(
    state => selectJobCards(state, jobId).length,
  );
  const stages = useAppSelector(selectStages);
  const [filter, setFilter] = useState<BoardFilter>();
  const [selection, setSelection] = useState<string[]>();
  const [laneIndex, setLaneIndex] = useState<number>();

  // Initialize `laneIndex` once, so that it does not change when that lane becomes empty.
  const firstNonEmptyIndex = stages.findIndex(({ id }) => stageCounts[id]);
  if (laneIndex === undefined && firstNonEmptyIndex >= 0) {
    setLaneIndex(firstNonEmptyIndex);
  }

  // Excludes cards that a teammate removed after they were selected.
  const existingIds = useAppSelector(
    state => selection?.filter(id => selectRecords(state).application[id]),
    shallowEqual,
  );
  const selectedIds = useMemo(
    () => existingIds && new Set(existingIds),
    [existingIds],
  );

  const toggleSelected = useCallback(
    (id: string) =>
      setSelection((ids = []) =>
        ids.includes(id) ? ids.filter(other => other !== id) : [...ids, id],
      ),
    [],
  );

  return {
    read: isOnServer ? read : { ...read, status: 'ready' },
    cardCount,
    laneCount: stages.length,
    laneIndex: Math.min(laneIndex ?? 0, stages.length - 1),
    setLaneIndex,
    filter,
    setFilter,
    selectedIds,
    select: setSelection,
    toggleSelected,
  };
}
