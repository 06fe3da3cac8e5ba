import type { CalendarModule } from './loadCalendar';

const AFTER_START_MS = 2000;

export const loadCalendar = (): Promise<CalendarModule> =>
  import('./MonthCalendar');

// Fetched soon after the first screen, so that it is there if the connection drops.
setTimeout(() => loadCalendar().catch(console.warn), AFTER_START_MS);
