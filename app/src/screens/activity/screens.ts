import type { FeedFilter, Tally } from '@deskhand/core';
import { createLazyScreen } from '../../navigation/createLazyScreen';
import type { ScreenTable } from '../../navigation/screenTable';

export type ActivityParams = {
  ActivityCount: FeedFilter & { tally: Tally };
  Funnel: { jobId?: string } | undefined;
};

export const activityScreens: ScreenTable<ActivityParams> = {
  ActivityCount: {
    component: createLazyScreen(() => import('./CountScreen')),
    path: 'count/:tally',
    managersOnly: true,
  },
  Funnel: {
    component: createLazyScreen(() => import('./FunnelScreen')),
    path: 'funnel',
    managersOnly: true,
  },
};
