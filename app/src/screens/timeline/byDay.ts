import type { Activity } from '@deskhand/core';
import { formatDay } from '../../format';

export type DayEntry = {
  id: string;
  activity: Activity;
  heading: string | undefined;
  lastOfDay: boolean;
};

/** Marks where each day starts and ends, so that one flat list can draw groups. */
export function byDay(activities: Activity[]): DayEntry[] {
  const days = activities.map(({ at }) => formatDay(at));
  return activities.map((activity, index) => ({
    id: activity.id,
    activity,
    heading: days[index] === days[index - 1] ? undefined : days[index],
    lastOfDay: days[index] !== days[index + 1],
  }));
}
