import type { Scene } from '../scene';

export const activityScenes: Scene[] = [
  {
    name: 'activity',
    path: '/app/activity',
    expectedText: 'Priya',
  },
  {
    name: 'activity-count',
    path: '/app/activity/count/stageMoves',
    expectedText: 'moved to',
  },
  {
    name: 'funnel',
    path: '/app/activity/funnel',
    expectedText: 'moved on',
  },
];
