import type { FeedFilter, Tally } from '@deskhand/core';
import type { ScreenTable } from '../../navigation/screenTable';
import CountScreen from './CountScreen';
import FunnelScreen from './FunnelScreen';

export type ActivityParams = {
  ActivityCount: FeedFilter & { tally: Tally };
  Funnel: { jobId?: string } | undefined;
};

export const activityScreens: ScreenTable<ActivityParams> = {
  ActivityCount: {
    component: CountScreen,
    path: 'count/:tally',
    managersOnly: true,
  },
  Funnel: { component: FunnelScreen, path: 'funnel', managersOnly: true },
};
