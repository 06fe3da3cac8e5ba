import type { Clock } from '../../server/src/clock';

export type MovableClock = Clock & { advance(ms: number): void };

/** Runs like the real clock, and can be moved either way. */
export function createMovableClock(): MovableClock {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    advance(ms) {
      offsetMs += ms;
    },
  };
}
