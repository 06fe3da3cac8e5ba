import type * as MonthCalendar from './MonthCalendar';

export type CalendarModule = typeof MonthCalendar;

/** The code is in the phone's bundle, but does not run until it is asked for. */
export const loadCalendar = async (): Promise<CalendarModule> =>
  require('./MonthCalendar');
