import type { Application, Job } from '@deskhand/core';
import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { useAppSelector, useRead, type Read } from '../../hooks';
import { selectStages } from '../../redux/selectors';
import {
  arrangeLanes,
  noFilter,
  type BoardFilter,
  type LaneOfCards,
} from './lanes';
import { useJobCards } from './useJobCards';

export type BoardState = {
  read: Read<unknown>;
  cards: Application[];
  lanes: LaneOfCards[];
  /** The lane that a phone is showing. */
  laneIndex: number;
  setLaneIndex(index: number): void;
  /** Absent while the filter bar is closed. */
  filter: BoardFilter | undefined;
  setFilter(filter: BoardFilter | undefined): void;
  /** Absent outside selection mode. */
  selectedIds: ReadonlySet<string> | undefined;
  select(ids: string[] | undefined): void;
  toggleSelected(id: string): void;
};

/** A job's cards in their lanes, and how the user is looking at them. */
export function useBoard({ id: jobId, version, stageCounts }: Job): BoardState {
  const isOnServer = version > 0;
  const read = useRead(
    'getPipeline',
    isOnServer ? { params: { id: jobId } } : undefined,
  );
  const cards = useJobCards(jobId);
  const stages = useAppSelector(selectStages);
  const [filter, setFilter] = useState<BoardFilter>();
  const [pickedIds, setPickedIds] = useState<string[]>();
  const [laneIndex, setLaneIndex] = useState<number>();

  // The board opens on the first stage that holds anyone, and stays there when that stage empties.
  const firstHeld = stages.findIndex(({ id }) => stageCounts[id]);
  if (laneIndex === undefined && firstHeld >= 0) {
    setLaneIndex(firstHeld);
  }

  const applied = useDeferredValue(filter ?? noFilter);
  const lanes = useMemo(
    () => arrangeLanes(cards, stages, applied),
    [cards, stages, applied],
  );

  // A card that a teammate removes drops out of the selection.
  const selectedIds = useMemo(() => {
    const picked = new Set(pickedIds);
    return (
      pickedIds &&
      new Set(cards.map(({ id }) => id).filter(id => picked.has(id)))
    );
  }, [cards, pickedIds]);

  const toggleSelected = useCallback(
    (id: string) =>
      setPickedIds((ids = []) =>
        ids.includes(id) ? ids.filter(other => other !== id) : [...ids, id],
      ),
    [],
  );

  return {
    read: isOnServer ? read : { ...read, status: 'ready' },
    cards,
    lanes,
    laneIndex: Math.min(laneIndex ?? 0, lanes.length - 1),
    setLaneIndex,
    filter,
    setFilter,
    selectedIds,
    select: setPickedIds,
    toggleSelected,
  };
}
