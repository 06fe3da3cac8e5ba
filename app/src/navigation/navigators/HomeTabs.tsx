import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useWideWindow } from '../../components';
import { useAppSelector } from '../../hooks';
import { selectIsManager } from '../../redux/selectors';
import { MoveNotices } from '../../screens/pipeline/MoveNotices';
import { useFailedMailToasts } from '../../screens/mail/useFailedMailToasts';
import { useRefusalToasts } from '../../screens/sync/useRefusalToasts';
import { PausedNotice } from '../../screens/triggers/PausedNotice';
import { HomeDock } from './HomeDock';
import { tabNames, tabs } from './tabs';
import { TabStack } from './TabStack';
import type { TabName } from '../types';
import { useNoticeTaps } from './useNoticeTaps';

const Tabs = createBottomTabNavigator<Record<TabName, undefined>>();

const renderDock = (props: BottomTabBarProps): ReactElement => (
  <HomeDock {...props} />
);

export const HomeTabs = (): ReactElement => {
  const wide = useWideWindow();
  const isManager = useAppSelector(selectIsManager);
  useNoticeTaps();
  useRefusalToasts();
  useFailedMailToasts();

  return (
    <>
      <Tabs.Navigator
        tabBar={renderDock}
        backBehavior="history"
        screenOptions={{
          headerShown: false,
          tabBarPosition: wide ? 'left' : 'bottom',
        }}
      >
        {tabNames
          .filter(name => isManager || !tabs[name].managersOnly)
          .map(name => (
            <Tabs.Screen key={name} name={name} component={TabStack} />
          ))}
      </Tabs.Navigator>
      <MoveNotices />
      <PausedNotice />
    </>
  );
};
