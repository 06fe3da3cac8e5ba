import { writeHeaders } from '@deskhand/core';
import { dayMs } from '../../server/src/clock';

/** Backdates a request by `ageDays`, with the header that a phone sends for offline writes. */
export function getAgeHeaders(ageDays: number): Record<string, string> {
  return { [writeHeaders.ageMs]: String(Math.round(ageDays * dayMs)) };
}
