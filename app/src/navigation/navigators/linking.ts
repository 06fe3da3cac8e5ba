import type { LinkingOptions, ParamListBase } from '@react-navigation/native';
import { screens } from './screens';
import { tabNames } from './tabs';

const stack = {
  // Puts the tab's list under a linked screen, which gives that screen somewhere to go back to.
  initialRouteName: 'First',
  screens: {
    First: '',
    ...Object.fromEntries(
      Object.entries(screens).map(([name, { path }]) => [name, path]),
    ),
  },
};

/** A screen's address is /app/TAB/PATH, in browsers and after deskhand://. */
export const linking: LinkingOptions<ParamListBase> = {
  prefixes: ['deskhand://'],
  config: {
    path: 'app',
    screens: Object.fromEntries(
      tabNames.map(name => [name, { path: name.toLowerCase(), ...stack }]),
    ),
  },
};
