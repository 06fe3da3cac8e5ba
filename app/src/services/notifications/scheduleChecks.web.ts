import type { ScheduleChecks } from '../platformTypes';

// Browsers wake a hidden tab's timers once a minute at best.
const gapMs = 60_000;

export const scheduleChecks: ScheduleChecks = check => {
  setInterval(() => document.hidden && check(), gapMs);
};
