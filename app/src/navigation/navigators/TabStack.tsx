import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  Screen,
  useReduceMotion,
  useWideWindow,
} from '../../components';
import { useAppSelector } from '../../hooks';
import { selectIsManager } from '../../redux/selectors';
import type { LazyScreen } from '../createLazyScreen';
import { ListBesideDetail } from './ListBesideDetail';
import { listPermittedScreens } from './screens';
import { tabs } from './tabs';
import type { TabName } from '../types';

type Props = { route: { name: TabName } };

const Stack = createNativeStackNavigator();

/** Every tab can open every screen, so each remembers its own place. */
export const TabStack = ({ route: { name: tab } }: Props): ReactElement => {
  const { t } = useTranslation();
  const isManager = useAppSelector(selectIsManager);
  const reduceMotion = useReduceMotion();
  const { FirstScreen, fillsWindow, icon } = tabs[tab];
  const split = useWideWindow() && !fillsWindow;
  const first = useMemo(() => <FirstScreen />, [FirstScreen]);

  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      layout={props => <ListBesideDetail list={split && first} {...props} />}
    >
      <Stack.Screen name="First">
        {() =>
          split ? (
            <Screen>
              <EmptyState icon={icon} title={t(`tabs.choose.${tab}`)} />
            </Screen>
          ) : (
            first
          )
        }
      </Stack.Screen>
      {listPermittedScreens(isManager).map(([name, { component, form }]) => (
        <Stack.Screen
          key={name}
          name={name}
          component={component as LazyScreen<object>}
          options={{
            animation: reduceMotion
              ? 'fade'
              : form
                ? 'slide_from_bottom'
                : 'slide_from_right',
            // From iOS 26 a right swipe anywhere goes back by default, which conflicts with swiping or dragging a card.
            fullScreenGestureEnabled: form || split ? false : undefined,
          }}
        />
      ))}
    </Stack.Navigator>
  );
};
