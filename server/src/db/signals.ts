import type { Database } from './database';

export const taskSignal = 'task';
/** Carries each signal that started in this process. */
export const announced = Symbol('announced');

/** Wakes whatever waits, in any process, for an agency's id or for `taskSignal`. Call it after the commit. */
export function announce({ signals }: Database, signal: string): void {
  signals.emit(signal);
  signals.emit(announced, signal);
}
