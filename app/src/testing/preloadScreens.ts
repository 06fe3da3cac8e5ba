import { screens } from '../navigation/navigators/screens';
import { tabs } from '../navigation/navigators/tabs';

/** Evaluates the module of every lazy screen. */
export async function preloadScreens(): Promise<void> {
  for (const { FirstScreen } of Object.values(tabs)) {
    if ('preload' in FirstScreen) {
      await FirstScreen.preload();
    }
  }
  for (const { component } of Object.values(screens)) {
    await component.preload();
  }
}
