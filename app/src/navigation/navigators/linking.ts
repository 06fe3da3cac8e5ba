import {
  getStateFromPath,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import type { TabName } from '../types';
import { screens } from './screens';
import { tabNames } from './tabs';

type Options = LinkingOptions<ParamListBase>;

const stackConfig = {
  // Puts the tab's list under a linked screen, which gives that screen somewhere to go back to.
  initialRouteName: 'First',
  screens: {
    First: '',
    ...Object.fromEntries(
      Object.entries(screens).map(([name, { path }]) => [name, path]),
    ),
  },
};

const getTabPath = (name: TabName): string => name.toLowerCase();

const createConfig = (names: TabName[]): Options['config'] => ({
  path: 'app',
  screens: Object.fromEntries(
    names.map(name => [name, { path: getTabPath(name), ...stackConfig }]),
  ),
});

/** A screen's address is /app/TAB/PATH, in browsers and after deskhand://. */
export const linking: Options = {
  prefixes: ['deskhand://'],
  config: createConfig(tabNames),
  // Parsing compiles a pattern for every screen in the config, so it gets only the tabs named in `path`.
  getStateFromPath: path =>
    getStateFromPath(
      path,
      createConfig(tabNames.filter(name => path.includes(getTabPath(name)))),
    ),
};
