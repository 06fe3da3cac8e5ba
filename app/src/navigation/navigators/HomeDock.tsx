import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, TabDock, useWideWindow } from '../../components';
import { useAppSelector } from '../../hooks';
import {
  selectAttentionCount,
  selectIsManager,
  selectMe,
} from '../../redux/selectors';
import { useUnreadCount } from '../../screens/inbox/useUnreadCount';
import { useMentionCount } from '../../screens/notes/useMentionCount';
import { listPermittedScreens } from './screens';
import { tabs } from './tabs';
import type { TabName } from '../types';

export const HomeDock = ({
  state,
  navigation,
  descriptors,
}: BottomTabBarProps): ReactElement | null => {
  const { t } = useTranslation();
  const wide = useWideWindow();
  const me = useAppSelector(selectMe);
  const isManager = useAppSelector(selectIsManager);
  const badges: Partial<Record<TabName, number>> = {
    Search: useMentionCount(),
    Inbox: useUnreadCount(),
    More: useAppSelector(selectAttentionCount),
  };

  const current = state.routes[state.index];
  if (!current) {
    return null;
  }
  // After a deep link, this may name a screen that the member's stack does not have.
  const focusedName = getFocusedRouteNameFromRoute(current);
  const isCovered =
    listPermittedScreens(isManager).some(([name]) => name === focusedName) ||
    // A first screen sets this while its own footer takes the dock's place.
    descriptors[current.key]?.options.tabBarStyle;
  if (isCovered && !wide) {
    return null;
  }

  const press = (name: string): void => {
    // The tab's stack hears this and, if it is already showing, returns to its top.
    const target = state.routes.find(route => route.name === name)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name);
  };

  const items = (state.routeNames as TabName[]).map(name => ({
    key: name,
    label: t(`tabs.${name}`),
    icon: tabs[name].icon,
    activeIcon: tabs[name].activeIcon,
    badge: badges[name],
  }));
  return (
    <TabDock
      items={items}
      active={current.name}
      onPress={press}
      railFooter={<Avatar name={me.name} />}
    />
  );
};
