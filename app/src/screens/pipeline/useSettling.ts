import type { Application } from '@deskhand/core';
import { useState } from 'react';

/** The card at `index`, and so all below it, glides from `places` cards further down (or up, if negative). */
export type Settling = { index: number; places: number; at: number };

const mostPlaces = 3;

function findShift(
  before: Application[],
  after: Application[],
): Settling | undefined {
  const index = after.findIndex((card, place) => card.id !== before[place]?.id);
  const places = Math.max(
    Math.min(before.length - after.length, mostPlaces),
    -1,
  );
  return index >= 0 && places !== 0
    ? { index, places, at: Date.now() }
    : undefined;
}

/** Where a lane closes up after cards leave it, or makes way for one that arrives. */
export function useSettling(cards: Application[]): Settling | undefined {
  const [last, setLast] = useState<{
    cards: Application[];
    settling?: Settling;
  }>({ cards });
  if (last.cards !== cards) {
    setLast({ cards, settling: findShift(last.cards, cards) ?? last.settling });
  }
  return last.settling;
}
