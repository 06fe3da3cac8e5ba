import { findFocusedRoute, getStateFromPath } from '@react-navigation/native';
import { scenes } from '../../../dev/scenes/catalogue';
import { linking } from './navigators/linking';
import { screens } from './navigators/screens';
import { tabNames } from './navigators/tabs';

const scenePaths = scenes.map(scene => scene.path);

function findScreenName(path: string): string | undefined {
  const state = getStateFromPath(path, linking.config);
  return state && findFocusedRoute(state)?.name;
}

test('every registered screen has a scene', () => {
  const coveredNames = scenePaths.map(findScreenName);

  expect(
    Object.keys(screens).filter(name => !coveredNames.includes(name)),
  ).toEqual([]);
});

test.each(tabNames)('the %s tab has a scene', tabName => {
  expect(scenePaths).toContain(`/app/${tabName.toLowerCase()}`);
});
