import type * as MonthCalendar from './MonthCalendar';

export type CalendarModule = typeof MonthCalendar;

/** The module is in the bundle, but is not evaluated until this is called. */
export const loadCalendar = (): Promise<CalendarModule> =>
  import('./MonthCalendar');
