import { triggerHoldMs } from '@deskhand/core';
import { createSelector } from '@reduxjs/toolkit';
import { useEffect, useReducer } from 'react';
import { useAppSelector } from '../../hooks';
import type { RootState } from '../../redux/store';

const selectSendTimes = createSelector(
  [(state: RootState) => state.cache.firing],
  firings => {
    const times = new Map<string | null, number>();
    for (const { applicationId, outcome, createdAt } of Object.values(
      firings,
    )) {
      if (outcome === 'queued') {
        const time = Date.parse(createdAt) + triggerHoldMs;
        times.set(applicationId, Math.max(time, times.get(applicationId) ?? 0));
      }
    }
    return times;
  },
);

/** Counts down to when a card's trigger mail leaves; 0 when none is held. */
export function useSecondsHeld(cardId: string): number {
  const sendAt = useAppSelector(
    state => selectSendTimes(state).get(cardId) ?? 0,
  );
  const [, tick] = useReducer((ticks: number) => ticks + 1, 0);
  const leftMs = sendAt - Date.now();
  // A phone whose clock is far behind would count long after the mail has gone.
  const held = leftMs > 0 && leftMs < 2 * triggerHoldMs;

  useEffect(() => {
    const timer = held ? setInterval(tick, 1000) : undefined;
    return () => clearInterval(timer);
  }, [held]);

  return held ? Math.ceil(Math.min(leftMs, triggerHoldMs) / 1000) : 0;
}
