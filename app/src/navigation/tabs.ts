import type { ComponentType } from 'react';
import type { IconName } from '../components';
import ActivityScreen from '../screens/activity/ActivityScreen';
import InboxScreen from '../screens/inbox/InboxScreen';
import JobsScreen from '../screens/jobs/JobsScreen';
import MoreScreen from '../screens/more/MoreScreen';
import SearchScreen from '../screens/search/SearchScreen';
import type { TabName } from './types';

type Tab = {
  FirstScreen: ComponentType;
  icon: IconName;
  activeIcon: IconName;
  /** In a wide window it fills the width, instead of standing beside a detail. */
  fillsWindow?: boolean;
  managersOnly?: boolean;
};

export const tabs: Record<TabName, Tab> = {
  Search: { FirstScreen: SearchScreen, icon: 'magnify', activeIcon: 'magnify' },
  Jobs: {
    FirstScreen: JobsScreen,
    icon: 'briefcase-outline',
    activeIcon: 'briefcase',
  },
  Inbox: {
    FirstScreen: InboxScreen,
    icon: 'email-outline',
    activeIcon: 'email',
  },
  Activity: {
    FirstScreen: ActivityScreen,
    icon: 'chart-box-outline',
    activeIcon: 'chart-box',
    fillsWindow: true,
    managersOnly: true,
  },
  More: {
    FirstScreen: MoreScreen,
    icon: 'dots-horizontal-circle-outline',
    activeIcon: 'dots-horizontal-circle',
  },
};

export const tabNames = Object.keys(tabs) as TabName[];
