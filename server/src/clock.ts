/** The only source of the time, so that tests can move it. */
export type Clock = { now(): Date };

export const systemClock: Clock = { now: () => new Date() };

export const minuteMs = 60_000;
export const hourMs = 60 * minuteMs;
export const dayMs = 24 * hourMs;

/** The stored form of a time that lies some milliseconds after (or, if negative, before) another. */
export function timeAfter(start: Date | string, offsetMs: number): string {
  return new Date(new Date(start).getTime() + offsetMs).toISOString();
}
