import type { ComponentType } from 'react';
import type { IconName } from '../../components';
import SearchScreen from '../../screens/search/SearchScreen';
import { createLazyScreen, type LazyScreen } from '../createLazyScreen';
import type { TabName } from '../types';

type Tab = {
  FirstScreen: ComponentType | LazyScreen<object>;
  icon: IconName;
  activeIcon: IconName;
  /** In a wide window it fills the width, instead of standing beside a detail. */
  fillsWindow?: boolean;
  managersOnly?: boolean;
};

export const tabs: Record<TabName, Tab> = {
  // The app starts on Search, so it is not lazy.
  Search: { FirstScreen: SearchScreen, icon: 'magnify', activeIcon: 'magnify' },
  Jobs: {
    FirstScreen: createLazyScreen(
      () => import('../../screens/jobs/JobsScreen'),
    ),
    icon: 'briefcase-outline',
    activeIcon: 'briefcase',
  },
  Inbox: {
    FirstScreen: createLazyScreen(
      () => import('../../screens/inbox/InboxScreen'),
    ),
    icon: 'email-outline',
    activeIcon: 'email',
  },
  Activity: {
    FirstScreen: createLazyScreen(
      () => import('../../screens/activity/ActivityScreen'),
    ),
    icon: 'chart-box-outline',
    activeIcon: 'chart-box',
    fillsWindow: true,
    managersOnly: true,
  },
  More: {
    FirstScreen: createLazyScreen(
      () => import('../../screens/more/MoreScreen'),
    ),
    icon: 'dots-horizontal-circle-outline',
    activeIcon: 'dots-horizontal-circle',
  },
};

export const tabNames = Object.keys(tabs) as TabName[];
